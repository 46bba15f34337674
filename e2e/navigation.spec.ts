import {
  button,
  choose,
  expect,
  family,
  field,
  heading,
  row,
  tab,
  test,
} from "./support/fixtures"

const MANY = Array.from({ length: 240 }, (_, n) => ({ title: `Wish ${n}` }))

/** Scrolls far down, and taps while the list still moves, so that its last scroll event comes late. */
async function tapWhileScrolling(page, distant, control) {
  await page.mouse.move(200, 400)
  await expect(async () => {
    await page.mouse.wheel(0, 500)
    await expect(distant).toBeAttached({ timeout: 150 })
  }).toPass({ intervals: [0] })
  await distant.evaluate(
    async (element, target) => {
      element.scrollIntoView({ block: "center" })
      await new Promise(requestAnimationFrame)
      target.click()
    },
    await control.elementHandle()
  )
}

async function expectToStayInView(locator) {
  await expect(locator).toBeInViewport()
  // A list that has lost its place takes about a second to drop the rows in view.
  await locator.page().waitForTimeout(2000)
  await expect(locator).toBeInViewport()
}

test("a long list keeps its place while an item is open", async ({
  server,
  visit,
}) => {
  const { ben, list } = await family(server, MANY)
  const page = await visit(ben, `/list/${list.id}`)
  const wish = row(page, "Wish 90")
  await tapWhileScrolling(page, wish, wish.getByRole("button").first())
  await button(page, "Reserve").click()
  await expect(button(page, "Release")).toBeEnabled()

  await page.goBack()
  await expectToStayInView(button(page, "Release Wish 90"))
})

test("a tab keeps its place behind another, and takes no focus there", async ({
  server,
  visit,
}) => {
  const { ben, items } = await family(server, MANY)
  for (const { id } of items) await ben.post(`/items/${id}/claims`)
  const page = await visit(ben, "/my/to-buy")
  const more = button(page, "More for Wish 210")
  await tapWhileScrolling(page, more, tab(page, "Settings"))
  await expect(button(page, "Sign out")).toBeVisible()
  for (let presses = 0; presses < 20; presses++) {
    await page.keyboard.press("Tab")
    await expect(page.locator(":focus", { hasText: /Wish \d/ })).toHaveCount(0)
  }

  await tab(page, "To buy").click()
  await expectToStayInView(more)
})

test("the browser's Back button asks before typed text is lost", async ({
  server,
  visit,
}) => {
  const { anna, list } = await family(server)
  const page = await visit(anna, `/list/${list.id}`)
  await button(page, "Add a wish").click()
  await field(page, "Title").fill("Half a thought")
  await page.evaluate(() => history.back())
  await choose(page, "Cancel")
  await expect(field(page, "Title")).toHaveValue("Half a thought")
  await page.evaluate(() => history.back())
  await choose(page, "Discard")
  await expect(row(page, "Mug")).toBeVisible()
})

test("an item's address opens it, and Back leads into the app", async ({
  server,
  visit,
}) => {
  const { ben, item } = await family(server)
  const page = await visit(ben, `/item/${item.id}`)
  await expect(heading(page, "Mug")).toBeVisible()
  await button(page, "Back").click()
  await expect(heading(page, "Shared with me")).toBeVisible()
})

test("a half-typed date is refused, not dropped", async ({ server, visit }) => {
  const page = await visit((await family(server)).anna)
  await button(page, "New list").click()
  await field(page, "Title").fill("Yule")
  await page.getByLabel("Event date").pressSequentially("1212")
  await button(page, "Save").click()
  await expect(page.getByRole("alert")).toContainText("Enter a whole date")
})

test("a title of 80 characters leaves the screen to the list", async ({
  server,
  visit,
}) => {
  const { anna, list } = await family(server)
  const title =
    "Grandmother Wilhelmina’s ninetieth birthday party by the lake, with all cousins!"
  await anna.patch(`/lists/${list.id}`, { title })
  const page = await visit(anna, `/list/${list.id}`, {
    viewport: { width: 375, height: 667 },
  })
  const { height } = await heading(page, title).boundingBox()
  expect(height).toBeLessThan(50)
})

test("a list's first rows stay put once they are measured, and the rest follow", async ({
  server,
  visit,
}) => {
  const wishes = MANY.map(({ title }, n) => ({
    title: n % 3 ? title : `${title}, ${"in a very long line ".repeat(4)}`,
  }))
  const { anna, list } = await family(server, wishes)
  const page = await visit(anna, `/list/${list.id}`, {
    prepare: (page) =>
      page.addInitScript(() => {
        window.tops = new Set()
        requestAnimationFrame(function look() {
          const fifth = document.querySelectorAll("[data-testid=item]")[4]
          if (fifth) window.tops.add(fifth.getBoundingClientRect().top)
          requestAnimationFrame(look)
        })
      }),
  })
  await expect(row(page, "Wish 14")).toBeAttached()
  await expect(row(page, "Wish 10")).toBeInViewport()
  expect(await page.evaluate(() => [...window.tops])).toHaveLength(1)
})

import {
  button,
  choose,
  expect,
  family,
  field,
  heading,
  row,
  test,
} from "./support/fixtures"

test("a long list keeps its place while an item is open", async ({
  server,
  visit,
}) => {
  const { ben, list } = await family(
    server,
    Array.from({ length: 150 }, (_, n) => ({ title: `Wish ${n}` }))
  )
  const page = await visit(ben, `/list/${list.id}`)
  await row(page, "Wish 3").hover()
  await expect(async () => {
    await page.mouse.wheel(0, 500)
    await expect(row(page, "Wish 90")).toBeInViewport({
      ratio: 1,
      timeout: 150,
    })
  }).toPass({ intervals: [0] })
  // A tap while the list still moves: its last scroll event comes once it is covered.
  await row(page, "Wish 90")
    .getByRole("button")
    .first()
    .evaluate(async (target) => {
      target.scrollIntoView({ block: "center" })
      await new Promise(requestAnimationFrame)
      target.click()
    })
  await button(page, "Reserve").click()
  await expect(button(page, "Release")).toBeEnabled()

  await page.goBack()
  await expect(button(page, "Release Wish 90")).toBeInViewport()
  await page.waitForTimeout(500)
  await expect(button(page, "Release Wish 90")).toBeInViewport()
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

import {
  button,
  choose,
  expect,
  family,
  field,
  heading,
  openRow,
  row,
  rows,
  shareList,
  signUp,
  tab,
  test,
  text,
} from "./support/fixtures"

const TWO = [{ title: "Mug" }, { title: "Book" }]

async function bensView(server, visit, wishes, options) {
  const people = await family(server, wishes)
  const page = await visit(people.ben, `/list/${people.list.id}`, options)
  await expect(rows(page).first()).toBeVisible()
  return { ...people, page }
}

test("several of one thing are shared out, and too many are flagged", async ({
  server,
  visit,
}) => {
  const { page, anna, item } = await bensView(server, visit, [
    { title: "Glasses", quantity: 6 },
  ])
  await button(page, "Reserve Glasses").click()
  await choose(page, "4")
  await expect(row(page, "Glasses")).toContainText("2 of 6 left")
  await button(page, "More for Glasses").click()
  await choose(page, "Change quantity")
  await choose(page, "5")
  await expect(row(page, "Glasses")).toContainText("1 of 6 left")
  await anna.patch(`/items/${item.id}`, { quantity: 2 })
  await expect(row(page, "Glasses")).toContainText("Too many reserved: 5 of 2")
})

test("a slip stays in place under Still available, a double tap does not undo it, and Release frees it", async ({
  server,
  visit,
}) => {
  const { page, ben, clara, items } = await bensView(server, visit, [
    ...TWO,
    { title: "Lamp" },
  ])
  await clara.post(`/items/${items[0].id}/claims`)
  await page.getByRole("checkbox", { name: "Still available" }).click()
  await expect(rows(page)).toHaveText([/Book/, /Lamp/])

  const { x, y } = await button(page, "Reserve Book").boundingBox()
  await page.mouse.click(x + 30, y + 20, { clickCount: 2, delay: 60 })
  await expect(button(page, "Release Book")).toBeEnabled()
  await expect(rows(page)).toHaveText([/Book.*Reserved by Ben/, /Lamp/])
  expect(await ben.get("/claims")).toHaveLength(1)
  await button(page, "Release Book").click()
  await expect(rows(page)).toHaveText([/Book.*Free/, /Lamp/])
})

test("a removed wish stays for its claimant, whose inbox leads to it", async ({
  server,
  visit,
}) => {
  const { anna, ben, list, item } = await family(server, TWO)
  await ben.post(`/items/${item.id}/claims`)
  const page = await visit(ben)
  await expect.poll(() => server.hub.byScope.has(ben.id)).toBe(true)
  await anna.delete(`/items/${item.id}`)

  await tab(page, "Inbox 1 unread").click()
  await text(page, "was removed").click()
  await expect(text(page, "Removed by owner")).toBeVisible()
  await button(page, "Release").click()
  await expect(heading(page, "Not available")).toBeVisible()
  await button(page, "Back").click()
  await expect(tab(page, "unread")).toHaveCount(0)
  await page.goto(`/list/${list.id}`)
  await expect(rows(page)).toHaveText([/Book/])
})

test("leaving warns first, and a leaver's purchase makes Reserve ask", async ({
  server,
  visit,
}) => {
  const { page, clara, list } = await bensView(server, visit)
  const leaver = await visit(clara, `/list/${list.id}`)
  await button(leaver, "More for Mug").click()
  await choose(leaver, "Mark purchased")
  await expect(row(page, "Mug")).toContainText("Purchased")
  await button(leaver, "List menu").click()
  await choose(leaver, "Leave list")
  await expect(leaver.getByRole("dialog")).toContainText(
    "You lose your reservations"
  )
  await choose(leaver, "Leave list")
  await expect(heading(leaver, "No lists yet")).toBeVisible()

  await expect(row(page, "Mug")).toContainText(/Free.*May already be bought/)
  await button(page, "Reserve Mug").click()
  await choose(page, "Reserve anyway")
  await openRow(page, "Mug")
  await expect(
    text(page, "Former member lost access to the list after buying it")
  ).toBeVisible()
})

test("a suggestion is reserved as it is made, and changed by its author only", async ({
  server,
  visit,
}) => {
  const { page, clara, list } = await bensView(server, visit, TWO)
  await button(page, "Suggest item").click()
  await field(page, "Title").fill("Scarf")
  await page.getByRole("checkbox", { name: "Reserve it for me" }).click()
  await button(page, "Save").click()
  await expect(rows(page)).toHaveText([/Mug/, /Book/, /Scarf.*Reserved by Ben/])

  const other = await visit(clara, `/list/${list.id}`)
  await openRow(other, "Scarf")
  await openRow(page, "Scarf")
  await button(page, "Edit").click()
  await field(page, "Title").fill("Hat")
  await button(page, "Save").click()
  await expect(heading(other, "Hat")).toBeVisible()
  await expect(button(other, "Edit")).toHaveCount(0)

  await button(page, "Delete").click()
  await choose(page, "Delete")
  await expect(row(page, "Hat")).toContainText("Suggestion withdrawn")
  await expect(heading(other, "Not available")).toBeVisible()
})

test("To buy gathers claims by date and ticks them off, and only shared lists show progress", async ({
  server,
  visit,
}) => {
  const { anna, ben, list, item } = await family(server, TWO)
  await anna.patch(`/lists/${list.id}`, { eventDate: "2031-06-01" })
  const doras = await shareList(
    await signUp(server, "Dora"),
    [ben],
    [{ title: "Kite" }],
    { eventDate: "2031-01-01" }
  )
  await shareList(ben, [anna])
  for (const { id } of [item, doras.item]) await ben.post(`/items/${id}/claims`)

  const page = await visit(ben, "/my/to-buy")
  await expect(page.getByRole("heading", { level: 2 })).toHaveText([
    "For Dora",
    "For Anna",
  ])
  await page.getByRole("checkbox", { name: "Mug" }).click()
  await expect(page.getByRole("checkbox", { name: "Mug" })).toBeChecked()
  await tab(page, "Lists").click()
  await expect(text(page, "taken")).toHaveText([
    "1 item · 1 taken",
    "2 items · 1 taken",
  ])
  await expect.poll(() => server.hub.byScope.has(list.id)).toBe(true)
  await anna.post("/items", { listId: list.id, title: "Lamp" })
  await expect(text(page, "3 items · 1 taken")).toBeVisible()
})

test("a shop link opens with no referrer", async ({ server, visit }) => {
  const { page } = await bensView(server, visit, [
    { title: "Mug", url: `${server.url}/healthz` },
  ])
  await openRow(page, "Mug")
  const opened = page.context().waitForEvent("page")
  await page.getByRole("button", { name: /^Open 127/ }).click()
  const shop = await opened
  await shop.waitForLoadState()
  expect(await shop.evaluate(() => [document.referrer, window.opener])).toEqual(
    ["", null]
  )
})

test("chat is live, pages back, and keeps the text of a failed send", async ({
  server,
  visit,
}) => {
  const { page, clara, list } = await bensView(server, visit)
  const say = (body) => clara.post(`/lists/${list.id}/messages`, { body })
  for (let line = 1; line <= 55; line++) await say(`Line ${line}.`)
  await button(page, "Group chat").click()
  await expect(text(page, "Line 55.")).toBeInViewport()
  await say("Live")
  await expect(text(page, "Live")).toBeInViewport()
  await button(page, "Show older messages").click()
  await expect(text(page, "Line 1.")).toBeVisible()

  await field(page, "Message").fill("Who has candles?")
  await page.route("**/messages", (route) => route.abort(), { times: 1 })
  await button(page, "Send").click()
  await expect(text(page, "may or may not have gone through")).toBeVisible()
  await button(page, "Back").click()
  await button(page, "Group chat").click()
  await expect(field(page, "Message")).toHaveValue("Who has candles?")
  await expect(page.getByRole("status")).toHaveCount(0)
  await button(page, "Send").click()
  await expect(page.getByRole("log").getByText("Who has candles?")).toHaveCount(
    1
  )
})

for (const [reducedMotion, isAnimated] of [
  ["no-preference", true],
  ["reduce", false],
]) {
  test(`with motion set to ${reducedMotion}, new badges and rows ${isAnimated ? "fade in" : "just appear"}`, async ({
    server,
    visit,
  }) => {
    const { page, anna, clara, list, item } = await bensView(
      server,
      visit,
      TWO,
      { reducedMotion }
    )
    await page.evaluate(() => {
      window.animated = []
      document.addEventListener("animationstart", ({ target }) =>
        window.animated.push(target.textContent)
      )
    })
    await clara.post(`/items/${item.id}/claims`)
    await anna.post("/items", { listId: list.id, title: "Lamp" })
    await expect(row(page, "Lamp")).toBeVisible()
    await expect(text(page, "Reserved by Clara")).toBeVisible()
    await expect
      .poll(() => page.evaluate(() => window.animated.join()))
      .toMatch(isAnimated ? /Reserved by Clara.*Lamp/ : /^$/)
  })
}

test("a sheet takes the keyboard's focus, and Escape closes it", async ({
  server,
  visit,
}) => {
  const { page } = await bensView(server, visit)
  await button(page, "More for Mug").click()
  await expect(page.getByRole("dialog").locator(":focus")).toHaveCount(1)
  await page.keyboard.press("Escape")
  await expect(page.getByRole("dialog")).toHaveCount(0)
})

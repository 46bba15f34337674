import {
  button,
  choose,
  expect,
  family,
  row,
  rows,
  test,
  toast,
} from "./support/fixtures"

const wishes = (...titles) => titles.map((title) => ({ title }))
const THREE = wishes("Mug", "Book", "Lamp")

async function dragDownTwoRows(page, title) {
  const handle = row(page, title).getByTestId("drag-handle")
  // Rows can be dragged once they have been measured, and are then placed absolutely.
  const isPlaced = (element) => {
    while (element && element.style.position !== "absolute")
      element = element.parentElement
    return element?.querySelectorAll("[data-testid=item]").length === 1
  }
  await expect.poll(() => handle.evaluate(isPlaced)).toBe(true)
  await handle.hover()
  const { x, y } = await handle.boundingBox()
  const touch = await page.context().newCDPSession(page)
  const finger = (type, down) =>
    touch.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: down === undefined ? [] : [{ x: x + 20, y: y + 20 + down }],
    })
  await finger("touchStart", 0)
  for (let down = 0; down <= 130; down += 10) {
    await page.waitForTimeout(40)
    await finger("touchMove", down)
  }
  await finger("touchEnd")
}

async function moveToTop(page, title) {
  await button(page, `More for ${title}`).click()
  await choose(page, "Move to top")
}

test("wishes are reordered by menu and by dragging, and givers follow", async ({
  server,
  visit,
}) => {
  const { anna, ben, list } = await family(server, THREE)
  const [page, giver] = await Promise.all(
    [anna, ben].map((person) => visit(person, `/list/${list.id}`))
  )
  await moveToTop(page, "Lamp")
  await expect(rows(giver)).toHaveText([/Lamp/, /Mug/, /Book/])

  await button(page, "List menu").click()
  await choose(page, "Reorder wishes")
  await dragDownTwoRows(page, "Lamp")
  await expect(rows(giver)).toHaveText([/Mug/, /Book/, /Lamp/])
})

test("two quick moves on a slow connection both hold", async ({
  server,
  visit,
}) => {
  const { anna, ben, list } = await family(server, THREE)
  const [page, giver] = await Promise.all(
    [anna, ben].map((person) => visit(person, `/list/${list.id}`))
  )
  const held = []
  await page.route("**/order", (route) => held.push(route))
  await moveToTop(page, "Lamp")
  await moveToTop(page, "Book")

  await held[0].continue()
  await expect(rows(giver)).toHaveText([/Lamp/, /Mug/, /Book/])
  await expect.poll(() => held.length).toBe(2)
  await expect(rows(page)).toHaveText([/Book/, /Lamp/, /Mug/])
  await held[1].continue()
  for (const screen of [giver, page])
    await expect(rows(screen)).toHaveText([/Book/, /Lamp/, /Mug/])
})

test("a move that is refused is taken back", async ({ server, visit }) => {
  const { anna, list } = await family(server, THREE)
  const page = await visit(anna, `/list/${list.id}`)
  await page.route("**/order", (route) =>
    route.fulfill({
      status: 429,
      json: { code: "too_many", message: "Too often" },
    })
  )
  await moveToTop(page, "Lamp")
  await expect(toast(page, "Too often")).toBeVisible()
  await expect(rows(page)).toHaveText([/Mug/, /Book/, /Lamp/])
})

test("a long list is drawn a part at a time, and its last part can be dragged", async ({
  server,
  visit,
}) => {
  const { anna, list } = await family(server, [])
  await anna.post(
    `/lists/${list.id}/items`,
    wishes(...Array.from({ length: 500 }, (_, index) => `Wish ${index + 1}`))
  )
  const titles = async () =>
    (await anna.get(`/lists/${list.id}`)).items.map(({ title }) => title)
  const page = await visit(anna, `/list/${list.id}`)
  await button(page, "List menu").click()
  await choose(page, "Reorder wishes")
  await expect(page.getByTestId("drag-handle")).toHaveCount(30)

  await button(page, "Wishes 1 to 30 of 500").click()
  await choose(page, "481 to 500")
  await dragDownTwoRows(page, "Wish 481")
  await expect
    .poll(async () => (await titles()).slice(479, 484))
    .toEqual([480, 482, 483, 481, 484].map((n) => `Wish ${n}`))
  await moveToTop(page, "Wish 484")
  await expect.poll(async () => (await titles())[0]).toBe("Wish 484")
})

import { picture } from "../backend/src/__tests__/support/photos"
import { listRows } from "./support/families"
import {
  expect,
  family,
  onlyInOrder,
  row,
  rows,
  shareList,
  signUpAll,
  startExchange,
  test,
  text,
} from "./support/fixtures"

test("a giver's rows line up, and show a note, a link and comments", async ({
  server,
  visit,
}) => {
  const { anna, ben, clara, list, items } = await family(server, [
    {
      title: "Socks",
      price: "450",
      note: "Size 39",
      url: "shop.example/socks",
    },
    { title: "Mug" },
  ])
  await anna.put(
    `/items/${items[1].id}/image`,
    await picture(60, 40, "#7d9d8c").png().toBuffer()
  )
  const page = await visit(ben, `/list/${list.id}`)
  const marks = row(page, "Socks").getByRole("img")
  await expect(marks).toHaveAccessibleName("Has a note · Has a shop link")
  await clara.post(`/items/${items[0].id}/comments`, {
    body: "She already has these",
  })
  await expect(marks).toHaveAccessibleName(/1 comment$/)

  const box = (words) => text(rows(page), words).first().boundingBox()
  expect((await box("Socks")).x).toBe((await box("Mug")).x)
  const price = await box("450")
  expect((await box("Free")).y).toBeGreaterThan(price.y + price.height)
})

test("the Lists tab leads with the person, and puts the nearest day first and past ones last", async ({
  server,
  visit,
}) => {
  const [me, ...others] = await signUpAll(
    server,
    "Me",
    "Anna",
    "Ben",
    "Clara",
    "Dora"
  )
  const days = ["2031-12-01", null, "2032-06-01", "2031-12-25"]
  for (const [index, owner] of others.entries())
    await shareList(owner, [me], [], {
      title: "Christmas",
      occasion: "holiday",
      eventDate: days[index],
    })
  const page = await visit(me, "/", {
    prepare: (fresh) => fresh.clock.setSystemTime("2031-12-13T10:00Z"),
  })
  await expect(listRows(page)).toContainText([
    "DoraChristmas · Holiday · 25 Dec, in 12 days",
    "ClaraChristmas · Holiday · 1 Jun 2032",
    "BenChristmas · Holiday",
    "AnnaChristmas · Holiday · 1 Dec, 12 days ago",
  ])
})

test("a linked list tells each giver which name they reserve under", async ({
  server,
  visit,
}) => {
  const [sam, anna, ben, aunt] = await signUpAll(
    server,
    "Sam",
    "Anna",
    "Ben",
    "Aunt"
  )
  const { list } = await shareList(anna, [sam, ben, aunt])
  const { path } = await startExchange(sam, [anna, ben])
  await anna.put(`${path}/linked-list`, { listId: list.id })
  await sam.put(`${path}/exclusions`, onlyInOrder([sam, anna, ben]))
  await sam.post(`${path}/draw`)
  for (const [giver, notice] of [
    [sam, /^You drew Anna.*You reserve and suggest as “Secret giver”/],
    [ben, /^Everyone in your gift exchange reserves/],
    [aunt, /^This list is in a gift exchange, whose members/],
  ])
    await expect(
      text(await visit(giver, `/list/${list.id}`), notice)
    ).toBeVisible()
})

test("a long list draws only the rows near the screen, down to its last", async ({
  server,
  visit,
}) => {
  const { anna, ben, list } = await family(server, [])
  await anna.post(
    `/lists/${list.id}/items`,
    Array.from({ length: 500 }, (_, n) => ({ title: `Wish ${n}` }))
  )
  const page = await visit(ben, `/list/${list.id}`)
  await row(page, "Wish 3").hover()
  await expect(async () => {
    await page.mouse.wheel(0, 100_000)
    await expect(row(page, "Wish 499")).toBeInViewport({ timeout: 500 })
  }).toPass()
  expect(await rows(page).count()).toBeLessThan(40)
})

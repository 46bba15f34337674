import {
  button,
  choose,
  expect,
  family,
  field,
  heading,
  row,
  shareList,
  signUp,
  test,
  text,
  toast,
} from "./support/fixtures"

const tick = (page, name) => page.getByRole("checkbox", { name })
const pounds = (title, price, more) => ({
  title,
  price,
  currency: "GBP",
  ...more,
})

test("To buy adds up per person and currency, warns of too many, and says who has nothing yet", async ({
  server,
  visit,
}) => {
  const { anna, ben, items } = await family(server, [
    pounds("Glasses", "4.50", { quantity: 6 }),
    { title: "Book", price: "20", currency: "EUR" },
  ])
  const [dora, emil] = await Promise.all(
    ["Dora", "Emil"].map((name) => signUp(server, name))
  )
  const lilys = await shareList(dora, [ben], [pounds("Kite", "30")], {
    forName: "Lily",
  })
  await shareList(emil, [ben], [{ title: "Hat" }], { eventDate: "2099-01-01" })
  await ben.post(`/items/${items[0].id}/claims`, { qty: 4 })
  for (const { id } of [items[1], lilys.item])
    await ben.post(`/items/${id}/claims`)

  const page = await visit(ben, "/my/to-buy")
  await expect(text(page, "In all")).toHaveText(
    "In all: €20.00 + £48.00 to spend"
  )
  await tick(page, "Kite").click()
  await expect(text(page, "In all")).toHaveText(
    "In all: £30.00 spent · €20.00 + £18.00 to spend"
  )
  await expect(heading(page, "For Lily").locator("..")).toContainText(
    "£30.00 spent"
  )

  await anna.patch(`/items/${items[0].id}`, { quantity: 2 })
  await expect(tick(page, "Glasses")).toContainText("Too many reserved: 4 of 2")

  await expect(heading(page, "Nothing yet for")).toBeVisible()
  await page.getByRole("button", { name: /^Emil/ }).click()
  await button(page, "Reserve Hat").click()
  await button(page, "Back").click()
  await expect(tick(page, "Hat")).toBeVisible()
  await expect(heading(page, "Nothing yet for")).toHaveCount(0)
})

test("asking for more than is left says how many are, and the row shows purchases beside reservations", async ({
  server,
  visit,
}) => {
  const { ben, clara, list, item } = await family(server, [
    { title: "Glasses", quantity: 6 },
  ])
  const page = await visit(ben, `/list/${list.id}`)
  await button(page, "Reserve Glasses").click()
  await clara.post(`/items/${item.id}/claims`, { qty: 4, status: "purchased" })
  await choose(page, "3")
  await expect(toast(page, "Only 2 are left")).toBeVisible()
  await button(page, "Reserve Glasses").click()
  await choose(page, "2")
  await expect(row(page, "Glasses")).toContainText(
    /Reserved by Ben.*4 purchased/
  )
})

test("a wish that is received leaves To buy, and an undo brings it back", async ({
  server,
  visit,
}) => {
  const { anna, ben, item } = await family(server)
  await ben.post(`/items/${item.id}/claims`)
  const giver = await visit(ben, "/my/to-buy")
  await expect(tick(giver, "Mug")).toBeVisible()
  const owner = await visit(anna, `/item/${item.id}`)
  await button(owner, "Mark received").click()
  await expect(heading(giver, "Nothing to buy")).toBeVisible()
  await button(owner, "Undo received").click()
  await expect(tick(giver, "Mug")).toBeVisible()
})

test("after the day, a lapsed giver says no, and what is past or removed is cleared", async ({
  server,
  visit,
}) => {
  const { anna, ben, clara, list, items } = await family(server, [
    { title: "Mug" },
    pounds("Book", "9"),
    { title: "Lamp" },
  ])
  const [mug, book, lamp] = items
  await ben.post(`/items/${mug.id}/claims`)
  await ben.post(`/items/${book.id}/claims`, { status: "purchased" })
  await anna.post(`/lists/${list.id}/next`, { occasion: "holiday" })
  await ben.post(`/items/${lamp.id}/claims`)
  await anna.delete(`/items/${lamp.id}`)

  const other = await visit(clara, `/list/${list.id}`)
  await expect(row(other, "Mug")).toContainText("May already be bought")
  const page = await visit(ben, `/item/${mug.id}`)
  await button(page, "I did not buy it").click()
  await expect(text(page, "May already be bought")).toHaveCount(0)
  await expect(row(other, "Mug")).not.toContainText("May already be bought")

  await page.goto("/my/to-buy")
  await expect(tick(page, "Book")).toContainText("earlier occasion")
  await expect(text(page, "spent")).toHaveCount(0)
  for (const title of ["Book", "Lamp"]) {
    await button(page, `More for ${title}`).click()
    await choose(page, "Clear from To buy")
    await expect(tick(page, title)).toHaveCount(0)
  }
  expect(await ben.get("/claims")).toEqual([])
  await expect(row(other, "Book")).toContainText("Purchased earlier")
})

test("a keeper edits and gives on one screen, which names the person", async ({
  server,
  visit,
}) => {
  const maria = await signUp(server, "Maria")
  const { item } = await shareList(
    maria,
    [],
    [{ title: "Kite", note: "See https://example.org/kite" }],
    { forName: "Lily" }
  )
  const page = await visit(maria, `/item/${item.id}`)
  await expect(text(page, "For Lily, kept by Maria")).toBeVisible()
  await expect(page.getByRole("link", { name: /example\.org/ })).toBeVisible()
  await button(page, "Reserve").click()
  await button(page, "Edit").click()
  await field(page, "Title").fill("Red kite")
  await button(page, "Save").click()
  await expect(heading(page, "Red kite")).toBeVisible()
  await expect(text(page, "Reserved by Maria")).toBeVisible()
  await button(page, "Mark received").click()
  await expect(button(page, "Undo received")).toBeVisible()
  await expect(button(page, "Release")).toHaveCount(0)
})

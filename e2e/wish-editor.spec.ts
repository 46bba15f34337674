import {
  backOnline,
  button,
  choose,
  doubleTap,
  expect,
  family,
  field,
  loseNextReply,
  openRow,
  row,
  signUp,
  slowCpu,
  tab,
  test,
  text,
} from "./support/fixtures"
import { newWish } from "./support/new-wish"

for (const name of ["Title", "Link"]) {
  test(`shop share text pasted in ${name} fills both fields`, async ({
    server,
    visit,
  }) => {
    const { page, saved } = await newWish(server, visit)
    const requested = []
    page.on("request", (request) => requested.push(request.url()))
    await field(page, name).fill("Look! Blue mug https://s.example/d/1")
    await expect(field(page, "Title")).toHaveValue("Look! Blue mug")
    await expect(field(page, "Link")).toHaveValue("https://s.example/d/1")
    await field(page, "Title").press("Enter")
    await expect(row(page, "Look! Blue mug")).toContainText("s.example")
    expect(await saved()).toHaveLength(1)
    expect(requested.filter((url) => url.includes("s.example"))).toEqual([])
  })
}

test("a price survives being saved twice, and its currency carries over", async ({
  server,
  visit,
}) => {
  const { page, saved } = await newWish(server, visit, { locale: "de-CH" })
  await expect(button(page, "Currency: CHF")).toBeVisible()
  await field(page, "Title").fill("Mug")
  await field(page, "Price").fill("€ 12,34")
  await expect(text(page, /Saved as (€|EUR)\s?12\.34/)).toBeVisible()
  await button(page, "More").click()
  await page.getByRole("radio", { name: "High" }).click()
  await field(page, "Note").fill("Blue\nor green")
  await button(page, "Save").click()

  await button(page, "More for Mug").click()
  await choose(page, "Edit")
  await button(page, "Save").click()
  await button(page, "Add a wish").click()
  await expect(button(page, "Currency: EUR")).toBeVisible()
  expect(await saved()).toMatchObject([
    {
      price: "12.34",
      currency: "EUR",
      quantity: 2,
      priority: "high",
      note: "Blue\nor green",
    },
  ])
})

test("a currency that is picked replaces one that was typed", async ({
  server,
  visit,
}) => {
  const { page, saved } = await newWish(server, visit)
  await field(page, "Title").fill("Mug")
  await field(page, "Price").fill("about 20")
  await button(page, "Save").click()
  await expect(field(page, "Price")).toBeFocused()
  await field(page, "Price").fill("€ 19,99")
  await button(page, "Currency: EUR").click()
  await choose(page, "CHF")
  await expect(field(page, "Price")).toHaveValue("19.99")
  await button(page, "Save").click()
  await expect.poll(saved).toMatchObject([{ price: "19.99", currency: "CHF" }])
})

test("bad input is named by its field, and a failed save keeps what was typed", async ({
  server,
  visit,
}) => {
  const { page, saved } = await newWish(server, visit)
  await field(page, "Title").fill("x".repeat(121))
  await field(page, "Link").fill("javascript:alert(1)")
  await field(page, "Price").fill("about 20")
  await button(page, "Save").click()
  await expect(page.getByRole("alert")).toHaveText([
    /at most 120/,
    /http and https/,
    /in digits/,
  ])
  await expect(field(page, "Title")).toHaveValue("x".repeat(121))

  await field(page, "Title").fill("Mug")
  await field(page, "Link").fill("www.shop.example/mug")
  await field(page, "Price").fill("20.-")
  await page.route("**/items", (route) => route.abort(), { times: 1 })
  await button(page, "Save").click()
  await expect(text(page, "No answer came")).toBeVisible()

  await button(page, "Back").click()
  await choose(page, "Cancel")
  await backOnline(page)
  await button(page, "Save").click()
  await expect(row(page, "Mug")).toBeVisible()
  expect(await saved()).toMatchObject([
    { url: "https://www.shop.example/mug", price: "20.00" },
  ])
})

test("a long share text fills title, price, link and note, and typed words stay a title", async ({
  server,
  visit,
}) => {
  const { page, saved } = await newWish(server, visit)
  await field(page, "Link").fill("https://s.example/old")
  await field(page, "Title").focus()
  await page.keyboard.insertText(
    "Check out this hand-thrown stoneware coffee mug, 350 ml, dishwasher and microwave safe, in midnight blue with a speckled glaze - €24.99\nhttps://s.example/d/1"
  )
  await button(page, "Save").click()
  await button(page, "Add a wish").click()
  await field(page, "Title").pressSequentially(
    "Voucher for www.shop.example or a bookshop"
  )
  await button(page, "Save").click()
  await expect.poll(saved).toMatchObject([
    {
      title:
        "Check out this hand-thrown stoneware coffee mug, 350 ml, dishwasher and microwave safe",
      price: "24.99",
      currency: "EUR",
      url: "https://s.example/d/1",
      note: "in midnight blue with a speckled glaze",
    },
    { title: "Voucher for www.shop.example or a bookshop", url: null },
  ])
})

test("a price past the cap says so, and one tap moves it to the note", async ({
  server,
  visit,
}) => {
  const { page, saved } = await newWish(server, visit)
  await field(page, "Title").fill("Camera")
  await field(page, "Price").fill("₩159,000")
  await button(page, "Save").click()
  await expect(text(page, "cannot be more than 100000")).toBeVisible()
  await button(page, "Move to the note").click()
  await button(page, "Save").click()
  await expect
    .poll(saved)
    .toMatchObject([{ price: null, note: "Price: ₩159,000" }])
})

test("a budget is not held to that cap", async ({ server, visit }) => {
  const anna = await signUp(server, "Anna")
  const page = await visit(anna, "/", { locale: "id-ID" })
  await tab(page, "Exchanges").click()
  await button(page, "Start a gift exchange").click()
  await field(page, "Name").fill("Office")
  await field(page, "Budget").fill("150.000")
  await button(page, "Save").click()
  await expect
    .poll(() => anna.get("/exchanges"))
    .toMatchObject([{ budget: "150000.00", currency: "IDR" }])
})

test("a note stays text, and its link can be tapped", async ({
  server,
  visit,
}) => {
  const note = "<b>x</b> '; -- كوب 😍\nOr https://s.example/a1，很好看"
  const { ben, list } = await family(server, [
    { title: "Mug", note, url: "https://bücher.example/a" },
  ])
  const page = await visit(ben, `/list/${list.id}`)
  await openRow(page, "Mug")
  await expect(text(page, "<b>x</b>")).toHaveText(note)
  await expect(page.getByRole("link")).toHaveAttribute(
    "href",
    "https://s.example/a1"
  )
  await expect(button(page, "Open bücher.example")).toBeVisible()
})

test("an edit sends only what was changed", async ({ server, visit }) => {
  const { anna, list, item } = await family(server, [
    { title: "Mug", price: "5" },
  ])
  const page = await visit(anna, `/list/${list.id}`)
  await button(page, "More for Mug").click()
  await choose(page, "Edit")
  await field(page, "Title").fill("Blue mug")
  await anna.patch(`/items/${item.id}`, {
    price: "12.50",
    currency: "CHF",
    note: "Large",
  })
  const request = page.waitForRequest((one) => one.method() === "PATCH")
  await button(page, "Save").click()
  expect((await request).postDataJSON()).toEqual({ title: "Blue mug" })
  await expect(row(page, "Blue mug")).toContainText("12.50")
})

test("a double tap on a slow phone adds one wish", async ({
  server,
  visit,
}) => {
  const { page, saved } = await newWish(server, visit)
  await field(page, "Title").fill("Mug")
  await slowCpu(page)
  await doubleTap(button(page, "Save"))
  await expect(row(page, "Mug")).toBeVisible()
  expect(await saved()).toHaveLength(1)
})

test("saving again after a lost reply adds no second wish, and keeps the correction", async ({
  server,
  visit,
}) => {
  const { page, saved } = await newWish(server, visit)
  await field(page, "Title").fill("Mgu")
  await field(page, "Price").fill("5")
  await loseNextReply(page, "POST", "/items")
  await button(page, "Save").click()
  await expect(text(page, "No answer came")).toBeVisible()
  await field(page, "Title").fill("Mug")
  await field(page, "Price").fill("")
  await backOnline(page)
  await button(page, "Save").click()
  await expect(row(page, "Mug")).toBeVisible()
  expect(await saved()).toMatchObject([{ title: "Mug", price: null }])
})

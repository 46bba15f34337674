import {
  backOnline,
  button,
  choose,
  doubleTap,
  expect,
  family,
  field,
  heading,
  loseNextReply,
  row,
  rows,
  signUp,
  test,
  text,
  toast,
} from "./support/fixtures"
import { newWish } from "./support/new-wish"

const CLIPBOARD = { permissions: ["clipboard-read", "clipboard-write"] }
const previewed = (page) => page.getByTestId("pasted")

async function openPaste(server, visit) {
  const { anna, list } = await family(server, [])
  const page = await visit(anna, `/list/${list.id}`)
  await button(page, "Paste many wishes").click()
  return {
    page,
    saved: async () => (await anna.get(`/lists/${list.id}`)).items,
  }
}

test("rows pasted into Title become wishes with one tap", async ({
  server,
  visit,
}) => {
  const { page, saved } = await newWish(server, visit, CLIPBOARD)
  await page.evaluate(() =>
    navigator.clipboard.writeText(
      "Mug\t12,50 €\thttps://s.example/1\r\nBook\t8\t\r\nLamp\t\t\r\n"
    )
  )
  await field(page, "Title").press("ControlOrMeta+v")
  await expect(previewed(page)).toHaveText([
    /Mug.*€12.50 · s.example/,
    /Book.*£8/,
    /Lamp/,
  ])
  await doubleTap(button(page, "Add 3 wishes"))
  await expect(rows(page)).toHaveText([/Mug/, /Book/, /Lamp/])
  expect(await saved()).toMatchObject([
    {
      title: "Mug",
      price: "12.50",
      currency: "EUR",
      url: "https://s.example/1",
    },
    { title: "Book", price: "8.00", currency: "GBP", url: null },
    { title: "Lamp", price: null },
  ])
})

test("lines pasted into Title can stay one wish", async ({ server, visit }) => {
  const { page, saved } = await newWish(server, visit)
  await field(page, "Title").fill(
    "Blue mug\nHand-thrown, 350 ml\nhttps://s.example/1"
  )
  await button(page, "This is one wish").click()
  await button(page, "Save").click()
  await expect.poll(saved).toMatchObject([
    {
      title: "Blue mug",
      note: "Hand-thrown, 350 ml",
      url: "https://s.example/1",
    },
  ])
})

test("the preview names what it could not read, and wishes are unticked and corrected", async ({
  server,
  visit,
}) => {
  const { page, saved } = await openPaste(server, visit)
  const notes =
    "Christmas\n- [ ] Mgu £5\n- [ ] Book\n- [ ] £30\n- [ ] Camera ₩159,000"
  await field(page, "Your list").fill(notes)
  await expect(text(page, "Not read in full: lines 1, 4, 5.")).toBeVisible()
  await expect(previewed(page).nth(3)).toContainText("Line 4: Enter a title")

  await page.getByRole("checkbox", { name: "Book" }).click()
  await button(page, "Correct Mgu").click()
  await field(page, "Title").fill("")
  await button(page, "Add 2 wishes").click()
  await expect(text(page, "Correct or untick line 2.")).toBeVisible()
  await field(page, "Title").fill("Mug")
  await button(page, "Correct No title").click()
  await field(page, "Title").fill("Lamp")
  await field(page, "Your list").fill(`${notes}\n- Kite`)
  await button(page, "Add 4 wishes").click()
  await expect
    .poll(saved)
    .toMatchObject([
      { title: "Mug", price: "5.00" },
      { title: "Lamp", price: "30.00" },
      { title: "Camera", price: null, note: "₩159,000" },
      { title: "Kite" },
    ])
})

test("1,000 wishes are one request, and a lost reply doubles none", async ({
  server,
  visit,
}) => {
  const { page, saved } = await openPaste(server, visit)
  const lines = Array.from(
    { length: 1001 },
    (_, index) => `Wish ${index}\t${index}.99\thttps://s.example/${index}`
  )
  await field(page, "Your list").fill(lines.join("\n"))
  await button(page, "Add 1001 wishes").click()
  await expect(text(page, "at most 1000 wishes. Leave out 1.")).toBeVisible()
  expect(await previewed(page).count()).toBeLessThan(100)
  await page.getByRole("checkbox").first().click()

  const posts = []
  page.on(
    "request",
    (request) => request.method() === "POST" && posts.push(request)
  )
  await loseNextReply(page, "POST", "/items")
  await button(page, "Add 1000 wishes").click()
  await expect(text(page, "No answer came")).toBeVisible()
  await expect(field(page, "Your list")).not.toBeEditable()
  await backOnline(page)
  await button(page, "Add 1000 wishes").click()
  await expect(row(page, "Wish 1")).toBeVisible()
  expect([posts.length, (await saved()).length]).toEqual([2, 1000])
})

test("a keeper adds wishes, and copies them without a trace of the givers", async ({
  server,
  visit,
}) => {
  const [maria, ben] = await Promise.all(
    ["Maria", "Ben"].map((name) => signUp(server, name))
  )
  const list = await maria.post("/lists", {
    title: "Birthday",
    occasion: "birthday",
    forName: "Lily",
  })
  const { code } = await maria.post("/invites", {
    targetType: "list",
    targetId: list.id,
  })
  await ben.post(`/invites/${code}/join`, {})
  const page = await visit(maria, `/list/${list.id}`, CLIPBOARD)
  await button(page, "Add your first wish").click()
  await expect(heading(page, "New wish")).toBeVisible()
  await field(page, "Title").fill("Voucher, £20")
  await field(page, "Note").fill("For books\nor games")
  await button(page, "Save").click()
  await expect(row(page, "Voucher, £20")).toBeVisible()

  const [wish] = (await ben.get(`/lists/${list.id}`)).items
  expect(wish.isSuggestion).toBe(false)
  await ben.post(`/items/${wish.id}/claims`, {})
  await ben.post("/items", { listId: list.id, title: "Scarf" })
  await expect(row(page, "Scarf")).toBeVisible()
  await button(page, "List menu").click()
  await choose(page, "Copy as text")
  await expect(toast(page, "copied")).toBeVisible()
  const copied = await page.evaluate(() => navigator.clipboard.readText())
  expect(copied).toBe(
    "Birthday · 1 wish\n\n• Voucher, £20\n  Note: For books\n  > or games"
  )

  const other = await openPaste(server, visit)
  await field(other.page, "Your list").fill(copied)
  await button(other.page, "Add 1 wish").click()
  await expect
    .poll(other.saved)
    .toMatchObject([{ title: wish.title, note: wish.note, price: null }])
})

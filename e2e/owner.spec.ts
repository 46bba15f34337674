import sharp from "sharp"
import {
  HEIC,
  phonePhoto,
  picture,
} from "../backend/src/__tests__/support/photos"
import {
  button,
  choose,
  expect,
  family,
  field,
  heading,
  openRow,
  pickFile,
  row,
  rows,
  signUp,
  test,
  text,
  toast,
} from "./support/fixtures"

const BERLIN = { locale: "de-DE", timezoneId: "Europe/Berlin" }
const THREE = [{ title: "Mug" }, { title: "Book" }, { title: "Lamp" }]

async function newWish(server, visit, options) {
  const people = await family(server, [])
  const page = await visit(people.anna, `/list/${people.list.id}`, options)
  await button(page, "Add your first wish").click()
  const saved = async () =>
    (await people.anna.get(`/lists/${people.list.id}`)).items
  return { ...people, page, saved }
}

test("a list is made, keeps its date in every time zone, and is deleted", async ({
  server,
  visit,
}) => {
  const anna = await signUp(server, "Anna")
  const page = await visit(anna, "/", BERLIN)
  await button(page, "Create your first list").click()
  await field(page, "Title").fill("Christmas")
  await page.getByRole("radio", { name: "Holiday" }).click()
  await page.getByLabel("Event date").fill("2030-12-25")
  await button(page, "Save").click()
  await expect(text(page, /Holiday · 25\. Dez\. 2030/)).toBeVisible()

  const far = await visit(anna, new URL(page.url()).pathname, {
    locale: "en-US",
    timezoneId: "Pacific/Honolulu",
  })
  await button(far, "List menu").click()
  await choose(far, "Edit list")
  await field(far, "Title").fill("Yule")
  await button(far, "Save").click()
  await expect(text(far, "Dec 25, 2030")).toBeVisible()
  await expect(heading(page, "Yule")).toBeVisible()
  expect(await anna.get("/lists")).toMatchObject([{ eventDate: "2030-12-25" }])

  await button(far, "List menu").click()
  await choose(far, "Edit list")
  await field(far, "Title").fill("Unsaved")
  await button(far, "Delete list").click()
  await choose(far, "Delete list")
  await expect(heading(far, "No lists yet")).toBeVisible()
  await expect(heading(page, "Not available")).toBeVisible()
})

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
  await expect(text(page, "could not be reached")).toBeVisible()

  await button(page, "Back").click()
  await choose(page, "Cancel")
  await expect(page.getByRole("status")).toHaveCount(0)
  await button(page, "Save").click()
  await expect(row(page, "Mug")).toBeVisible()
  expect(await saved()).toMatchObject([
    { url: "https://www.shop.example/mug", price: "20.00" },
  ])
})

for (const [name, type, make, expected] of [
  ["phone.jpg", "image/jpeg", phonePhoto, { width: 960, height: 1280 }],
  [
    "glass.png",
    "image/png",
    () => picture(40, 30, "#ff000080").png().toBuffer(),
    { width: 40, hasAlpha: true },
  ],
  ["shop.webp", "image/webp", () => picture().webp().toBuffer(), { width: 64 }],
  ["apple.heic", "image/heic", () => HEIC, { width: 64, height: 96 }],
]) {
  test(`${name} becomes the wish's photo`, async ({ server, visit }) => {
    const { page, anna, saved } = await newWish(server, visit)
    await field(page, "Title").fill("Mug")
    await pickFile(page, "Add a photo", name, type, await make())
    await expect(button(page, "Replace")).toBeVisible()
    await button(page, "Save").click()
    await expect(row(page, "Mug").locator("img")).toHaveJSProperty(
      "naturalWidth",
      144
    )

    const metadata = await sharp(
      await anna.get((await saved())[0].imageUrl)
    ).metadata()
    expect(metadata).toMatchObject(expected)
    expect(metadata.exif).toBeUndefined()
  })
}

test("a text file named .jpg is refused at once, and a failed upload adds no second wish", async ({
  server,
  visit,
}) => {
  const { page, saved } = await newWish(server, visit)
  await field(page, "Title").fill("Mug")
  await pickFile(
    page,
    "Add a photo",
    "letter.jpg",
    "image/jpeg",
    Buffer.from("Dear Santa")
  )
  await expect(text(page, "not a photo")).toBeVisible()
  await expect(field(page, "Title")).toHaveValue("Mug")

  await pickFile(
    page,
    "Add a photo",
    "mug.png",
    "image/png",
    await picture().png().toBuffer()
  )
  await expect(button(page, "Replace")).toBeVisible()
  await page.route("**/image", (route) => route.fulfill({ status: 413 }), {
    times: 1,
  })
  await button(page, "Save").click()
  await expect(text(page, "too large")).toBeVisible()
  await button(page, "Save").click()
  await expect(row(page, "Mug").locator("img")).toBeVisible()
  expect(await saved()).toHaveLength(1)
})

test("wishes are reordered by menu and by dragging, and givers follow", async ({
  server,
  visit,
}) => {
  const { anna, ben, list } = await family(server, THREE)
  const [page, giver] = await Promise.all(
    [anna, ben].map((person) => visit(person, `/list/${list.id}`))
  )
  await button(page, "More for Lamp").click()
  await choose(page, "Move to top")
  await expect(rows(giver)).toHaveText([/Lamp/, /Mug/, /Book/])

  await button(page, "List menu").click()
  await choose(page, "Reorder wishes")
  const handle = row(page, "Lamp").getByTestId("drag-handle")
  await handle.hover()
  const { x, y } = await handle.boundingBox()
  const touch = await page.context().newCDPSession(page)
  const finger = (type, down) =>
    touch.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: down === undefined ? [] : [{ x: x + 20, y: y + 20 + down }],
    })
  await finger("touchStart", 0)
  for (let down = 0; down <= 150; down += 10) {
    await page.waitForTimeout(40)
    await finger("touchMove", down)
  }
  await finger("touchEnd")
  await expect(rows(giver)).toHaveText([/Mug/, /Book/, /Lamp/])
})

test("an invite is made for a chosen time, copied and handed to the share menu", async ({
  server,
  visit,
}) => {
  const { anna, list, code } = await family(server)
  await anna.delete(`/invites/${code}`)
  const page = await visit(anna, `/list/${list.id}`, {
    permissions: ["clipboard-read", "clipboard-write"],
    prepare: (fresh) =>
      fresh.addInitScript(
        () => (navigator.share = async (data) => (window.shared = data.text))
      ),
  })
  await button(page, "Share").click()
  await page.getByRole("radio", { name: "180 days" }).click()
  await button(page, "Create invite").click()
  await button(page, "Copy link").click()
  await expect(toast(page, "Link copied")).toBeVisible()
  await button(page, "Send").click()

  const [invite] = await anna.get(
    `/invites?targetType=list&targetId=${list.id}`
  )
  expect(Date.parse(invite.expiresAt) - Date.now()).toBeGreaterThan(
    179 * 86_400_000
  )
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    invite.url
  )

  const guest = await visit(await signUp(server, "Dora"))
  await button(guest, "I have an invite code").click()
  await field(guest, "Invite code").fill(
    await page.evaluate(() => window.shared)
  )
  await button(guest, "Continue").click()
  await button(guest, "Join").click()
  await expect(row(guest, "Mug")).toBeVisible()
  await expect(text(page, "Dora")).toBeVisible()
})

test("the owner's screens and questions are the same, claimed or not", async ({
  server,
  visit,
}) => {
  async function whatAnnaReads(giversAct) {
    const { anna, ben, list, item } = await family(server)
    if (giversAct) {
      await ben.post(`/items/${item.id}/claims`, { status: "purchased" })
      await ben.post(`/items/${item.id}/comments`, { body: "Got it" })
      await ben.post("/items", { listId: list.id, title: "Scarf" })
    }
    const page = await visit(anna)
    const read = []
    async function after(action, landmark) {
      await action
      await expect(landmark).toBeVisible()
      read.push(await page.locator("body").ariaSnapshot())
    }
    await after(null, text(page, "1 item"))
    await after(text(page, "1 item").click(), row(page, "Mug"))
    await after(openRow(page, "Mug"), heading(page, "Mug"))
    await after(
      button(page, "Delete").click(),
      heading(page, "Delete this wish?")
    )
    await after(choose(page, "Delete"), heading(page, "No wishes yet"))
    await button(page, "Share").click()
    await button(page, "Remove Ben").click()
    read.push(await page.getByRole("dialog").ariaSnapshot())
    await choose(page, "Remove")
    await expect(text(page, "Ben")).toHaveCount(0)
    return read
  }
  expect(await whatAnnaReads(true)).toEqual(await whatAnnaReads(false))
})

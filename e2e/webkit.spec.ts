import fs from "node:fs"
import sharp from "sharp"
import { test as base, expect, family } from "./support/fixtures"
import { openWebKit } from "./support/webkit"

// Every browser on an iPhone is WebKit.
const test = base.extend({
  async webkit({}, provide, testInfo) {
    const webkit = await openWebKit()
    await provide(webkit)
    try {
      expect.soft(await webkit.faults()).toEqual([])
      fs.writeFileSync(
        testInfo.outputPath("last-screen.png"),
        await webkit.screenshot()
      )
    } finally {
      await webkit.close()
    }
  },
})

async function signIn(webkit, server, email) {
  await webkit.type("E-mail", email)
  await webkit.press("Send me a code")
  await webkit.sees("Code")
  await webkit.type("Code", server.codeFor(email))
  await webkit.press("Sign in")
}

test("an invite leads through sign-in to a reservation, which others see live", async ({
  server,
  webkit,
}) => {
  const { clara, code, items, list } = await family(server, [
    { title: "Mug", price: "12.50", currency: "EUR" },
    { title: "Book" },
  ])
  await webkit.goto(`${server.url}/join/${code}`)
  await webkit.sees("Anna invited you")
  await signIn(webkit, server, "dora@example.org")
  await webkit.type("Name", "Dora")
  await webkit.press("Continue")
  await webkit.press("Join")
  await webkit.press("Reserve Mug")
  await webkit.sees("Reserved by Dora (you)")
  await clara.post(`/items/${items[1].id}/claims`)
  await webkit.sees("Reserved by Clara")

  await webkit.reload()
  await webkit.press("Group chat")
  await webkit.type("Message", "Hello")
  await webkit.press("Send")
  await webkit.sees("Dora (you)")
  await expect
    .poll(() => clara.get(`/lists/${list.id}/messages`))
    .toMatchObject([{ body: "Hello" }])
})

test("an owner makes a list with a date, and a wish with a photo", async ({
  server,
  webkit,
}, testInfo) => {
  const { anna } = await family(server)
  await webkit.goto(server.url)
  await signIn(webkit, server, anna.email)
  await webkit.press("New list")
  await webkit.type("Title", "Yule")
  // The same day and month, whichever comes first.
  await webkit.type("Event date", "12\t12\t2040")
  await webkit.press("Save")

  // Stored sideways, as a phone's camera does.
  const photo = testInfo.outputPath("photo.jpg")
  await sharp({
    create: { width: 4000, height: 3000, channels: 3, background: "#c00" },
  })
    .withMetadata({ orientation: 6 })
    .toFile(photo)
  await webkit.press("Add your first wish")
  await webkit.type("Title", "Scarf")
  await webkit.type("Price", "19,90 €")
  // WebDriver cannot answer the system's file dialog, so that stays shut.
  await webkit.run(() =>
    addEventListener(
      "click",
      (event) => event.target.type === "file" && event.preventDefault(),
      true
    )
  )
  await webkit.press("Add a photo")
  await webkit.chooseFile(photo)
  await webkit.sees("Replace")
  await webkit.press("Save")
  await webkit.sees("€19.90")
  await expect
    .poll(() =>
      webkit.run(() =>
        [...document.querySelectorAll("[data-testid=item] img")].some(
          (image) => image.naturalWidth > 0
        )
      )
    )
    .toBe(true)

  await webkit.doubleTap("More for Scarf")
  await webkit.press("Cancel")
  await webkit.press("Share")
  await webkit.press("Copy link")
  await webkit.sees("Link copied")

  const { id, eventDate } = (await anna.get("/lists")).find(
    ({ title }) => title === "Yule"
  )
  expect(eventDate).toBe("2040-12-12")
  const [{ imageUrl }] = (await anna.get(`/lists/${id}`)).items
  const stored = sharp(await anna.get(imageUrl))
  const { width, height } = await stored.metadata()
  expect(width / height).toBeCloseTo(3 / 4, 1)
  expect((await stored.stats()).dominant.r).toBeGreaterThan(150)
})

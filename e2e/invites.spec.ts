import jsQR from "jsqr"
import sharp from "sharp"
import {
  button,
  choose,
  doubleTap,
  expect,
  family,
  heading,
  row,
  signUp,
  signUpAll,
  slowCpu,
  startExchange,
  test,
  text,
} from "./support/fixtures"

const DAY_MS = 86_400_000
const invitesTo = (host, list) =>
  host.get(`/invites?targetType=list&targetId=${list.id}`)

test("the first tap on Send makes one invite and sends it", async ({
  server,
  visit,
}) => {
  const anna = await signUp(server, "Anna")
  const list = await anna.post("/lists", { title: "Mine", occasion: "other" })
  const page = await visit(anna, `/list/${list.id}`, {
    prepare: (fresh) =>
      fresh.addInitScript(
        () => (navigator.share = async ({ text }) => (window.sent = text))
      ),
  })
  await button(page, "Share").click()
  await slowCpu(page)
  await doubleTap(button(page, "Send invite"))
  await expect(page.getByTestId("invite")).toHaveCount(1)
  const invites = await invitesTo(anna, list)
  expect(invites).toHaveLength(1)
  expect(await page.evaluate(() => window.sent)).toContain(invites[0].url)
})

test("a wedding's QR code scans in dark mode, and lasts until a week after the day", async ({
  server,
  visit,
}) => {
  const anna = await signUp(server, "Anna")
  const eventDate = new Date(Date.now() + 300 * DAY_MS)
    .toISOString()
    .slice(0, 10)
  const list = await anna.post("/lists", {
    title: "Our wedding",
    occasion: "wedding",
    eventDate,
  })
  const page = await visit(anna, `/list/${list.id}`, {
    colorScheme: "dark",
    timezoneId: "UTC",
  })
  await button(page, "Share").click()
  await text(page, "Choose how long it is valid").click()
  await choose(page, "Until a week after the event")
  await expect(page.getByTestId("invite")).toHaveCount(1)
  await button(page, "QR code").click()

  const [invite] = await invitesTo(anna, list)
  expect(
    Math.floor((Date.parse(invite.expiresAt) - Date.parse(eventDate)) / DAY_MS)
  ).toBe(7)
  async function scan() {
    const { data, info } = await sharp(await page.screenshot())
      .ensureAlpha()
      .raw()
      .toBuffer({ resolveWithObject: true })
    return jsQR(data, info.width, info.height)?.data
  }
  await expect.poll(scan).toBe(invite.url)
})

test("a member's link leads to their list after the code has ended, and offline", async ({
  server,
  visit,
}) => {
  const { anna, ben, code, list } = await family(server)
  await anna.delete(`/invites/${code}`)
  const page = await visit(ben, `/join/${code}`)
  await expect(row(page, "Mug")).toBeVisible()

  await page.waitForFunction(() => navigator.serviceWorker.controller)
  await page.context().setOffline(true)
  await page.goto(`/join/${code}`)
  await expect(row(page, "Mug")).toBeVisible()
  await expect(text(page, /^Offline/)).toBeVisible()

  await page.context().setOffline(false)
  await anna.delete(`/lists/${list.id}/members/${ben.id}`)
  await page.goto(`/join/${code}`)
  await expect(heading(page, "Invite no longer valid")).toBeVisible()
})

test("an invite to a drawn exchange offers no Join, and can be revoked", async ({
  server,
  visit,
}) => {
  const [olga, dora, ...others] = await signUpAll(
    server,
    "Olga",
    "Dora",
    "Ben",
    "Clara"
  )
  const { id, path, code } = await startExchange(olga, others)
  await olga.post(`${path}/draw`)
  const doras = await visit(dora, `/join/${code}`)
  await expect(text(doras, "Names have already been drawn")).toBeVisible()
  await expect(button(doras, "Join")).toHaveCount(0)

  const page = await visit(olga, `/exchange/${id}`)
  await text(page, /^Invites$/).click()
  await page.getByRole("button", { name: /^Revoke/ }).click()
  await expect(button(page, "Copy link")).toHaveCount(0)
  await choose(page, "Revoke")
  await expect
    .poll(() => dora.outcome("GET", `/invites/${code}`))
    .toBe("410 invite_invalid")
})

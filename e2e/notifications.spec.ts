import { button, expect, family, heading, test } from "./support/fixtures"

test("a system notification names nothing, opens its subject, and goes at sign-out", async ({
  server,
  visit,
}) => {
  const { anna, ben, item } = await family(server)
  await ben.post(`/items/${item.id}/claims`)
  const page = await visit(ben, "/my/settings", {
    permissions: ["notifications"],
  })
  await page.waitForFunction(() => navigator.serviceWorker.controller)
  await expect.poll(() => server.hub.byScope.has(ben.id)).toBe(true)
  const [worker] = page.context().serviceWorkers()
  const shown = () =>
    worker.evaluate(async () =>
      (await self.registration.getNotifications()).map(
        ({ title, body }) => `${title}: ${body}`
      )
    )

  // Chromium can lose a notification if they are listed while it is being shown.
  await page.evaluate(() => {
    const { prototype } = ServiceWorkerRegistration
    const show = prototype.showNotification
    window.shows = 0
    prototype.showNotification = function (...args) {
      return show.apply(this, args).then(() => window.shows++)
    }
  })
  async function rename(title, count) {
    await anna.patch(`/items/${item.id}`, { title })
    await page.waitForFunction((shows) => window.shows === shows, count)
    expect(await shown()).toEqual([
      "Gift Wishlist: There is something new in your inbox.",
    ])
  }

  await rename("Cup", 1)
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications()
    // Only a real tap may keep the worker waiting, or move the focus.
    const tap = new NotificationEvent("notificationclick", { notification })
    tap.waitUntil = (work) => work.catch(() => {})
    self.dispatchEvent(tap)
  })
  await expect(heading(page, "Cup")).toBeVisible()
  await expect.poll(shown).toEqual([])

  await rename("Bowl", 2)
  await button(page, "Back").click()
  await button(page, "Sign out").click()
  await expect.poll(shown).toEqual([])
})

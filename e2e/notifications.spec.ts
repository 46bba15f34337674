import { button, expect, family, heading, test, text } from "./support/fixtures"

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

test("an entry says what happened and on whose list, and opens only what exists", async ({
  server,
  visit,
}) => {
  const { anna, ben, list, item } = await family(server)
  await ben.post(`/items/${item.id}/claims`)
  await anna.patch(`/items/${item.id}`, { note: "Size L", quantity: 2 })
  const page = await visit(ben, "/my/inbox")
  const change = page.getByRole("button", {
    name: /The quantity and note of “Mug” were changed/,
  })
  await expect(change).toContainText("For Anna · Birthday")
  await change.click()
  await expect(text(page, "Size L")).toBeVisible()
  await button(page, "Back").click()

  await anna.delete(`/lists/${list.id}/members/${ben.id}`)
  const loss = page.getByRole("button", {
    name: /reservations on a list have ended/,
  })
  await expect(loss).toContainText("For Anna · Birthday")
  await expect(change).toHaveCount(0)
  await loss.click()
  await expect(loss).toHaveCount(0)
  await expect(heading(page, "Inbox")).toBeVisible()
})

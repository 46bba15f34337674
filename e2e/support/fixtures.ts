import { setTimeout } from "node:timers/promises"
import { fileURLToPath } from "node:url"
import { test as base, expect } from "@playwright/test"
import { startOpenServer } from "../../backend/src/__tests__/support/open-server"

export * from "../../backend/src/__tests__/support/client"
export { expect }

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: "en-GB",
  timezoneId: "Europe/London",
}

export function startWebServer(env) {
  return startOpenServer({
    env,
    webDir: fileURLToPath(new URL("../../dist/web", import.meta.url)),
  })
}

export const test = base.extend({
  server: [
    // Playwright reads a fixture's needs from the pattern, so it has to be there.
    async ({}, provide) => {
      const server = await startWebServer()
      await provide(server)
      await server.close()
    },
    { scope: "worker" },
  ],

  /** Opens a path in a browser context of its own, signed in as `person` if there is one. */
  async visit({ browser, server }, provide) {
    const contexts = []
    const faults = []
    await provide(
      async (
        person,
        path = "/",
        { origin = server.url, prepare, ...options } = {}
      ) => {
        const session = person && [
          {
            name: "session",
            value: JSON.stringify({
              token: person.token,
              profileId: person.id,
            }),
          },
        ]
        const context = await browser.newContext({
          ...PHONE,
          baseURL: origin,
          storageState: {
            cookies: [],
            origins: session ? [{ origin, localStorage: session }] : [],
          },
          ...options,
        })
        contexts.push(context)
        const page = await context.newPage()
        page.on("pageerror", (error) => faults.push(error.message))
        page.on(
          "console",
          (line) =>
            /Content Security Policy|^\[fault\]/.test(line.text()) &&
            faults.push(line.text())
        )
        await prepare?.(page)
        await page.goto(path)
        return page
      }
    )
    for (const context of contexts) await context.close()
    expect(faults).toEqual([])
  },
})

export const button = (scope, name) =>
  scope.getByRole("button", { name, exact: true })
export const field = (page, name) =>
  page.getByRole("textbox", { name, exact: true })
export const text = (scope, words) =>
  scope.getByText(words).filter({ visible: true })
export const heading = (page, name) =>
  page.getByRole("heading", { name, exact: true })
export const tab = (page, name) => page.getByRole("tab", { name })
export const toast = (page, words) =>
  page.getByRole("alert").filter({ hasText: words })
export const rows = (page) => page.getByTestId("item").filter({ visible: true })
export const row = (page, title) =>
  rows(page).filter({ has: page.getByText(title, { exact: true }) })
export const stored = (page) =>
  page.evaluate(() => JSON.stringify(localStorage))
export const openRow = (page, title) =>
  row(page, title).getByRole("button").first().click()

/** Presses a button of the open bottom sheet. */
export function choose(page, name) {
  return button(page.getByRole("dialog"), name).click()
}

export async function signInByMail(page, server, email) {
  await field(page, "E-mail").fill(email)
  await button(page, "Send me a code").click()
  await expect(field(page, "Code")).toBeVisible()
  await field(page, "Code").fill(server.codeFor(email))
  await button(page, "Sign in").click()
}

export async function pickFile(page, buttonName, name, mimeType, buffer) {
  const chooser = page.waitForEvent("filechooser")
  await button(page, buttonName).click()
  await (await chooser).setFiles({ name, mimeType, buffer })
}

/** Makes the page as slow as an old phone. Chromium only. */
export async function slowCpu(page, rate = 6) {
  const session = await page.context().newCDPSession(page)
  await session.send("Emulation.setCPUThrottlingRate", { rate })
}

/** Taps one spot twice, as a finger does: whatever is there by then, and however busy the page is. */
export async function doubleTap(target, gapMs = 180) {
  await target.click({ trial: true })
  const { x, y, width, height } = await target.boundingBox()
  const tap = () => target.page().touchscreen.tap(x + width / 2, y + height / 2)
  await Promise.all([tap(), setTimeout(gapMs).then(tap)])
}

/** The next such request reaches the server, and its reply never comes back. `path` is a glob. */
export async function loseNextReply(page, method, path) {
  let isLost = false
  await page.route(`**${path}`, async (route) => {
    if (isLost || route.request().method() !== method) return route.fallback()
    isLost = true
    await route.fetch()
    await route.abort("connectionreset")
  })
}

/** A lost reply counts as being offline, until the app has heard from the server again. */
export async function backOnline(page) {
  await expect(text(page, /^Offline/)).toHaveCount(0, { timeout: 15_000 })
}

import fs from "node:fs"
import { startOpenServer } from "../backend/src/__tests__/support/open-server"
import {
  button,
  expect,
  family,
  field,
  heading,
  openRow,
  row,
  shareList,
  signUp,
  test,
  text,
} from "./support/fixtures"

/** Opens a path while every script file is held back, until `release` is called. */
async function visitSlowly(visit, person, path, options = {}) {
  let release
  const released = new Promise((resolve) => (release = resolve))
  const page = await visit(person, "about:blank", options)
  await page.route("**/*.js", (route) => released.then(() => route.fallback()))
  await page.goto(path, { waitUntil: "commit" })
  return { page, release }
}

const hasWorker = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller)

for (const colorScheme of ["light", "dark"]) {
  test(`an invite takes typing before any script, and the ${colorScheme} app takes over unnoticed`, async ({
    server,
    visit,
  }) => {
    const anna = await signUp(server, "<b>Anna</b> $&")
    const title = '"><img src=x> {{ownerName}}'
    const { code } = await shareList(anna, [], undefined, { title })
    const { page, release } = await visitSlowly(visit, null, `/join/${code}`, {
      colorScheme,
    })
    const looks = () =>
      page.evaluate(async () => {
        await document.fonts.load("16px Figtree_400Regular")
        await document.fonts.load("16px Figtree_600SemiBold")
        return [...document.querySelectorAll("h1, input, button > *")].map(
          (part) => {
            const { color, backgroundColor } = getComputedStyle(part)
            const box = part.getBoundingClientRect().toJSON()
            return { text: part.textContent, color, backgroundColor, box }
          }
        )
      })
    await expect(heading(page, `${anna.name} invited you`)).toBeVisible()
    await expect(text(page, title)).toBeVisible()
    await field(page, "E-mail").pressSequentially("dora@straße")
    const before = await looks()

    // At no moment may a key fall between the two fields.
    await page.evaluate(() =>
      new MutationObserver(() => {
        if (!document.querySelector("#first-page"))
          window.atTakeOver ??= `${document.activeElement.value}`
      }).observe(document.body, { childList: true })
    )
    release()
    await expect
      .poll(() => page.evaluate(() => window.atTakeOver))
      .toBe("dora@straße")
    await page.keyboard.type(".example")
    await expect(field(page, "E-mail")).toHaveValue("dora@straße.example")
    expect(await looks()).toEqual(before)
  })
}

test("a form that is sent before the script arrives goes out once it has", async ({
  server,
  visit,
}) => {
  const { email } = await signUp(server, "Anna")
  for (const send of [
    (page) => button(page, "Send me a code").tap(),
    (page) => page.keyboard.press("Enter"),
  ]) {
    const { page, release } = await visitSlowly(visit, null, "/")
    const before = server.mails.length
    await field(page, "E-mail").fill(email)
    await send(page)
    await expect(button(page, "Send me a code")).toHaveAttribute("aria-busy")
    release()
    await expect(field(page, "Code")).toBeVisible()
    expect(server.mails.slice(before).map(({ to }) => to)).toEqual([email])
  }
})

test("someone who is signed in sees no form, and a list on at most 330 kB of script", async ({
  server,
  visit,
}) => {
  const { ben, code } = await family(server)
  const { page, release } = await visitSlowly(visit, ben, `/join/${code}`)
  await expect(page.locator("#first-page input")).toBeAttached()
  await expect(field(page, "E-mail")).toBeHidden()

  await page.route("**/later-screens-*", (route) => route.abort())
  release()
  await button(page, "Reserve Mug").click()
  await expect(row(page, "Mug")).toContainText("Reserved by Ben")
  const bytes = await page.evaluate(() =>
    performance
      .getEntriesByType("resource")
      .filter(({ name }) => name.endsWith(".js"))
      .reduce((sum, { encodedBodySize }) => sum + encodedBodySize, 0)
  )
  expect(bytes).toBeGreaterThan(100_000)
  expect(bytes).toBeLessThanOrEqual(330_000)

  await openRow(page, "Mug")
  await expect(heading(page, "Something went wrong")).toBeVisible()
  await page.unroute("**/later-screens-*")
  await button(page, "Start again").click()
  await openRow(page, "Mug")
  await expect(field(page, "Comment")).toBeVisible()
})

test("the app is stored while its user is at the mailbox, and the invite's page is not", async ({
  server,
  visit,
}) => {
  const { ben, code } = await family(server)
  const page = await visit(null, `/join/${code}`)
  await field(page, "E-mail").fill(ben.email)
  await button(page, "Send me a code").click()
  await hasWorker(page)
  await page.reload()
  const stored = await page.evaluate(async () => {
    const found = {}
    for (const name of await caches.keys()) {
      const cache = await caches.open(name)
      for (const key of await cache.keys())
        found[key.url] = await (await cache.match(key)).text()
    }
    return found
  })
  expect(Object.keys(stored).join()).toMatch(/later-screens/)
  expect(Object.keys(stored).join()).not.toMatch(/join|invite/)
  expect(Object.values(stored).join()).not.toContain(code)
})

test("the browser finds the app fit for a home screen", async ({ visit }) => {
  const page = await visit(null)
  const devTools = await page.context().newCDPSession(page)
  const { errors, data } = await devTools.send("Page.getAppManifest")
  const { display, icons } = JSON.parse(data)
  expect([errors, display]).toEqual([[], "standalone"])
  for (const { src, sizes } of icons) {
    const size = await page.evaluate(async (url) => {
      const icon = await createImageBitmap(await (await fetch(url)).blob())
      return `${icon.width}x${icon.height}`
    }, src)
    expect(size).toBe(sizes)
  }
})

test("a tab catches up with a new release when its user comes back, but not over an open form", async ({
  visit,
}, { outputDir }) => {
  fs.cpSync(new URL("../dist/web", import.meta.url), outputDir, {
    recursive: true,
    filter: (file) => !/\.(br|gz)$/.test(file),
  })
  const server = await startOpenServer({ webDir: outputDir })
  const { ben, list } = await family(server)
  const page = await visit(ben, `/list/${list.id}`, { origin: server.url })
  const comeBack = () =>
    page.evaluate(() => document.dispatchEvent(new Event("visibilitychange")))
  await hasWorker(page)
  await button(page, "Suggest item").click()
  await field(page, "Title").fill("Scarf")

  for (const [file, old, next] of [
    ["index.html", "<title>", "<title>New "],
    ["sw.js", /(?<=url:"index.html",revision:")/, "new"],
  ]) {
    const path = `${outputDir}/${file}`
    fs.writeFileSync(path, fs.readFileSync(path, "utf8").replace(old, next))
  }
  await page.evaluate(() => {
    navigator.serviceWorker.oncontrollerchange = () => (window.isUpdated = true)
  })
  await comeBack()
  await page.waitForFunction(() => window.isUpdated)
  await comeBack()
  await button(page, "Save").click()
  await expect(row(page, "Scarf")).toBeVisible()
  await expect(page.locator("input")).toHaveCount(0)
  await expect(page).toHaveTitle("Gift Wishlist")

  await comeBack()
  await expect(page).toHaveTitle("New Gift Wishlist")
  await expect(row(page, "Scarf")).toBeVisible()
  await server.close()
})

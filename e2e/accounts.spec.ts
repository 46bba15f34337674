import { randomUUID } from "node:crypto"
import { freePort } from "../backend/src/__tests__/support/port"
import { picture } from "../backend/src/__tests__/support/photos"
import { startProvider } from "../backend/src/__tests__/support/provider"
import {
  button,
  choose,
  doubleTap,
  expect,
  family,
  field,
  heading,
  openRow,
  row,
  shareList,
  signInByMail,
  signUp,
  slowCpu,
  startWebServer,
  tab,
  test,
  text,
  toast,
} from "./support/fixtures"

const newAddress = () => `${randomUUID()}@example.org`

test("from an invite link a newcomer needs only e-mail, code, name, Join and Reserve", async ({
  server,
  visit,
}) => {
  const { code, list } = await family(server)
  const page = await visit(null, `/join/${code}`, {
    async prepare(fresh) {
      await fresh.addInitScript(() => {
        window.Notification = {
          permission: "default",
          requestPermission: async () => (window.wasAsked = true),
        }
      })
    },
  })
  const email = newAddress()
  await field(page, "E-mail").fill(`${email.toUpperCase()} `)
  await button(page, "Send me a code").click()
  await expect(field(page, "Code")).toBeVisible()

  // As when a phone drops the tab while its owner reads their mail.
  await page.reload()
  await field(page, "Code").fill(server.codeFor(email).replace(/^.../, "$& "))
  await button(page, "Sign in").click()
  await field(page, "Name").fill("Dora")
  await button(page, "Continue").click()
  await expect(text(page, "Anna shared this wish list")).toBeVisible()
  expect(await page.evaluate(() => window.wasAsked)).toBeUndefined()

  await button(page, "Join").click()
  await button(page, "Reserve Mug").click()
  await expect(row(page, "Mug")).toContainText("Reserved by Dora")
  await expect(page).toHaveURL(`/list/${list.id}`)
  expect(await page.evaluate(() => window.wasAsked)).toBe(true)
})

test("an owner who opens her own invite lands in the owner's view", async ({
  server,
  visit,
}) => {
  const { anna, code } = await family(server)
  await expect(
    text(await visit(anna, `/join/${code}`), "Reservations are hidden from you")
  ).toBeVisible()
})

test("a wrong code is told, and the right one still works", async ({
  server,
  visit,
}) => {
  const { email } = await signUp(server, "Anna")
  const page = await visit(null)
  await field(page, "E-mail").fill(email)
  await expect(page.getByRole("button")).toHaveText(["Send me a code"])
  await field(page, "E-mail").press("Enter")
  await field(page, "Code").fill(
    server.codeFor(email) === "000000" ? "111111" : "000000"
  )
  await button(page, "Sign in").click()
  await expect(text(page, "wrong or has expired")).toBeVisible()
  await field(page, "Code").fill(server.codeFor(email))
  await button(page, "Sign in").click()
  await expect(heading(page, "No lists yet")).toBeVisible()
})

test("a slow server shows a spinner, and after 15 s a retry", async ({
  visit,
}) => {
  const page = await visit(null)
  await page.route("**/auth/email/request", () => {}, { times: 1 })
  await field(page, "E-mail").fill(newAddress())
  await button(page, "Send me a code").click()
  await expect(page.getByRole("progressbar")).toBeVisible()
  await expect(text(page, "took too long")).toBeVisible({ timeout: 20_000 })
  await button(page, "Try again").click()
  await expect(field(page, "Code")).toBeVisible()
})

test("a session that ends elsewhere says so, also in mid-edit, and wipes the cache", async ({
  server,
  visit,
}) => {
  const { ben, list } = await family(server)
  const page = await visit(ben, `/list/${list.id}`)
  await button(page, "Suggest item").click()
  await field(page, "Title").fill("Scarf")
  await ben.delete("/auth/session")
  await expect(field(page, "E-mail")).toBeVisible()
  await expect(text(page, "your session ended")).toBeVisible()
  await expect.poll(() => page.evaluate(() => localStorage.length)).toBe(0)
})

test("on a shared tablet, the owner finds nothing of the giver's", async ({
  server,
  visit,
}) => {
  const { anna, ben, list, item } = await family(server)
  const scarf = await ben.post("/items", { listId: list.id, title: "Scarf" })
  await ben.put(`/items/${scarf.id}/image`, await picture().png().toBuffer())
  const page = await visit(ben)
  const otherTab = await page.context().newPage()
  await otherTab.goto(`/list/${list.id}`)
  await expect(row(otherTab, "Scarf")).toBeVisible()

  await text(page, "2 items").click()
  await button(page, "Reserve Mug").click()
  for (const title of ["Mug", "Scarf"]) {
    await openRow(page, title)
    await field(page, "Comment").fill("An unsent draft")
    await button(page, "Back").click()
  }
  await button(page, "Back").click()
  await tab(page, "Settings").click()
  await button(page, "Sign out").click()
  await expect(text(otherTab, "signed out in another tab")).toBeVisible()
  await expect(page.getByRole("alert")).toHaveCount(0)
  await expect.poll(() => ben.outcome("GET", "/me")).toBe("401 signed_out")
  expect(server.hub.socketsOf(ben.id)).toEqual([])

  await signInByMail(page, server, anna.email)
  await text(page, "1 item").click()
  await expect(row(page, "Mug")).toBeVisible()
  // Longer than a pending save of the cache could take.
  await page.waitForTimeout(1500)

  const spoilers = new RegExp(
    `Scarf|Reserved by|unsent|${scarf.id}|${ben.token}|${ben.email}`
  )
  expect(
    await page.evaluate(() => JSON.stringify([localStorage, sessionStorage]))
  ).not.toMatch(spoilers)
  const { entries } = await (
    await page.context().newCDPSession(page)
  ).send("Page.getNavigationHistory")
  expect(JSON.stringify(entries)).not.toMatch(
    new RegExp(`Scarf|Mug|${scarf.id}|${item.id}`)
  )
  while ((await page.goBack(), page.url()).startsWith("http")) {
    await expect(page.getByRole("heading", { level: 1 })).toBeVisible()
    expect(await page.content()).not.toMatch(spoilers)
  }
})

test("settings rename, switch notifications and delete the account", async ({
  server,
  visit,
}) => {
  const { ben, clara, list, item } = await family(server)
  await ben.post(`/items/${item.id}/claims`)
  const [page, witness] = await Promise.all([
    visit(ben, "/my/settings"),
    visit(clara, `/list/${list.id}`),
  ])
  await expect(text(page, ben.email)).toBeVisible()
  await text(page, "Display name").click()
  await field(page, "Name").fill("Benny")
  await button(page, "Save").click()
  await expect(row(witness, "Mug")).toContainText("Reserved by Benny")

  await page.getByRole("switch", { name: "Comments and chat" }).click()
  await expect(
    page.getByRole("switch", { name: "Comments and chat" })
  ).not.toBeChecked()
  expect((await ben.get("/me")).notifications).toMatchObject({
    gifts: true,
    conversations: false,
    exchanges: true,
  })

  await button(page, "Delete account").click()
  await choose(page, "Delete account")
  await expect(field(page, "E-mail")).toBeVisible()
  await expect(row(witness, "Mug")).toContainText("Free")
})

test("signing out offline ends the token once the server can be reached, also after a restart", async ({
  server,
  visit,
}) => {
  for (const isRestarted of [false, true]) {
    const ben = await signUp(server, "Ben")
    const page = await visit(ben, "/my/settings")
    await expect(text(page, ben.email)).toBeVisible()
    await page.route("**/auth/session", (route) => route.abort())
    const tried = page.waitForEvent("requestfailed")
    await button(page, "Sign out").click()
    await tried
    await expect(field(page, "E-mail")).toBeVisible()
    expect(await ben.outcome("GET", "/me")).toBe("200")

    const next = isRestarted ? await page.context().newPage() : page
    if (isRestarted) await page.close().then(() => next.goto("/"))
    else await page.unrouteAll()
    await expect
      .poll(() => ben.outcome("GET", "/me"), { timeout: 30_000 })
      .toBe("401 signed_out")
    await expect.poll(() => next.evaluate(() => localStorage.length)).toBe(0)
  }
})

test("the name step leads back to another address, and the invite waits", async ({
  server,
  visit,
}) => {
  const { ben, code } = await family(server)
  const page = await visit(null, `/join/${code}`)
  const mistaken = newAddress()
  await signInByMail(page, server, mistaken)
  await expect(field(page, "Name")).toBeVisible()
  await expect(text(page, mistaken)).toBeVisible()
  await button(page, "Use another address").click()
  await expect(heading(page, "Anna invited you")).toBeVisible()
  await signInByMail(page, server, ben.email)
  await expect(row(page, "Mug")).toBeVisible()
})

test("a double tap on a slow phone sends one mail", async ({
  server,
  visit,
}) => {
  const page = await visit(null)
  const email = newAddress()
  const sent = () => server.mails.filter(({ to }) => to === email).length
  await field(page, "E-mail").fill(email)
  await slowCpu(page)
  await doubleTap(button(page, "Send me a code"))
  await expect(field(page, "Code")).toBeVisible()
  expect(sent()).toBe(1)
  await doubleTap(button(page, "Send a new code"))
  await expect(toast(page, "on its way")).toBeVisible()
  expect(sent()).toBe(2)
})

test("a browser with no storage and no service worker, as in some chat apps, gets as far as reserving", async ({
  server,
  visit,
}) => {
  const { code } = await family(server)
  const page = await visit(null, `/join/${code}?fbclid=IwAR0abc#_=_`, {
    prepare: (fresh) =>
      fresh.addInitScript(() => {
        // As Android's WebView reports it when the host app leaves DOM storage off.
        Object.defineProperty(window, "localStorage", { value: null })
        delete Navigator.prototype.serviceWorker
        delete window.Notification
      }),
  })
  await signInByMail(page, server, newAddress())
  await field(page, "Name").fill("Dora")
  await button(page, "Continue").click()
  await button(page, "Join").click()
  await button(page, "Reserve Mug").click()
  await expect(row(page, "Mug")).toContainText("Reserved by Dora")
})

test("a giver whose browser has forgotten them gets back by the old link, after it has ended", async ({
  server,
  visit,
}) => {
  const { anna, ben, code } = await family(server)
  await anna.delete(`/invites/${code}`)
  const page = await visit(null, `/join/${code}`)
  await expect(text(page, "If you have joined before")).toBeVisible()
  await signInByMail(page, server, ben.email)
  await expect(row(page, "Mug")).toBeVisible()
})

for (const responseMode of ["query", "form_post"]) {
  test(`social login by ${responseMode} needs no second window, a verified address and here an invite`, async ({
    visit,
  }) => {
    const PORT = `${await freePort()}`
    const provider = await startProvider(`http://127.0.0.1:${PORT}`)
    const server = await startWebServer({
      PORT,
      SIGN_UP: "invite",
      OIDC_PROVIDERS: JSON.stringify([{ ...provider.settings, responseMode }]),
    })
    const anna = await signUp(server, "Anna")
    const { code, list } = await shareList(anna, [])

    async function continueAs(account, path = "/") {
      const page = await visit(null, path, {
        origin: server.url,
        // As Safari answers once a tap is a moment old.
        prepare: (fresh) => fresh.addInitScript("window.open = () => null"),
      })
      await button(page, "Continue with Example ID").click()
      await field(page, "Account").fill(account)
      await button(page, "Allow").click()
      return page
    }
    for (const [account, path, awaited] of [
      ["unverified@example.org", "/", "no confirmed e-mail address"],
      ["new@example.org", "/", "need an invite"],
      ["new@example.org", `/join/${code}`, "What’s your name?"],
      [anna.email, `/list/${list.id}`, "Reservations are hidden from you"],
    ]) {
      const page = await continueAs(account, path)
      await expect(text(page, awaited)).toBeVisible()
      expect(page.url()).not.toContain("code=")
    }
    await server.close()
    provider.close()
  })
}

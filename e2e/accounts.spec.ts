import { randomUUID } from "node:crypto"
import { freePort } from "../backend/src/__tests__/support/cluster"
import { picture } from "../backend/src/__tests__/support/photos"
import { startProvider } from "../backend/src/__tests__/support/provider"
import {
  button,
  choose,
  expect,
  family,
  field,
  heading,
  openRow,
  row,
  signInByMail,
  signUp,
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
  const weights = { js: 0, ttf: 0 }
  const page = await visit(null, `/join/${code}`, {
    async prepare(fresh) {
      fresh.on("response", (reply) => {
        const kind = reply.url().split(".").at(-1)
        if (kind in weights)
          weights[kind] += Number(reply.headers()["content-length"])
      })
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
  const firstVisit = { ...weights }

  // As when a phone drops the tab while its owner reads their mail.
  await page.reload()
  await field(page, "Code").fill(server.codeFor(email).replace(/^.../, "$& "))
  await button(page, "Sign in").click()
  await field(page, "Name").fill("Dora")
  await button(page, "Continue").click()
  await expect(text(page, "Anna shared this wish list")).toBeVisible()
  expect(
    await page.evaluate(() => [window.wasAsked, document.scripts.length])
  ).toEqual([undefined, 1])

  await button(page, "Join").click()
  await button(page, "Reserve Mug").click()
  await expect(row(page, "Mug")).toContainText("Reserved by Dora")
  await expect(page).toHaveURL(`/list/${list.id}`)
  expect(await page.evaluate(() => window.wasAsked)).toBe(true)
  expect(firstVisit.js).toBeLessThan(400_000)
  expect(firstVisit.ttf).toBeLessThan(100_000)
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

test("a session that ends elsewhere returns to Sign-in and wipes the cache", async ({
  server,
  visit,
}) => {
  const { ben, list } = await family(server)
  const page = await visit(ben, `/list/${list.id}`)
  await expect(row(page, "Mug")).toBeVisible()
  await ben.delete("/auth/session")
  await expect(field(page, "E-mail")).toBeVisible()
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
  await expect(field(otherTab, "E-mail")).toBeVisible()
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
  expect((await ben.get("/me")).notifications).toEqual({
    gifts: true,
    conversations: false,
    exchanges: true,
  })

  await button(page, "Delete account").click()
  await choose(page, "Delete account")
  await expect(field(page, "E-mail")).toBeVisible()
  await expect(row(witness, "Mug")).toContainText("Free")
})

for (const responseMode of ["query", "form_post"]) {
  test(`social login by ${responseMode} takes a verified address, and no other`, async ({
    visit,
  }) => {
    const PORT = `${await freePort()}`
    const provider = await startProvider(`http://127.0.0.1:${PORT}`)
    const server = await startWebServer({
      PORT,
      OIDC_PROVIDERS: JSON.stringify([{ ...provider.settings, responseMode }]),
    })
    const { anna } = await family(server)

    async function continueAs(account) {
      const page = await visit(null, "/", { origin: server.url })
      const opened = page.waitForEvent("popup")
      await button(page, "Continue with Example ID").click()
      const popup = await opened
      await field(popup, "Account").fill(account)
      await button(popup, "Allow").click()
      return page
    }
    await expect(
      toast(
        await continueAs("unverified@example.org"),
        "no confirmed e-mail address"
      )
    ).toBeVisible()
    await expect(
      field(await continueAs("new@example.org"), "Name")
    ).toBeVisible()
    await expect(text(await continueAs(anna.email), "1 item")).toBeVisible()
    await server.close()
    provider.close()
  })
}

import { randomUUID } from "node:crypto"
import {
  button,
  expect,
  family,
  field,
  heading,
  row,
  shareList,
  signInByMail,
  signUp,
  startWebServer,
  tab,
  test,
  text,
} from "./support/fixtures"

const newAddress = () => `${randomUUID()}+gifts@example.org`

const linkFor = (server, email) =>
  /^http\S+/m.exec(server.mails.findLast(({ to }) => to === email).text)[0]

async function askForMail(page, server, email) {
  await field(page, "E-mail").fill(email)
  await button(page, "Send me a code").click()
  await expect(field(page, "Code")).toBeVisible()
  return linkFor(server, email)
}

test("the link takes a newcomer and their invite from a chat app's browser to another, past a mail scanner", async ({
  visit,
}) => {
  const server = await startWebServer({ SIGN_UP: "invite" })
  const origin = server.url
  const { code } = await shareList(await signUp(server, "Anna"), [])
  const email = newAddress()
  const inChatApp = await visit(null, `/join/${code}`, { origin })
  const link = await askForMail(inChatApp, server, email)

  const scanner = await visit(null, link, { origin })
  await expect(heading(scanner, `Sign in as ${email}?`)).toBeVisible()

  const page = await visit(null, link, { origin })
  await button(page, "Sign in").click()
  await field(page, "Name").fill("Dora")
  await expect(page).toHaveURL("/")
  await button(page, "Continue").click()
  await button(page, "Join").click()
  await expect(row(page, "Mug")).toBeVisible()

  await button(scanner, "Sign in").click()
  await expect(text(scanner, "has been used or has expired")).toBeVisible()
  await button(scanner, "Send a new e-mail").click()
  await expect(field(scanner, "Code")).toBeVisible()
  expect(linkFor(server, email)).not.toBe(link)

  // By code too, it is the invite that lets a newcomer in.
  const invited = await visit(null, `/join/${code}`, { origin })
  await signInByMail(invited, server, newAddress())
  await expect(field(invited, "Name")).toBeVisible()
  await server.close()
})

test("opened in another tab, the link signs in both, at the list that was asked for", async ({
  server,
  visit,
}) => {
  const { ben, list } = await family(server)
  const page = await visit(null, `/list/${list.id}`)
  const link = await askForMail(page, server, ben.email)
  const otherTab = await page.context().newPage()
  await otherTab.goto(link)
  await button(otherTab, "Sign in").click()
  await expect(row(otherTab, "Mug")).toBeVisible()
  await expect(row(page, "Mug")).toBeVisible()
})

test("a link pasted into the code field signs in there", async ({
  server,
  visit,
}) => {
  const { email } = await signUp(server, "Anna")
  const page = await visit(null)
  await field(page, "Code").fill(await askForMail(page, server, email))
  await expect(heading(page, `Sign in as ${email}?`)).toBeVisible()
  await button(page, "Sign in").click()
  await expect(heading(page, "No lists yet")).toBeVisible()
})

test("someone else's link replaces a session only when asked to, and ends it", async ({
  server,
  visit,
}) => {
  const { anna, ben } = await family(server)
  const link = await askForMail(await visit(null), server, anna.email)
  const page = await visit(ben, link)
  await expect(text(page, "will be signed out")).toBeVisible()
  await button(page, "Not now").click()
  await tab(page, "Settings").click()
  await expect(text(page, ben.email)).toBeVisible()

  await page.goto(link)
  await button(page, "Sign in").click()
  await tab(page, "Settings").click()
  await expect(text(page, anna.email)).toBeVisible()
  await expect.poll(() => ben.outcome("GET", "/me")).toBe("401 signed_out")
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    `cache.${ben.id}`
  )
})

import { pino } from "pino"
import { expect, onTestFinished, test } from "vitest"
import { clientFor, signIn } from "../../__tests__/support/client"
import { linkIn, startMailServer } from "../../__tests__/support/mail"
import { startTestServer } from "../../__tests__/support/server"

async function withMailServer(options, env = {}) {
  const smtp = await startMailServer(options)
  const logged = []
  const server = await startTestServer({
    env: { ...smtp.env, ...env },
    log: pino({}, { write: (line) => logged.push(line) }),
  })
  onTestFinished(() => server.close().then(smtp.close))
  return { smtp, server, logged, visitor: clientFor(server.url) }
}

test("a failure to send is told and costs no try, and the log holds no secret", async () => {
  let isRefusing = true
  const { smtp, visitor, logged } = await withMailServer(
    {
      onRcptTo: ({ address }, _session, done) =>
        done(isRefusing ? new Error(`${address} is busy`) : undefined),
    },
    { RATE_LIMIT_SCALE: "0.02" }
  )
  const email = "anna@example.org"
  expect(await visitor.outcome("POST", "/auth/email/request", { email })).toBe(
    "503 mail_failed"
  )
  isRefusing = false
  await visitor.post("/auth/email/request", { email })
  expect(smtp.mails).toMatchObject([{ to: email, from: "gifts@example.org" }])
  expect(smtp.codeFor(email)).toHaveLength(6)

  const link = linkIn(smtp.mails[0])
  await visitor.post("/auth/email/link", link)
  expect(logged.join()).toContain("mail could not be sent")
  expect(logged.join()).not.toMatch(new RegExp(`${link.secret}|anna`))
})

test("an address in any script is mailed as it is, and has one account", async () => {
  const { smtp, server, visitor } = await withMailServer()
  const accounts = new Set()
  for (const [address, ...spellings] of [
    [
      "anna@müller.example",
      "Anna@MÜLLER.example",
      "anna@xn--mller-kva.example",
    ],
    ["anna@straße.example", "anna@STRAẞE.example"],
    ["anna@strasse.example"],
    ["josé@example.org", "Jose\u0301@example.org"],
    ["anna@example.org", "ａｎｎａ＠ｅｘａｍｐｌｅ．ｏｒｇ"],
    ["李@例子.example", "李@例子。example"],
  ]) {
    await visitor.post("/auth/email/request", { email: address })
    const { profile } = await visitor.post(
      "/auth/email/link",
      linkIn(smtp.mails.at(-1))
    )
    expect(profile.email).toBe(address)
    accounts.add(profile.id)
    for (const email of spellings) {
      const person = await signIn(
        { url: server.url, codeFor: () => smtp.codeFor(address) },
        email
      )
      expect(person.id).toBe(profile.id)
    }
    const isUtf8 = /^(josé|李)/.test(address)
    expect(smtp.mails.splice(0)).toMatchObject(
      [address, ...spellings].map(() => ({ to: address, isUtf8 }))
    )
  }
  expect(accounts.size).toBe(6)
})

test("a mail server without SMTPUTF8 takes any domain, and another script before the @ is refused in words", async () => {
  const { smtp, visitor } = await withMailServer({ hideSMTPUTF8: true })
  const ask = (email) => visitor.send("POST", "/auth/email/request", { email })
  expect((await ask("josé@example.org")).body).toMatchObject({
    code: "address_unsupported",
    fields: { email: expect.stringContaining("mail server cannot") },
  })
  await ask("anna@straße.example")
  expect(smtp.mails).toMatchObject([
    { headers: { to: "anna@xn--strae-oqa.example" } },
  ])
})

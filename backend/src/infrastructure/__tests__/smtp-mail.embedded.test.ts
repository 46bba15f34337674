import { expect, onTestFinished, test } from "vitest"
import { startMailServer } from "../../__tests__/support/mail"
import { smtpMailer } from "../smtp-mail"

const CODE = { to: "anna@example.org", subject: "Hello", text: "Hello" }
const NOTICE = { ...CODE, unsubscribeUrl: "https://gifts.example.org/stop" }

async function withPassword(options, query) {
  const logins = []
  const smtp = await startMailServer({
    allowInsecureAuth: true,
    onAuth({ username, password }, { secure }, done) {
      logins.push({ password, secure })
      done(null, { user: username })
    },
    ...options,
  })
  const mailer = smtpMailer({
    url: `smtp://user:p%40ss@${smtp.address}${query}`,
    from: smtp.env.MAIL_FROM,
  })
  onTestFinished(() => (mailer.close(), smtp.close()))
  return { logins, mailer }
}

test.each(["", "?requireTLS=false", "?ignoreTLS=true"])(
  "a password is not sent where STARTTLS is not offered, even on loopback with %j",
  async (query) => {
    const { logins, mailer } = await withPassword({}, query)
    for (const mail of [CODE, NOTICE])
      await expect(mailer.send(mail)).rejects.toMatchObject({ code: "ETLS" })
    expect(logins).toEqual([])
  }
)

test("a password is sent over TLS, and only to a trusted certificate", async () => {
  const withTls = { disabledCommands: [] }
  const wary = await withPassword(withTls, "")
  await expect(wary.mailer.send(CODE)).rejects.toThrow(/certificate/)
  expect(wary.logins).toEqual([])

  const trusting = await withPassword(withTls, "?tls.rejectUnauthorized=false")
  await trusting.mailer.send(CODE)
  expect(trusting.logins).toEqual([{ password: "p@ss", secure: true }])
})

test("a notice that waits when the server stops fails instead of holding it up", async () => {
  const { mailer } = await withPassword({}, "")
  const waiting = Array.from({ length: 5 }, () => mailer.send(NOTICE))
  mailer.close()
  const results = await Promise.allSettled([...waiting, mailer.send(NOTICE)])
  expect(results.map(({ status }) => status)).not.toContain("fulfilled")
})

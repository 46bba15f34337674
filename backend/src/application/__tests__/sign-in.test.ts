import { once } from "node:events"
import { simpleParser } from "mailparser"
import { SMTPServer } from "smtp-server"
import { describe, expect, onTestFinished, test } from "vitest"
import { clientFor, signIn } from "../../__tests__/support/client"
import { startTestServer, useServer } from "../../__tests__/support/server"

describe("a code", () => {
  const server = useServer()
  async function request(email) {
    await clientFor(server.url).post("/auth/email/request", { email })
    return server.codeFor(email)
  }
  const verify = (email, code) =>
    clientFor(server.url).outcome("POST", "/auth/email/verify", { email, code })
  const otherThan = (code) => (code === "000000" ? "111111" : "000000")

  test("ignores the address's case and spaces, and its own", async () => {
    const first = await signIn(server, "anna@example.org")
    expect((await signIn(server, " Anna@Example.ORG ")).id).toBe(first.id)
    const code = await request("anna@example.org")
    expect(
      await verify(
        "ANNA@example.org",
        ` ${code.slice(0, 3)} ${code.slice(3)}\n`
      )
    ).toBe("200")
  })

  test("works once, for its own address, and a newer one does not void it", async () => {
    const code = await request("once@example.org")
    await request("once@example.org")
    expect(await verify("other@example.org", code)).toBe("401 wrong_code")
    const twice = await Promise.all([
      verify("once@example.org", code),
      verify("once@example.org", code),
    ])
    expect(twice.sort()).toEqual(["200", "401 wrong_code"])
  })

  test.each([
    [4, "200"],
    [5, "401 wrong_code"],
  ])("after %i wrong guesses gets %s", async (guesses, outcome) => {
    const email = `guess${guesses}@example.org`
    const code = await request(email)
    await Promise.all(
      Array.from({ length: guesses }, () => verify(email, otherThan(code)))
    )
    expect(await verify(email, code)).toBe(outcome)
  })

  test("is stored as a hash and expires after 10 minutes", async () => {
    const code = await request("slow@example.org")
    const rows = await server.sql(
      "update sign_in_codes set expires_at = expires_at - interval '10 minutes' returning *"
    )
    expect(JSON.stringify(rows)).not.toMatch(new RegExp(`\\b${code}\\b|slow@`))
    expect(await verify("slow@example.org", code)).toBe("401 wrong_code")
  })

  test("is asked for alike by known and unknown addresses", async () => {
    await signIn(server, "known@example.org")
    for (const email of ["known@example.org", "unknown@example.org"]) {
      const { status, body } = await clientFor(server.url).send(
        "POST",
        "/auth/email/request",
        { email }
      )
      expect([status, body]).toEqual([204, undefined])
    }
  })

  test.each([
    "anna",
    "a@example.org\r\nBcc: b@example.org",
    "a@example.org, b@example.org",
  ])("is not sent to %j", async (email) => {
    expect(
      await clientFor(server.url).outcome("POST", "/auth/email/request", {
        email,
      })
    ).toBe("400 invalid_input")
  })
})

describe("limits", () => {
  async function limited(env) {
    const server = await startTestServer({ env })
    onTestFinished(server.close)
    const ask = async (email, from) =>
      (
        await clientFor(server.url).send(
          "POST",
          "/auth/email/request",
          { email },
          from && { "x-forwarded-for": from }
        )
      ).status
    return { server, ask }
  }

  test("let 120 guests on one network in, and stop a flood to one address", async () => {
    const { server, ask } = await limited({ RATE_LIMIT_SCALE: "1" })
    const guests = await Promise.all(
      Array.from({ length: 120 }, (_, n) =>
        signIn(server, `guest${n}@example.org`)
      )
    )
    expect(new Set(guests.map(({ id }) => id)).size).toBe(120)
    const flood = await Promise.all(
      Array.from({ length: 9 }, () => ask("target@example.org"))
    )
    expect(flood.sort()).toEqual([204, 204, 204, 204, 204, 429, 429, 429, 429])
  })

  test.each([
    ["loopback", 204],
    [undefined, 429],
  ])(
    "with TRUST_PROXY=%s answer a second forwarded client with %i",
    async (TRUST_PROXY, status) => {
      const { ask } = await limited({ RATE_LIMIT_SCALE: "0.01", TRUST_PROXY })
      for (let n = 0; n < 5; n++)
        expect(await ask(`first${n}@example.org`, "192.0.2.1")).toBe(204)
      expect(await ask("first@example.org", "198.51.100.9, 192.0.2.1")).toBe(
        429
      )
      expect(await ask("second@example.org", "192.0.2.2")).toBe(status)
    }
  )
})

test("mail goes over SMTP, and a failure is told and costs no try", async () => {
  const received = []
  let isRefusing = true
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ["STARTTLS"],
    disableReverseLookup: true,
    onRcptTo: (_to, _session, done) =>
      done(isRefusing ? new Error("Mailbox busy") : undefined),
    onData: (stream, _session, done) =>
      simpleParser(stream).then((mail) => done(void received.push(mail))),
  })
  await once(smtp.listen(0, "127.0.0.1"), "listening")
  const server = await startTestServer({
    env: {
      SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: "Gifts <gifts@example.org>",
      RATE_LIMIT_SCALE: "0.2",
      LOG_LEVEL: "silent",
    },
  })
  onTestFinished(() => server.close().then(() => smtp.close()))
  const visitor = clientFor(server.url)
  const email = "anna@example.org"

  expect(await visitor.outcome("POST", "/auth/email/request", { email })).toBe(
    "503 mail_failed"
  )
  isRefusing = false
  await visitor.post("/auth/email/request", { email })
  expect([received[0].to.text, received[0].from.value[0].address]).toEqual([
    email,
    "gifts@example.org",
  ])
  const [code] = /\d{6}/.exec(received[0].text)
  expect(
    await visitor.outcome("POST", "/auth/email/verify", { email, code })
  ).toBe("200")
})

import { describe, expect, onTestFinished, test } from "vitest"
import { clientFor, signIn } from "../../__tests__/support/client"
import { linkIn } from "../../__tests__/support/mail"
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

describe("a link", () => {
  const server = useServer()
  async function request(email, invite) {
    await clientFor(server.url).post("/auth/email/request", { email, invite })
    return linkIn(server.mails.at(-1))
  }
  const redeem = (link) =>
    clientFor(server.url).outcome("POST", "/auth/email/link", link)

  test("carries the invite, sends no secret when it is opened, and works once", async () => {
    const link = await request("anna+gifts@example.org", "abcd-efgh")
    expect(link).toMatchObject({
      email: "anna+gifts@example.org",
      invite: "ABCDEFGH",
    })
    expect(server.mails.at(-1).text).toContain(`\n${server.url}/sign-in#`)
    expect(await redeem({ ...link, email: "ben@example.org" })).toBe(
      "401 link_invalid"
    )
    const twice = await Promise.all([redeem(link), redeem(link)])
    expect(twice.sort()).toEqual(["200", "401 link_invalid"])
  })

  test("takes none of a stranger's words into the mail", async () => {
    await request("anna@example.org", "Call https://evil.example")
    expect(server.mails.at(-1).text).not.toContain("evil")
  })

  test("ends with its code", async () => {
    await signIn(server, "anna@example.org")
    expect(await redeem(linkIn(server.mails.at(-1)))).toBe("401 link_invalid")
  })

  test("is stored as a hash and expires after 10 minutes", async () => {
    const link = await request("slow@example.org")
    const rows = await server.sql(
      "update sign_in_codes set expires_at = expires_at - interval '10 minutes' returning *"
    )
    expect(JSON.stringify(rows)).not.toContain(link.secret)
    expect(await redeem(link)).toBe("401 link_invalid")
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

  test("let no stranger keep the holder of an address out", async () => {
    const { server, ask } = await limited({
      RATE_LIMIT_SCALE: "1",
      TRUST_PROXY: "loopback",
    })
    const email = "holder@example.org"
    const visitor = clientFor(server.url)
    const openNewestLink = () =>
      visitor.outcome("POST", "/auth/email/link", linkIn(server.mails.at(-1)))
    async function flood(count, network) {
      for (let n = 0; n < count; n++) await ask(email, `${network}.${n % 10}`)
    }

    await ask(email, "192.0.2.1")
    const code = server.codeFor(email) === "000000" ? "111111" : "000000"
    for (let n = 0; n < 40; n++)
      await visitor.send("POST", "/auth/email/verify", { email, code })
    expect(await openNewestLink()).toBe("200")
    await signIn(server, email)

    await flood(40, "198.51.100")
    expect(await ask(email)).toBe(204)
    expect(await openNewestLink()).toBe("200")
    const withCode = server.mails.filter(({ text }) => /code is \d/.test(text))
    const stored = await server.sql(
      "select from sign_in_codes where code_hash is not null"
    )
    expect([withCode.length, stored.length]).toEqual([30, 28])

    await flood(20, "203.0.113")
    expect(server.mails).toHaveLength(50)
    const { body } = await visitor.send("POST", "/auth/email/request", {
      email,
    })
    expect(body.message).toContain("Open the link")
    expect(await openNewestLink()).toBe("200")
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

import { generateKeyPair, UnsecuredJWT } from "jose"
import { pino } from "pino"
import { afterAll, beforeAll, expect, test } from "vitest"
import { clientFor, signUp } from "../../__tests__/support/client"
import { freePort } from "../../__tests__/support/port"
import { startProvider } from "../../__tests__/support/provider"
import { startTestServer } from "../../__tests__/support/server"

let provider, server, visitor
const warnings = []
const log = pino(
  { level: "warn" },
  { write: (line) => warnings.push(JSON.parse(line)) }
)

beforeAll(async () => {
  const port = await freePort()
  provider = await startProvider(`http://127.0.0.1:${port}`)
  const down = {
    ...provider.settings,
    id: "down",
    issuer: `${provider.settings.issuer}/gone`,
  }
  server = await startTestServer({
    log,
    env: {
      PORT: `${port}`,
      OIDC_PROVIDERS: JSON.stringify([provider.settings, down]),
    },
  })
  visitor = clientFor(server.url)
})
afterAll(() => server.close().then(provider.close))

async function proof(claims, sign = provider.sign) {
  const { nonce, extraParams } = await visitor.post("/auth/social/local/start")
  const person = {
    sub: "person",
    email: "person@example.org",
    email_verified: true,
  }
  return {
    nonce,
    idToken: await sign({ ...person, nonce: extraParams.nonce, ...claims }),
  }
}
const verify = (body) => visitor.send("POST", "/auth/social/local/verify", body)

test("providers are listed without their settings", async () => {
  expect((await visitor.get("/auth/providers"))[0]).toEqual({
    id: "local",
    name: "Example ID",
  })
  expect(await visitor.outcome("POST", "/auth/social/other/start")).toBe(
    "404 not_found"
  )
  expect(await visitor.outcome("POST", "/auth/social/down/start")).toBe(
    "503 provider_unreachable"
  )
  expect(warnings.at(-1)).toMatchObject({
    provider: "down",
    reason: expect.stringContaining("404"),
  })
})

test("a verified address joins its account, and the identity then follows the person", async () => {
  const anna = await signUp(server, "Anna", "anna@example.org")
  const first = await verify(
    await proof({
      sub: "anna",
      email: "Anna@Example.org",
      email_verified: "true",
    })
  )
  expect(first.body.profile.id).toBe(anna.id)
  const moved = await verify(
    await proof({ sub: "anna", email: "moved@example.org" })
  )
  expect(
    await clientFor(server.url, moved.body.token).get("/me")
  ).toMatchObject({ id: anna.id })
})

test.each([false, "false", undefined])(
  "email_verified: %j opens no account",
  async (email_verified) => {
    const victim = await signUp(server, "Victim")
    const { status, body } = await verify(
      await proof({ sub: "intruder", email: victim.email, email_verified })
    )
    expect([status, body.code]).toEqual([401, "email_unverified"])
  }
)

test.each([
  [
    "forged",
    async () =>
      proof({}, async (claims) =>
        provider.sign(claims, (await generateKeyPair("RS256")).privateKey)
      ),
  ],
  [
    "unsigned",
    () =>
      proof(
        { iss: provider.settings.issuer, aud: "wishlist", exp: 9e9 },
        (claims) => new UnsecuredJWT(claims).encode()
      ),
  ],
  ["expired", () => proof({ exp: Math.floor(Date.now() / 1000) - 60 })],
  ["endless", () => proof({ exp: undefined })],
  ["wrong-audience", () => proof({ aud: "another-app" })],
  [
    "wrong-party",
    () => proof({ aud: ["wishlist", "another-app"], azp: "another-app" }),
  ],
  ["wrong-issuer", () => proof({ iss: "https://other.example" })],
  [
    "wrong-nonce",
    async () => ({ ...(await proof({})), nonce: (await proof({})).nonce }),
  ],
  [
    "replayed",
    async () => {
      const used = await proof({})
      await visitor.post("/auth/social/local/verify", used)
      return used
    },
  ],
])("a %s token is refused", async (_name, make) => {
  const { status, body } = await verify(await make())
  expect([status, body.code]).toEqual([401, "provider_refused"])
})

test("a mailbox that only looks like a member's does not open their account", async () => {
  await signUp(server, "Kate", "kate@example.org")
  for (const email of ["\u212aate@example.org", "ｋate@example.org"]) {
    const { body } = await verify(await proof({ sub: email, email }))
    expect(body.code).toBe("email_unverified")
  }
})

test("a made-up code is refused, and the provider's reason is logged", async () => {
  const body = { code: "made-up", codeVerifier: "x".repeat(43) }
  expect(await visitor.outcome("POST", "/auth/social/local/token", body)).toBe(
    "401 provider_refused"
  )
  expect(warnings.at(-1).reason).toBe("invalid_grant: grant request is invalid")
})

test("the callback passes the answer to the app, and nowhere else", async () => {
  const form = { "content-type": "application/x-www-form-urlencoded" }
  const posted = await visitor.send(
    "POST",
    "/auth/social/callback",
    "state=app.1&code=a%26b&user=x",
    form
  )
  expect([posted.status, posted.headers.location]).toEqual([
    303,
    "giftwishlist://signed-in?state=app.1&code=a%26b",
  ])
  const refused = await visitor.send(
    "GET",
    "/auth/social/callback?state=web.1&error=access_denied&error_description=Not+listed"
  )
  expect(warnings.at(-1).reason).toBe("access_denied: Not listed")
  expect(refused.headers.location).toBe(
    "/signed-in?state=web.1&error=access_denied"
  )
  expect(
    await visitor.outcome(
      "GET",
      "/auth/social/callback?state=//other.example.1"
    )
  ).toBe("400 invalid_input")
})

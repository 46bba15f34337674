import { afterAll, beforeAll, expect, test } from "vitest"
import { clientFor, shareList, signIn } from "../../__tests__/support/client"
import { freePort } from "../../__tests__/support/port"
import { linkIn } from "../../__tests__/support/mail"
import { startProvider } from "../../__tests__/support/provider"
import { startTestServer } from "../../__tests__/support/server"

let provider, server, visitor, founder

/** Each gets a proof of the address, as the route and the body that redeem it. */
const WAYS_IN = {
  async code(email) {
    await visitor.post("/auth/email/request", { email })
    return ["/auth/email/verify", { email, code: server.codeFor(email) }]
  },
  async link(email) {
    await visitor.post("/auth/email/request", { email })
    const mail = server.mails.findLast(({ to }) => to === email)
    return ["/auth/email/link", linkIn(mail)]
  },
  async social(email) {
    const start = await visitor.post("/auth/social/local/start")
    const claims = { sub: email, email, email_verified: true }
    const idToken = await provider.sign({
      ...claims,
      nonce: start.extraParams.nonce,
    })
    return ["/auth/social/local/verify", { idToken, nonce: start.nonce }]
  },
}
const redeem = ([path, body], invite) =>
  visitor.outcome("POST", path, { ...body, invite })

beforeAll(async () => {
  const port = await freePort()
  provider = await startProvider(`http://127.0.0.1:${port}`)
  server = await startTestServer({
    env: {
      PORT: `${port}`,
      SIGN_UP: "invite",
      OIDC_PROVIDERS: JSON.stringify([provider.settings]),
    },
  })
  visitor = clientFor(server.url)
  founder = await signIn(server, "first@example.org")
})
afterAll(() => server.close().then(provider.close))

test.each(Object.keys(WAYS_IN))(
  "by %s, a new account needs a live invite and a member needs none",
  async (way) => {
    const email = `${way}@example.org`
    const [live, revoked, expired] = await Promise.all(
      [1, 2, 3].map(async () => (await shareList(founder, [])).code)
    )
    await founder.delete(`/invites/${revoked}`)
    await server.sql("update invites set expires_at = now() where code = $1", [
      expired,
    ])

    const proof = await WAYS_IN[way](email)
    for (const invite of [undefined, "nonsense", "ABCDEFGH", revoked, expired])
      expect(await redeem(proof, invite)).toBe("403 sign_up_closed")
    expect(
      await server.sql("select from profiles where email = $1", [email])
    ).toEqual([])
    expect(await redeem(proof, live.toLowerCase())).toBe("200")
    expect(await redeem(await WAYS_IN[way](email), revoked)).toBe("200")
  }
)

test("without the mail, nothing tells whether an address has an account", async () => {
  const answers = []
  for (const email of [founder.email, "stranger@example.org"]) {
    const asked = await visitor.outcome("POST", "/auth/email/request", {
      email,
    })
    const code = server.codeFor(email) === "000000" ? "111111" : "000000"
    answers.push([
      asked,
      await redeem(["/auth/email/verify", { email, code }]),
      await redeem(["/auth/email/link", { email, secret: "wrong" }]),
    ])
  }
  expect(answers).toEqual(
    Array(2).fill(["204", "401 wrong_code", "401 link_invalid"])
  )
})

import { createHash } from "node:crypto"
import { openAuthSessionAsync } from "expo-web-browser"
import { api } from "@/api/rest/client"
import { useArrival } from "../arrival"
import { beginSession } from "../session"
import { finishSocialSignIn, visitProvider } from "../social"

// The browser tests run this flow against a real provider. This checks what differs on a phone.
jest.mock("../session")
jest.mock("expo-web-browser", () => ({ openAuthSessionAsync: jest.fn() }))
jest.mock("expo-crypto", () => {
  const crypto = jest.requireActual("node:crypto")
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    CryptoEncoding: { BASE64: "base64" },
    randomUUID: crypto.randomUUID,
    getRandomValues: (bytes) => crypto.randomFillSync(bytes),
    digestStringAsync: async (algorithm, text, { encoding }) =>
      crypto.hash(algorithm, text, encoding),
  }
})

beforeEach(() => jest.clearAllMocks())

function providerAnswers(stateOf) {
  openAuthSessionAsync.mockImplementation(async (url, returnUrl) => ({
    type: "success",
    url: `${returnUrl}?code=the-code&state=${stateOf(new URL(url).searchParams.get("state"))}`,
  }))
  return jest.spyOn(api, "post").mockResolvedValue({
    authorizationEndpoint: "https://id.example/authorize",
    clientId: "wishlist",
    redirectUri: "https://gifts.example/auth/social/callback",
    scopes: ["openid"],
  })
}

test("it returns through the app's scheme, and proves the code with PKCE", async () => {
  const post = providerAnswers((state) => state)
  await visitProvider("example")
  await finishSocialSignIn()
  const [url, returnUrl] = openAuthSessionAsync.mock.lastCall
  const sent = Object.fromEntries(new URL(url).searchParams)
  const { code, codeVerifier } = post.mock.calls[1][1].body

  expect([returnUrl, sent.state.split(".")[0], code]).toEqual([
    "giftwishlist://signed-in",
    "app",
    "the-code",
  ])
  expect(sent.code_challenge).toBe(
    createHash("sha256").update(codeVerifier).digest("base64url")
  )
})

test("an answer to another request is refused", async () => {
  providerAnswers(() => "app.other")
  await visitProvider("example")
  await finishSocialSignIn()
  expect(beginSession).not.toHaveBeenCalled()
  expect(useArrival.getState().reason).toMatch("could not be confirmed")
})

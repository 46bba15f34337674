import { once } from "node:events"
import http from "node:http"
import { exportJWK, generateKeyPair, SignJWT } from "jose"
import Provider from "oidc-provider"

const CLIENT = {
  client_id: "wishlist",
  client_secret: "a secret of the test client",
}

/**
 * A real OpenID Connect provider on loopback. Its one page takes any e-mail
 * address, and addresses that start with "unverified" are reported as such.
 */
export async function startProvider(appUrl) {
  const server = http.createServer().listen(0, "127.0.0.1")
  await once(server, "listening")
  const issuer = `http://127.0.0.1:${server.address().port}`
  const { privateKey } = await generateKeyPair("RS256", { extractable: true })

  const provider = new Provider(issuer, {
    clients: [
      {
        ...CLIENT,
        redirect_uris: [`${appUrl}/auth/social/callback`],
        token_endpoint_auth_method: "client_secret_post",
      },
    ],
    jwks: { keys: [{ ...(await exportJWK(privateKey)), kid: "key" }] },
    cookies: { keys: ["a cookie key"] },
    pkce: { required: () => true },
    claims: { email: ["email", "email_verified"] },
    // As Google and Apple do, it puts the address in the ID token.
    conformIdTokenClaims: false,
    features: { devInteractions: { enabled: false } },
    ttl: {
      AccessToken: 60,
      Grant: 60,
      IdToken: 60,
      Interaction: 60,
      Session: 60,
    },
    findAccount: (_context, email) => ({
      accountId: email,
      claims: () => ({
        sub: email,
        email,
        email_verified: !email.startsWith("unverified"),
      }),
    }),
  })

  const handle = provider.callback()
  server.on("request", async (request, response) => {
    const { pathname, searchParams } = new URL(request.url, issuer)
    if (!pathname.startsWith("/interaction/")) return handle(request, response)
    const accountId = searchParams.get("account")
    if (!accountId) {
      response.setHeader("content-type", "text/html")
      return response.end(
        '<form><input name="account" aria-label="Account"><button>Allow</button></form>'
      )
    }
    const grant = new provider.Grant({ accountId, clientId: CLIENT.client_id })
    grant.addOIDCScope("openid email")
    await provider.interactionFinished(request, response, {
      login: { accountId },
      consent: { grantId: await grant.save() },
    })
  })

  return {
    settings: {
      id: "local",
      name: "Example ID",
      issuer,
      clientId: CLIENT.client_id,
      clientSecret: CLIENT.client_secret,
    },
    /** A token signed with the provider's key, unless another is given. */
    sign: (claims, key = privateKey) =>
      new SignJWT({
        iss: issuer,
        aud: CLIENT.client_id,
        exp: Math.floor(Date.now() / 1000) + 60,
        ...claims,
      })
        .setProtectedHeader({ alg: "RS256", kid: "key" })
        .sign(key),
    close() {
      server.closeAllConnections()
      server.close()
    },
  }
}

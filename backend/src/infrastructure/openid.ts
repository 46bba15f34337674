import { emailSchema } from "@wishlist/contract"
import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTPayload,
  type JWTVerifyGetKey,
} from "jose"
import type { Logger } from "pino"
import type { IdentityProvider } from "../application/ports"
import { storedAddress } from "../domain/email-address"
import { oauthReason, reasonOf } from "../domain/reason"
import { Refusal } from "../domain/refusal"

export type ProviderSettings = {
  id: string
  name: string
  issuer: string
  clientId: string
  clientSecret?: string
  /** Apple shares an address only with `form_post`. */
  responseMode?: "query" | "form_post"
}

type Discovery = {
  issuer: string
  authorization_endpoint: string
  token_endpoint: string
  jwks_uri: string
}

const TIMEOUT_MS = 8000

/** The body of a refusal, as OAuth words it. */
type OAuthError = { error: string; error_description: string }

function verifiedEmail({ email, email_verified }: JWTPayload): string | null {
  // Apple sends the flag as a boolean or as a string.
  if (String(email_verified) !== "true") return null
  const address = emailSchema.safeParse(email).data
  // The provider vouches for this mailbox, and not for one that tidying would make of it.
  const isSameMailbox =
    address === `${email}`.replace(/[A-Z]/g, (letter) => letter.toLowerCase())
  return (isSameMailbox && storedAddress(address)) || null
}

export function openIdProvider(
  settings: ProviderSettings,
  redirectUri: () => string,
  log: Logger
): IdentityProvider {
  const {
    id,
    name,
    issuer,
    clientId,
    clientSecret,
    responseMode = "query",
  } = settings
  let discovered: (Discovery & { keys: JWTVerifyGetKey }) | undefined

  /** The person reads a fixed sentence, so only the log tells the operator what to mend. */
  function failure(
    code: "provider_refused" | "provider_unreachable",
    reason: string
  ): Refusal {
    log.warn({ provider: id, reason }, "social login failed")
    return new Refusal(code)
  }

  async function fetchJson<T>(
    url: string,
    body?: URLSearchParams
  ): Promise<Partial<T>> {
    try {
      const response = await fetch(url, {
        method: body ? "POST" : "GET",
        body,
        signal: AbortSignal.timeout(TIMEOUT_MS),
      })
      // The parser's own error would quote the body, which may hold a token.
      const json = await response.json().catch(() => null)
      if (!json) throw new Error(`status ${response.status}, and no JSON`)
      return json
    } catch (error) {
      throw failure("provider_unreachable", `${url}: ${reasonOf(error)}`)
    }
  }

  // Not at start, so that a provider that is down stops only its own button.
  async function discover(): Promise<NonNullable<typeof discovered>> {
    if (discovered) return discovered
    const document = await fetchJson<Discovery>(
      `${issuer.replace(/\/$/, "")}/.well-known/openid-configuration`
    )
    if (document.issuer !== issuer) {
      throw failure(
        "provider_unreachable",
        `its discovery document names the issuer ${document.issuer}`
      )
    }
    const keys = createRemoteJWKSet(new URL(document.jwks_uri!))
    return (discovered = { ...(document as Discovery), keys })
  }

  async function readClaims(idToken: string): Promise<JWTPayload> {
    const { keys } = await discover()
    try {
      // Google may name itself without the scheme.
      const issuers = [issuer, issuer.replace("https://", "")]
      const options = {
        issuer: issuers,
        audience: clientId,
        requiredClaims: ["sub", "exp"],
        clockTolerance: 5,
      }
      return (await jwtVerify(idToken, keys, options)).payload
    } catch (error) {
      const isBadToken =
        error instanceof errors.JOSEError &&
        !(error instanceof errors.JWKSTimeout)
      throw failure(
        isBadToken ? "provider_refused" : "provider_unreachable",
        reasonOf(error)
      )
    }
  }

  return {
    id,
    name,

    async authorization(nonceHash) {
      return {
        authorizationEndpoint: (await discover()).authorization_endpoint,
        clientId,
        redirectUri: redirectUri(),
        scopes: ["openid", "email"],
        extraParams: { nonce: nonceHash, response_mode: responseMode },
      }
    },

    async exchangeCode({ code, codeVerifier }) {
      const tokens = await fetchJson<{ id_token: string } & OAuthError>(
        (await discover()).token_endpoint,
        new URLSearchParams({
          grant_type: "authorization_code",
          code,
          code_verifier: codeVerifier,
          redirect_uri: redirectUri(),
          client_id: clientId,
          ...(clientSecret && { client_secret: clientSecret }),
        })
      )
      if (tokens.id_token) return tokens.id_token
      const { error = "no ID token", error_description } = tokens
      throw failure("provider_refused", oauthReason(error, error_description))
    },

    async verify(idToken, nonceHash) {
      const claims = await readClaims(idToken)
      const isForUs = (claims.azp ?? clientId) === clientId
      if (!isForUs || claims.nonce !== nonceHash)
        throw failure("provider_refused", "the ID token is for another sign-in")
      return {
        issuer,
        subject: claims.sub!,
        verifiedEmail: verifiedEmail(claims),
      }
    },
  }
}

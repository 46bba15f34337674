import { emailSchema } from "@wishlist/contract"
import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTPayload,
  type JWTVerifyGetKey,
} from "jose"
import type { IdentityProvider } from "../application/ports"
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
    return (await response.json()) as T
  } catch {
    throw new Refusal("provider_unreachable")
  }
}

function verifiedEmail({ email, email_verified }: JWTPayload): string | null {
  // Apple sends the flag as a boolean or as a string.
  if (String(email_verified) !== "true") return null
  return emailSchema.safeParse(email).data ?? null
}

export function openIdProvider(
  settings: ProviderSettings,
  redirectUri: () => string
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

  // Not at start, so that a provider that is down stops only its own button.
  async function discover(): Promise<NonNullable<typeof discovered>> {
    if (discovered) return discovered
    const document = await fetchJson<Discovery>(
      `${issuer.replace(/\/$/, "")}/.well-known/openid-configuration`
    )
    if (document.issuer !== issuer) throw new Refusal("provider_unreachable")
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
      throw new Refusal(
        isBadToken ? "provider_refused" : "provider_unreachable"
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
      const tokens = await fetchJson<{ id_token: string }>(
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
      if (!tokens.id_token) throw new Refusal("provider_refused")
      return tokens.id_token
    },

    async verify(idToken, nonceHash) {
      const claims = await readClaims(idToken)
      const isForUs = (claims.azp ?? clientId) === clientId
      if (!isForUs || claims.nonce !== nonceHash)
        throw new Refusal("provider_refused")
      return {
        issuer,
        subject: claims.sub!,
        verifiedEmail: verifiedEmail(claims),
      }
    },
  }
}

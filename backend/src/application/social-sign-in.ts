import type {
  Session,
  SocialCode,
  SocialProof,
  SocialStart,
} from "@wishlist/contract"
import { found } from "../domain/refusal"
import { hashSecret, newToken } from "../domain/secrets"
import type { IdentityProvider, Services } from "./ports"
import { admit } from "./sign-up"
import { countTry } from "./throttle"

/** One client's step of signing in with one provider. */
export type SocialStep = { client: string; providerId: string }

async function providerFor(
  services: Services,
  { client, providerId }: SocialStep
): Promise<IdentityProvider> {
  const provider = found(services.providers.find(({ id }) => id === providerId))
  await countTry(services, { socialPerClient: client })
  return provider
}

export async function startSocialSignIn(
  services: Services,
  step: SocialStep
): Promise<SocialStart> {
  const provider = await providerFor(services, step)
  const nonce = newToken()
  const authorization = await provider.authorization(hashSecret(nonce))
  await services.database.call("store_nonce", hashSecret(nonce))
  return { ...authorization, nonce }
}

/** Google and Apple want a client secret for this, which an app cannot keep. */
export async function fetchIdToken(
  services: Services,
  step: SocialStep,
  code: SocialCode
): Promise<{ idToken: string }> {
  const provider = await providerFor(services, step)
  return { idToken: await provider.exchangeCode(code) }
}

export async function redeemIdToken(
  services: Services,
  step: SocialStep,
  { idToken, nonce, invite }: SocialProof
): Promise<Session> {
  const provider = await providerFor(services, step)
  const identity = await provider.verify(idToken, hashSecret(nonce))
  return admit(
    services,
    { client: step.client, invite },
    (tokenHash, maySignUp) =>
      services.database.call(
        "redeem_identity",
        hashSecret(nonce),
        identity.issuer,
        identity.subject,
        identity.verifiedEmail,
        tokenHash,
        maySignUp
      )
  )
}

import type {
  Session,
  SocialCode,
  SocialProof,
  SocialStart,
} from "@wishlist/contract"
import { found, Refusal } from "../domain/refusal"
import { hashSecret, newSignInCode, newToken } from "../domain/secrets"
import { getProfile } from "./accounts"
import type { IdentityProvider, Mail, Services } from "./ports"
import { countTry } from "./throttle"

function hashCode(email: string, code: string): string {
  return hashSecret(`${email} ${code}`)
}

function codeMail(to: string, code: string): Mail {
  return {
    to,
    subject: "Your Gift Wishlist sign-in code",
    text: `Your sign-in code is ${code}\n\nIt works once, for ten minutes. If you did not ask for it, ignore this e-mail.\n`,
  }
}

async function sessionFor(
  { database }: Services,
  token: string
): Promise<Session> {
  return { token, profile: await getProfile(database.as(token)) }
}

/** Never looks the address up, so known and unknown ones get the same answer. */
export async function requestCode(
  services: Services,
  client: string,
  email: string
): Promise<void> {
  const giveBack = await countTry(services, {
    codesPerClient: client,
    codesPerAddress: email,
    dailyCodesPerAddress: email,
  })
  const code = newSignInCode()
  try {
    await services.sendMail(codeMail(email, code))
  } catch (error) {
    await giveBack()
    throw error
  }
  // Stored last, so that a failing mail server yields no free codes to guess at.
  await services.database.call(
    "store_sign_in_code",
    email,
    hashCode(email, code)
  )
}

export async function redeemCode(
  services: Services,
  client: string,
  { email, code }: { email: string; code: string }
): Promise<Session> {
  const giveBack = await countTry(services, {
    guessesPerClient: client,
    guessesPerAddress: email,
  })
  const token = newToken()
  const isRight = await services.database.call(
    "redeem_sign_in_code",
    email,
    hashCode(email, code),
    hashSecret(token)
  )
  if (!isRight) throw new Refusal("wrong_code")
  await giveBack()
  return sessionFor(services, token)
}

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
  { idToken, nonce }: SocialProof
): Promise<Session> {
  const provider = await providerFor(services, step)
  const identity = await provider.verify(idToken, hashSecret(nonce))
  const token = newToken()
  await services.database.call(
    "redeem_identity",
    hashSecret(nonce),
    identity.issuer,
    identity.subject,
    identity.verifiedEmail,
    hashSecret(token)
  )
  return sessionFor(services, token)
}

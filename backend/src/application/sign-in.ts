import {
  NOT_AN_ADDRESS,
  type CodeAnswer,
  type Session,
  type SignInLink,
} from "@wishlist/contract"
import { storedAddress } from "../domain/email-address"
import { Refusal } from "../domain/refusal"
import { hashSecret, newLinkSecret, newSignInCode } from "../domain/secrets"
import type { Services } from "./ports"
import { signInMail } from "./sign-in-mail"
import { admit } from "./sign-up"
import { countIfRoom, countTry } from "./throttle"

function addressOf(email: string): string {
  const address = storedAddress(email)
  if (address) return address
  throw new Refusal("invalid_input", NOT_AN_ADDRESS, { email: NOT_AN_ADDRESS })
}

function hashCode(email: string, code: string): string {
  return hashSecret(`${email} ${code}`)
}

/** Never looks the address up, so known and unknown ones get the same answer. */
export async function requestCode(
  services: Services,
  client: string,
  typed: string,
  invite?: string
): Promise<void> {
  const email = addressOf(typed)
  const giveMailBack = await countTry(services, {
    mailsPerClient: client,
    mailsPerClientAndAddress: `${client} ${email}`,
    mailsPerAddress: email,
  })
  // Each code is five more guesses for a stranger. A link is none, so it has no daily limit.
  const giveCodeBack = await countIfRoom(services, "codesPerAddress", email)
  const code = giveCodeBack && newSignInCode()
  const link = { email, invite, secret: newLinkSecret() }
  try {
    await services.sendMail(signInMail(services.publicUrl, link, code))
  } catch (error) {
    await giveMailBack()
    await giveCodeBack?.()
    throw error
  }
  // Stored last, so that a failing mail server yields no free codes to guess at.
  await services.database.call(
    "store_sign_in_mail",
    email,
    code && hashCode(email, code),
    hashSecret(link.secret)
  )
}

export async function redeemCode(
  services: Services,
  client: string,
  answer: CodeAnswer
): Promise<Session> {
  const email = addressOf(answer.email)
  const giveBack = await countTry(services, { guessesPerClient: client })
  const session = await admit(
    services,
    { client, invite: answer.invite },
    async (tokenHash, maySignUp) => {
      const isRight = await services.database.call(
        "redeem_sign_in_code",
        email,
        hashCode(email, answer.code),
        tokenHash,
        maySignUp
      )
      if (!isRight) throw new Refusal("wrong_code")
    }
  )
  await giveBack()
  return session
}

export async function redeemLink(
  services: Services,
  client: string,
  link: SignInLink
): Promise<Session> {
  const email = addressOf(link.email)
  return admit(
    services,
    { client, invite: link.invite },
    (tokenHash, maySignUp) =>
      services.database.call(
        "redeem_sign_in_link",
        email,
        hashSecret(link.secret),
        tokenHash,
        maySignUp
      )
  )
}

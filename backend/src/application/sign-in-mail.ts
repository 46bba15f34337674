import { SIGN_IN_LINK_PATH, type SignInLink } from "@wishlist/contract"
import { shownAddress } from "../domain/email-address"
import type { Mail } from "./ports"

const SMALL_PRINT =
  "It works once, for ten minutes. If you did not ask for it, ignore this e-mail."

function urlOf(
  publicUrl: string,
  { email, invite, secret }: SignInLink
): string {
  // The secret comes last, since a mail app may take an ending other than a letter for punctuation.
  const fragment = new URLSearchParams({
    email: shownAddress(email),
    ...(invite && { invite }),
    secret,
  })
  return `${publicUrl}${SIGN_IN_LINK_PATH}#${fragment}`
}

export function signInMail(
  publicUrl: string,
  link: SignInLink,
  code: string | null
): Mail {
  const opening = code
    ? `Your sign-in code is ${code}\n\nOr open this link, with nothing to type:`
    : "So many codes were asked for today that this e-mail holds none.\n\nOpen this link to sign in:"
  return {
    to: link.email,
    subject: `Your Gift Wishlist sign-in ${code ? "code" : "link"}`,
    text: `${opening}\n${urlOf(publicUrl, link)}\n\n${SMALL_PRINT}\n`,
  }
}

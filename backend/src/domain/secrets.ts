import { hash, randomBytes, randomInt } from "node:crypto"
import { INVITE_ALPHABET, INVITE_LENGTH } from "@wishlist/contract"

function randomText(alphabet: string, length: number): string {
  return Array.from(
    { length },
    () => alphabet[randomInt(alphabet.length)]
  ).join("")
}

export function newInviteCode(): string {
  return randomText(INVITE_ALPHABET, INVITE_LENGTH)
}

export function newSignInCode(): string {
  return randomText("0123456789", 6)
}

/** 150 bits, in letters only, so that no mail app breaks the link or offers a part of it as the code. */
export function newLinkSecret(): string {
  return randomText("abcdefghijklmnopqrstuvwxyz", 32)
}

export function newToken(): string {
  return randomBytes(32).toString("base64url")
}

export function hashSecret(secret: string): string {
  return hash("sha256", secret)
}

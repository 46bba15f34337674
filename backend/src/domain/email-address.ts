import { domainToASCII, domainToUnicode } from "node:url"
import { emailSchema } from "@wishlist/contract"

export function isAscii(text: string): boolean {
  return /^\p{ASCII}*$/u.test(text)
}

/**
 * The one spelling under which an address is stored and mailed: its domain as
 * DNS writes it. Undefined if DNS cannot.
 */
export function storedAddress(email: string): string | undefined {
  const stored = email.replace(/[^@]+$/, (domain) =>
    isAscii(domain) ? domain : domainToASCII(domain)
  )
  return emailSchema.safeParse(stored).data
}

/** A stored address as its holder writes it. */
export function shownAddress(stored: string): string {
  const shown = stored.replace(/[^@]+$/, domainToUnicode)
  return storedAddress(shown) === stored ? shown : stored
}

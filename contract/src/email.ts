import { z } from "zod"

export const NOT_AN_ADDRESS =
  "Enter an e-mail address, such as name@example.org"

// Contact cards and web pages put these around an address. Joiners stay, since some scripts spell with them.
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g
const FULL_OR_HALF_WIDTH = /[\uff01-\uffee]+/g
const AROUND_A_COPIED_ADDRESS = /^(?:[^<>@]*<(.*)>|mailto:(.*))$/
const VISIBLE_BEYOND_ASCII =
  /(?!\s)[\u00a1-\ud7ff\ue000-\ufffc\u{10000}-\u{10ffff}]/gu

/** Undoes what a keyboard or a clipboard added, and changes no letter into another: ß stays ß. */
function tidyAddress(typed: string): string {
  return typed
    .replace(INVISIBLE, "")
    .replace(FULL_OR_HALF_WIDTH, (text) => text.normalize("NFKC"))
    .replace(/\u3002/g, ".")
    .trim()
    .toLowerCase()
    .replace(AROUND_A_COPIED_ADDRESS, "$1$2")
    .normalize("NFC")
}

/** HTML's rule for an address, with other scripts allowed wherever a letter is (RFC 6531). */
function isAddress(text: string): boolean {
  return (
    z.regexes.html5Email.test(text.replace(VISIBLE_BEYOND_ASCII, "a")) &&
    /@.+\./.test(text)
  )
}

export const emailSchema = z
  .string({ error: NOT_AN_ADDRESS })
  // Before it is tidied, since normalizing a long run of accents is slow.
  .max(1000, { error: NOT_AN_ADDRESS, abort: true })
  .overwrite(tidyAddress)
  .max(254, { error: NOT_AN_ADDRESS, abort: true })
  .refine(isAddress, NOT_AN_ADDRESS)

import { z } from "zod"
import { LIMITS } from "./limits"
import { tidyLine } from "./text"

// "shop.example:8080/mug" names a port, not a scheme.
const SCHEME = /^[a-z][a-z0-9+.-]*:(?!\d+(\/|$))/i
const LINK_IN_TEXT = /(?:https?:\/\/|\bwww\.)[^\s<>"“”„«»]+/i
const SENTENCE_PUNCTUATION = ".,;:!?'’。"

/** The http or https address that a person means by `text`, or null. */
export function normalizeLink(text: string): string | null {
  const typed = text.trim()
  if (/\s/.test(typed)) return null
  const hasScheme = SCHEME.test(typed)
  let url: URL
  try {
    url = new URL(hasScheme ? typed : `https://${typed}`)
  } catch {
    return null
  }
  if (url.protocol !== "http:" && url.protocol !== "https:") return null
  // Without a scheme, "mug" is a word and "anna@example.org" an e-mail address.
  const isBareHost = /\.\D/.test(url.hostname) && !url.username
  return hasScheme || isBareHost ? url.href : null
}

function withoutClosingPunctuation(link: string): string {
  const closers = SENTENCE_PUNCTUATION + (link.includes("(") ? "" : ")")
  let end = link.length
  while (closers.includes(link[end - 1] ?? "x")) end--
  return link.slice(0, end)
}

/** Splits a shop's share text, such as "Blue mug https://s.example/1". */
export function findLink(text: string): { url: string; rest: string } | null {
  const match = LINK_IN_TEXT.exec(text)
  const url = match && normalizeLink(withoutClosingPunctuation(match[0]))
  if (!match || !url) return null
  const before = tidyLine(text.slice(0, match.index)).replace(/ ?[:(|–-]$/, "")
  const after = text.slice(match.index + match[0].length)
  return { url, rest: tidyLine(`${before} ${after}`) }
}

/** Takes a link, or text around one. Blank text is stored as null. */
export const linkSchema = z
  .string({ error: "Enter a web address" })
  .transform((text, context) => {
    if (!text.trim()) return null
    const url = normalizeLink(text) ?? findLink(text)?.url
    if (url && url.length <= LIMITS.url) return url
    context.addIssue(
      url
        ? `Use a link of at most ${LIMITS.url} characters`
        : "Enter a web address, such as https://shop.example/mug. Only http and https links work"
    )
    return z.NEVER
  })
  .nullable()

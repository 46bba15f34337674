import { LinkifyIt } from "linkify-it"

export type FoundLink = { url: string; start: number; end: number }

// "shop.example:8080/mug" names a port, not a scheme.
const SCHEME = /^[a-z][a-z0-9+.-]*:(?!\d+(\/|$))/i

/** What ends a link as a space would: emoji, invisible marks, quotes, and Arabic, Indian and Asian punctuation. */
const ENDS_A_LINK =
  /[«»،؛؟।\u200b-\u2012\u2014-\u2018\u201a-\u206f\u2190-\u2bff\u3000-\u3004\u3008-\u303f\ufe0f\ufeff\uff01-\uff0f\uff1a-\uff20\uff3b-\uff40\uff5b-\uff65]|[\ud83c-\ud83e][\udc00-\udfff]/g
/** Thai, Japanese, Chinese and Korean words follow a link, or lead up to one, without a space. */
const UNSPACED = "[\\u0e00-\\u0e7f\\u3040-\\u9fff\\uac00-\\ud7af]"
const WORD_AFTER = new RegExp(`([a-z0-9])${UNSPACED}`, "gi")
// An address may hold another, after a slash or as a parameter.
const WORD_BEFORE = new RegExp(
  `${UNSPACED}(?=www\\.)|[^\\s/=?#](?=https?://)`,
  "gi"
)
/** Such words are part of the address if its path goes on, as in /Switch本体/dp/1. */
const REST_OF_PATH = /^[^\s:,.)\]，。！？]+\/[\w/%?&=.#-]*\w/

const linkify = new LinkifyIt({ fuzzyLink: true })
  // Beside those of countries and the likes of .com. All of them would make a link of "mug.blue".
  .tlds(["app", "example", "link", "market", "online", "store"], true)
  .add("//", null)
  .add("www.", {
    validate: (text, at, self) =>
      Math.max(self.testSchemaAt(`//${text.slice(at)}`, "http:", 0) - 2, 0),
  })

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
  const isBareHost =
    /^[^("',;!*]+\.\D[^)"',;!*]*$/.test(url.hostname) && !url.username
  return hasScheme || isBareHost ? url.href : null
}

/** The same length as `text`, so that positions hold. */
function spacedOut(text: string): string {
  return text
    .replace(ENDS_A_LINK, (mark) => " ".repeat(mark.length))
    .replace(WORD_AFTER, "$1 ")
    .replace(WORD_BEFORE, " ")
}

export function findLinks(text: string): FoundLink[] {
  if (!/\S\.\S|:\/\//.test(text)) return []
  const links: FoundLink[] = []
  for (const match of linkify.match(spacedOut(text)) ?? []) {
    const { schema, raw, index: start } = match
    // "Dr.No" and "blue.It fits" name no host.
    if (!schema && /^[^/]*\.[A-Z][a-z]+(\/|$)/.test(raw)) continue
    if (start < (links.at(-1)?.end ?? 0)) continue
    const rest = REST_OF_PATH.exec(text.slice(match.lastIndex))?.[0] ?? ""
    // Chat apps mark bold text with stars.
    const address = (raw + rest).replace(/\*+$/, "")
    const url = normalizeLink(address)
    if (url) links.push({ url, start, end: start + address.length })
  }
  return links
}

export function isHomePage(url: string): boolean {
  return /^https?:\/\/[^/]+\/$/.test(url)
}

/** Share text often names the shop's home page before the product's. */
export function productLink(links: FoundLink[]): FoundLink | undefined {
  return links.find(({ url }) => !isHomePage(url)) ?? links[0]
}

/** The link in a link field: all of its text if that is one address, whatever it ends in. */
export function readLink(text: string): string | null {
  if (/^\s*(javascript|data|file|blob):/i.test(text)) return null
  const address = spacedOut(text).trim() === text.trim() && normalizeLink(text)
  return address || (productLink(findLinks(text))?.url ?? null)
}

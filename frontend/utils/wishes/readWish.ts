import {
  findLinks,
  isHomePage,
  LIMITS,
  productLink,
  tidyLine,
  type FoundLink,
} from "@wishlist/contract"
import { findPrice } from "../prices/findPrice"
import { titleOfLink } from "../titleOfLink"
import { hostOf } from "../words"
import { addNote, setPrice, type Draft, type Reader } from "./draft"

const SEPARATOR = /[\s|:;,·•=@→–—，、：-]/
const LEADING_MARKS = new RegExp(`^(?:${SEPARATOR.source}|[.。!*])+`)
const BRACKETS = ["()", "[]", "<>", "（）", "【】", '""', "“”", "„“", "**"]
/** Where a long text is best cut, best first. */
const BREAKS = [/[.!?] |[。！？]| [|–—-] /g, /[,;:] |[，、]/g, / /g]
const SHORTEST_CUT = 30

/** What stood on both sides of something, without the marks that set it off. */
function around(lead: string, tail: string): [string, string] {
  let [before, after] = [lead.trimEnd(), tail.trimStart()]
  if (BRACKETS.includes(before.slice(-1) + after.charAt(0))) {
    // Markdown: [Mug](address).
    before = before.slice(0, -1).replace(/\[([^[\]]*)\]$/, "$1")
    after = after.slice(1)
  }
  let end = before.length
  while (SEPARATOR.test(before.charAt(end - 1))) end--
  return [before.slice(0, end), after.replace(LEADING_MARKS, "")]
}

/** In "Voucher for www.shop.example or a bookshop" the address is one of the words. */
function isMention(text: string, { url, start, end }: FoundLink): boolean {
  if (!isHomePage(url) || /^http/i.test(text.slice(start))) return false
  return start === 0
    ? /^ (?!http)\p{L}/u.test(text.slice(end))
    : /[^\s|:,(–—-] $/.test(text.slice(0, start))
}

/** Returns the other words. A tab marks where a link stood, so that no number spans it. */
function takeLinks(draft: Draft, text: string): string {
  const found = findLinks(text)
  const links = found.filter((link) => !isMention(text, link))
  const last = found.find(({ end }) => end === text.length)
  const url = draft.form.url || (productLink(links) ?? last)?.url || ""
  draft.form.url = url
  for (const link of links) {
    const isSameShop = isHomePage(link.url) && hostOf(link.url) === hostOf(url)
    if (link.url !== url && !isSameShop) addNote(draft, link.url)
  }
  let words = text.slice(links.at(-1)?.end)
  for (let index = links.length - 1; index >= 0; index--) {
    const lead = text.slice(links[index - 1]?.end, links[index]!.start)
    words = around(lead, words).join("\t")
  }
  return words.trim()
}

function takePrice(draft: Draft, text: string, locale: string): string {
  const found =
    !draft.form.price && findPrice(text, draft.form.currency, locale)
  if (!found) {
    if (!draft.form.price && /\d ?\p{Sc}|\p{Sc} ?\d/u.test(text))
      draft.remark = "No single price could be told from its other numbers."
    return text
  }
  setPrice(draft, found.price, locale)
  if (!found.isApart) return text
  const [before, after] = around(found.lead, found.tail)
  if (before) addNote(draft, tidyLine(after))
  return before || after
}

/** What does not fit goes to the top of the note. */
export function setTitle({ form }: Draft, text: string): void {
  const line = tidyLine(text)
  const fits = Array.from(line).slice(0, LIMITS.itemTitle).join("")
  const cuts = BREAKS.map((mark) => {
    const last = [...fits.matchAll(mark)].at(-1)
    return last ? last.index + last[0].length : 0
  })
  const cut =
    (fits !== line && cuts.find((at) => at >= SHORTEST_CUT)) || fits.length
  const rest = line.slice(cut).trim()
  form.title = rest ? around(line.slice(0, cut), "")[0] : line
  form.note = [rest, form.note].filter(Boolean).join("\n")
}

/** Takes the link and the price that the draft still lacks from a line, and returns its other words. */
export function takeFacts(
  draft: Draft,
  line: string,
  { locale }: Reader
): string {
  return tidyLine(takePrice(draft, takeLinks(draft, line), locale))
}

/** A wish that is only a link is named after it. */
export function nameFromLink(draft: Draft): void {
  if (!draft.form.title && draft.form.url)
    setTitle(draft, titleOfLink(draft.form.url))
}

import { hostOf } from "./words"

const MAX_WORDS = 12
/** Such as ref=ppx_yo_dt_b, or ;jsessionid=… after a name. */
const PARAMETER = /(^|;)[^;]*=.*/
/** Article numbers, and the pieces of ids and tokens. "PS5" and "500ml" are words. */
const CODE = /\d{4}|\d[a-z]+\d|[a-z]\d+[a-z]|[a-z][A-Z].*[a-z][A-Z]/
/** What a shop calls every product's page. */
const FILLER =
  /^(products?|items?|details?|view|show|page|index|info|pdp?|[a-z]{2})$/i

function wordsOf(segment: string): string[] {
  // Unlike decodeURIComponent, this takes a stray percent sign.
  const decoded = new URLSearchParams(`=${segment}`).get("") ?? ""
  const words = decoded
    .replace(PARAMETER, "")
    .replace(/\.\w+$/, "")
    .split(/[-_\s]+/)
    .filter((word) => word && !CODE.test(word))
  const isName = words.some((word) => /\D{3}/.test(word) && !FILLER.test(word))
  return isName && words.length > 1 ? words : []
}

/** Shops name the product in the address, as in /blue-mug-1234.html. Otherwise the shop's name. No page is fetched. */
export function titleOfLink(url: string): string {
  const [longest = []] = new URL(url).pathname
    .split("/")
    .map(wordsOf)
    .sort((a, b) => b.length - a.length)
  const title = longest.slice(0, MAX_WORDS).join(" ") || hostOf(url)
  return title.charAt(0).toUpperCase() + title.slice(1)
}

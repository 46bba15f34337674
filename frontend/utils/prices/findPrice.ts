import { COMMON_CURRENCIES, currencyOfLocale } from "../money"
import { HEDGE } from "../readPrice"
import { findAmounts, plainText, type Amount } from "./amounts"
import { hasSymbol, startsWithMultiplier, type Sign } from "./signs"

/** `lead` and `tail` are the text around it. It `isApart` unless it is part of a phrase, as in "$50 gift card". */
export type FoundPrice = {
  price: string
  lead: string
  tail: string
  isApart: boolean
}

const OPENS = /(?:[\t|([:;,·•=@]| -) *$/
const CLOSES = /^(?: each)? *(?:$|[\t|)\];,·•*]|- |[.!] *$)/
const CONNECTOR = /\b(?:(?:for|at|now|only|just|from) +|price:? *)+$/i
const CENTS = /[.,٫]\d\d$/

/** In "Pen 5", "Top 10" and "Cable 10 Ft" the word is no sign, though it could be one in a price field. */
function isMoneySign(
  { text, codes }: Sign,
  usual: string[],
  isSetOff: boolean
): boolean {
  if (hasSymbol(text) || /^[\u3400-\ud7af]$/.test(text)) return true
  if (text.replace(".", "").length < 2) return false
  const isCode = codes[0] === text.toUpperCase()
  const known = isCode ? [...usual, ...COMMON_CURRENCIES] : usual
  if (codes.some((code) => known.includes(code)) || /^euros?$/i.test(text))
    return true
  return isSetOff && (isCode ? text === codes[0] : text.length <= 4)
}

function asPrice(
  amount: Amount,
  text: string,
  plain: string,
  usual: string[]
): FoundPrice | undefined {
  const { number, before, after } = amount
  const hasCents = CENTS.test(number)
  const opens = (at: number): boolean => OPENS.test(plain.slice(0, at))
  const closes = (at: number): boolean => CLOSES.test(plain.slice(at))

  const isBefore =
    before &&
    isMoneySign(before, usual, opens(amount.start) && closes(amount.end))
  const start = amount.start + (isBefore ? 0 : (before?.length ?? 0))
  // "Kč" and "SEK" are no words, as "lei" and "pounds" may be.
  const isNoWord = !!after && !/^(?![A-Z]{3}$)[A-Za-z.]+$/.test(after.text)
  const isAfter =
    after &&
    (isNoWord || closes(amount.end)) &&
    isMoneySign(after, usual, isNoWord || hasCents || opens(start))
  const end = amount.end - (isAfter ? 0 : (after?.length ?? 0))

  const price = text.slice(start, end)
  const isMarked =
    isBefore ||
    isAfter ||
    ((hasCents || /-$/.test(plain.slice(start, end))) && closes(end))
  const isInWord =
    (!isBefore && /[a-z#]/i.test(plain.charAt(start - 1))) ||
    (!isAfter && startsWithMultiplier(plain.slice(end)))
  // "iPhone 15 899 €" may cost 899.
  const isInDoubt =
    /\d \d/.test(price) && !(isBefore ? closes(end) : opens(start))
  if (!isMarked || isInWord || isInDoubt) return

  const lead = text.slice(0, start).replace(HEDGE, "").replace(CONNECTOR, "")
  const tail = text.slice(end).replace(/^ each\b/, "")
  return { price, lead, tail, isApart: closes(end) }
}

/** The price in a line of words, if it has exactly one. A bare whole number is none: "Lego 42115". */
export function findPrice(
  text: string,
  currency: string,
  locale: string
): FoundPrice | undefined {
  const plain = plainText(text)
  const usual = [currency, currencyOfLocale(locale)]
  const prices = findAmounts(plain).flatMap((amount) =>
    // The ends of a range, as in "20-30 €".
    /\d ?-$/.test(plain.slice(0, amount.start)) ||
    /^-\p{Sc}?\d/u.test(plain.slice(amount.end))
      ? []
      : (asPrice(amount, text, plain, usual) ?? [])
  )
  return prices.length === 1 ? prices[0] : undefined
}

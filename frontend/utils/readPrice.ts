import { moneySchema } from "@wishlist/contract"
import type { z } from "zod"
import { currencyOfLocale, decimalMarkOf, decimalsOf } from "./money"
import {
  DECIMAL_MARK,
  findAmounts,
  plainText,
  type Amount,
} from "./prices/amounts"
import { hasSymbol, startsWithMultiplier, type Sign } from "./prices/signs"

export type Price = { amount: string | null; currency: string }
type Problem = { problem: string }
export type PriceReading = Price | Problem

const LONGEST_TEXT = 200
const NOT_A_NUMBER = { problem: "Enter one amount in digits, such as 19.99" }
const GROUPED = /^[1-9]\d{0,2}([.,' ])(?:\d{2,3}\1)*\d{3}$/
/** What may stand in a price that has no sign. */
const PLAIN_PARTS = /[\d⁰¹²³⁴-⁹]|\b(?:price|each|incl?|vat|gst|tax)\b/gi
/** Before an amount. A spaced dash after a word, as in "Mug - €5", is no minus. */
const MINUS = /^\P{L}*- ?$|(?: |^\p{L}{1,3}\p{Sc}?)-$/u
/** Words before an amount that make it an estimate or a bound. */
export const HEDGE =
  /(?:[~≈<>]|\b(?:about|around|approx|roughly|ca|circa|under|over|max|up to|(?:less|more) than)\.?) *$/i

/** Null if the signs name no currency, or two. `usual` settles a sign that several share. */
function currencyFor(
  { before, after }: Amount,
  text: string,
  usual: string[]
): string | null {
  // "20k", "50p" and "K50" are not kyats or pulas to most people.
  const isLetter = (sign: Sign): boolean =>
    /^[a-z]\.?$/i.test(sign.text) &&
    !sign.codes.some((code) => usual.includes(code))
  const signs = [before, after].filter(
    (sign): sign is Sign => !!sign && !isLetter(sign)
  )
  // Beside a symbol, "all" or "real" is a word.
  const firm = signs.filter(
    (sign) => hasSymbol(sign.text) || /^[A-Z]{3}$/.test(sign.text)
  )
  const [first, second] = firm.length > 0 ? firm : signs
  const codes = (first?.codes ?? []).filter(
    (code) => second?.codes.includes(code) ?? true
  )
  const named = text.toUpperCase().match(/\b[A-Z]{3}\b/g) ?? []
  return (
    [...named, ...usual].find((code) => codes.includes(code)) ??
    codes[0] ??
    null
  )
}

/** Only a lone mark before three digits, as in 1,250, is in doubt, and only where a currency has three decimals. */
function toDecimal(
  number: string,
  currency: string,
  locale: string
): string | Problem {
  const [, head = "", mark = "", tail = ""] =
    /^(.*)([.,٫])(\d+)$/.exec(number) ?? []
  const mayGroup = mark !== DECIMAL_MARK && GROUPED.test(number)
  const isInDoubt = mayGroup && /^\d+$/.test(head) && decimalsOf(currency) === 3
  if (isInDoubt && mark === "," && decimalMarkOf(locale) === ".") {
    return {
      problem: `In ${currency} that could be ${head}${tail} or ${head}.${tail}. Enter it without the comma`,
    }
  }
  const [whole, decimals] =
    !mark || (mayGroup && !isInDoubt) ? [number, ""] : [head || "0", tail]
  const isWhole = /^\d+$/.test(whole) || GROUPED.test(whole)
  if (!isWhole || (decimals && whole.includes(mark))) return NOT_A_NUMBER
  if (/[1-9]/.test(decimals.slice(2)))
    return { problem: "An amount can have at most two decimals" }
  const units = whole.replace(/\D/g, "").replace(/^0+(?=\d)/, "")
  return `${units}.${decimals.slice(0, 2).padEnd(2, "0")}`
}

/**
 * Reads a price as people type it and shops print it, in any locale's style.
 * Other words may stand around it only if a sign marks the number as money.
 */
export function readPrice(
  typed: string,
  formCurrency: string,
  locale: string,
  range: z.ZodType<string> = moneySchema
): PriceReading {
  if (typed.length > LONGEST_TEXT) return NOT_A_NUMBER
  const text = plainText(typed)
    .replace(/\s+/g, " ")
    .trim()
    // Cents that a shop's page set apart, and a mark with none after it.
    .replace(/(\d[.,]) (?=\d\d\D*$)/, "$1")
    .replace(/(\d)[.,](?= ?\p{Sc}|$)/u, "$1")
  if (!text) return { amount: null, currency: formCurrency }

  const [found, ...others] = findAmounts(text)
  if (!found || others.length > 0) return NOT_A_NUMBER
  const [lead, tail] = [text.slice(0, found.start), text.slice(found.end)]
  if (MINUS.test(lead)) return { problem: "The amount cannot be negative" }

  const usual = [formCurrency, currencyOfLocale(locale)]
  const signed = currencyFor(found, text, usual)
  const isBare = !/[\p{L}\p{N}\p{Sc}]/u.test(text.replace(PLAIN_PARTS, ""))
  const isMultiple =
    !!found.before && startsWithMultiplier((found.after?.text ?? "") + tail)
  if (!(signed || isBare) || isMultiple || HEDGE.test(lead)) return NOT_A_NUMBER

  const currency = signed ?? formCurrency
  const amount = toDecimal(found.number, currency, locale)
  if (typeof amount !== "string") return amount
  const problem = range.safeParse(amount).error?.issues[0]?.message
  return problem ? { problem } : { amount, currency }
}

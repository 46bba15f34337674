import { moneySchema } from "@wishlist/contract"
import { CURRENCIES, decimalMarkOf, decimalsOf } from "./money"

export type Price = { amount: string | null; currency: string }
export type PriceReading = Price | { problem: string }

/** What a sign can stand for. The form's own currency wins if it is among them. */
const SIGNS: Record<string, string[]> = {
  "€": ["EUR"],
  EURO: ["EUR"],
  EUROS: ["EUR"],
  "£": ["GBP", "EGP"],
  $: [
    "USD",
    "CAD",
    "AUD",
    "NZD",
    "MXN",
    "SGD",
    "HKD",
    "TWD",
    "ARS",
    "CLP",
    "COP",
    "BRL",
  ],
  US$: ["USD"],
  CA$: ["CAD"],
  A$: ["AUD"],
  R$: ["BRL"],
  "¥": ["JPY", "CNY"],
  "₹": ["INR"],
  "₩": ["KRW"],
  "₺": ["TRY"],
  "₪": ["ILS"],
  "₴": ["UAH"],
  FR: ["CHF"],
  KR: ["SEK", "NOK", "DKK", "ISK"],
  KČ: ["CZK"],
  ZŁ: ["PLN"],
}

const NOT_A_NUMBER =
  "Enter one amount in digits, such as 19.99. Words can go in the note"
// A sign, the number, a dash that stands for no cents (20.-), a sign.
const SHAPE =
  /^([^\d.,]*?(?:[a-z]\.)?) ?([.,]?\d[\d.,' ]*?)(?:[.,]-+)? ?([^\d.,' -][^\d,]*)?$/i
const GROUPED = /^[1-9]\d{0,2}(?:[.,' ]\d{2,3})*[.,' ]\d{3}$/

function plain(text: string): string {
  return text
    .normalize("NFKC")
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/[\u200e\u200f\u061c]/g, "")
    .replace(/٫/g, ".")
    .replace(/[’٬]/g, "'")
    .replace(/[–—−]/g, "-")
    .replace(/\s+/g, " ")
    .trim()
}

function currencyFor(sign: string, current: string): string | undefined {
  if (!sign) return current
  const name = sign.toUpperCase().replace(/\.$/, "")
  const meant = CURRENCIES.includes(name) ? [name] : SIGNS[name]
  return meant?.includes(current) ? current : meant?.[0]
}

/** Only a lone mark before three digits, as in 1,250, depends on who typed it. */
function splitDecimals(
  number: string,
  currency: string,
  locale: string
): [whole: string, decimals: string] {
  const [, whole = "", mark = "", rest = ""] =
    /^(.*)([.,])(\d*)$/.exec(number) ?? []
  if (!mark || whole.includes(mark)) return [number, ""]
  const mayGroup = rest.length === 3 && /^[1-9]\d{0,2}$/.test(whole)
  const isGrouping =
    mayGroup && (mark !== decimalMarkOf(locale) || decimalsOf(currency) === 0)
  return isGrouping ? [number, ""] : [whole || "0", rest]
}

/** Reads a price as people type and paste it, in any locale's style. */
export function readPrice(
  typed: string,
  formCurrency: string,
  locale: string
): PriceReading {
  const text = plain(typed)
  if (!text) return { amount: null, currency: formCurrency }
  if (/^\D*-/.test(text)) return { problem: "The amount cannot be negative" }

  const [, before = "", number, after = ""] =
    (text.length <= 40 && SHAPE.exec(text)) || []
  const currency = currencyFor(before + after, formCurrency)
  if (!number || !currency) return { problem: NOT_A_NUMBER }

  const [whole, decimals] = splitDecimals(number, currency, locale)
  if (!/^\d+$/.test(whole) && !GROUPED.test(whole))
    return { problem: NOT_A_NUMBER }
  if (/[1-9]/.test(decimals.slice(2))) {
    return {
      problem:
        "Use at most two decimals, and write thousands without a separator",
    }
  }
  const amount = `${Number(whole.replace(/\D/g, ""))}.${decimals.slice(0, 2).padEnd(2, "0")}`
  const problem = moneySchema.safeParse(amount).error?.issues[0]?.message
  return problem ? { problem } : { amount, currency }
}

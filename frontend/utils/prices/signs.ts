import { CURRENCIES } from "../money"
import cldr from "./cldr.json"
import { foldSign } from "./foldSign"

/** `length` includes the gap to the number. `codes` are what it can stand for, the likeliest first. */
export type Sign = { text: string; length: number; codes: string[] }

const LONGEST_SIGN = 32
const SIGNS = new Map(Object.entries(cldr.signs))
const MULTIPLIERS = new Set(cldr.multipliers.split("|"))
/** Two letters of a script that puts spaces between its words. */
const WITHIN_WORD = /^(?:(?![\u0e00-\u0e7f\u3040-\ud7af])[\p{L}\p{M}]){2}$/u

export function hasSymbol(text: string): boolean {
  return /\p{Sc}/u.test(text)
}

function codesFor(text: string): string[] {
  // "AU $" is a sign, and "a $" or "size S $" is not.
  if (hasSymbol(text) && / /.test(text) && !/[A-Z]{2}/.test(text)) return []
  const key = foldSign(text)
  const code = key.toUpperCase()
  const isAbbreviation = text.endsWith(".") && !SIGNS.has(key)
  const listed = SIGNS.get(isAbbreviation ? `${key}.` : key)?.split(" ") ?? []
  if (CURRENCIES.includes(code)) return [code, ...listed]
  if (listed.length > 0) return listed

  // A code or its start, and a symbol: "SGD$", "CAN$".
  const [, start, symbol = ""] =
    /^([A-Z]{2})[A-Z]? ?(\p{Sc})$/u.exec(text) ?? []
  return start ? codesFor(symbol).filter((one) => one.startsWith(start)) : []
}

/** The whole words that touch a number on one side, the longest run first. */
function runsBeside(text: string, side: "before" | "after"): string[] {
  const runs: string[] = []
  for (let length = Math.min(text.length, LONGEST_SIGN); length; length--) {
    const cut = side === "before" ? text.length - length : length
    if (!WITHIN_WORD.test(text.charAt(cut - 1) + text.charAt(cut)))
      runs.push(side === "before" ? text.slice(cut) : text.slice(0, cut))
  }
  return runs
}

export function signBeside(
  text: string,
  side: "before" | "after"
): Sign | undefined {
  const gap = side === "before" ? /[ :]+$/ : /^[ (]+/
  for (const run of runsBeside(text, side)) {
    const sign = run.replace(gap, "")
    const codes = sign && sign === sign.trim() ? codesFor(sign) : []
    if (codes.length > 0) return { text: sign, length: run.length, codes }
  }
}

/** As in "$5k", "₹2 lakh" or "¥3万". */
export function startsWithMultiplier(text: string): boolean {
  return runsBeside(text, "after").some((run) => MULTIPLIERS.has(foldSign(run)))
}

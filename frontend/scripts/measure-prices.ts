// Usage: tsx frontend/scripts/measure-prices.ts <price-parser>/tests/test_price_parsing.py
import fs from "node:fs"
import { LIMITS } from "@wishlist/contract"
import { readPrice } from "../utils/readPrice"

/** The lists that were sampled from shop pages. The others are invented, or hold known failures. */
const SAMPLED =
  /^PRICE_PARSING_EXAMPLES(?:_2|_3|_NO_PRICE|_NO_CURRENCY)? = \[$[^]*?^\]/gm
const TEXT = String.raw`(None|(?:"(?:[^"\\]|\\.)*"\s*)+|'(?:[^'\\]|\\.)*'),\s*`
const EXAMPLE = new RegExp(
  String.raw`^ +Example\(\s*(?:${TEXT}|\([^()]*\),\s*)${TEXT.repeat(3)}(None|[\d.]+)`,
  "gm"
)

function textOf(literal: string): string {
  if (literal === "None") return ""
  return literal
    .slice(1, -1)
    .replace(/"\s+"/g, "")
    .replace(/\\x(..)|\\u(....)/g, (_, byte, unit) =>
      String.fromCharCode(parseInt(byte ?? unit, 16))
    )
    .replace(/\\[nrt]/g, " ")
}

const examples = (
  fs.readFileSync(process.argv[2]!, "utf8").match(SAMPLED) ?? []
)
  .flatMap((list) => [...list.matchAll(EXAMPLE)])
  .map((match) => ({ text: textOf(match[2]!), expected: Number(match[5]) }))

for (const [currency, locale] of [
  ["EUR", "en-GB"],
  ["USD", "de-DE"],
] as const) {
  const counts = {
    examples: examples.length,
    oneAmount: 0,
    read: 0,
    misread: 0,
  }
  for (const { text, expected } of examples) {
    const reading = readPrice(text, currency, locale)
    const amount = "amount" in reading ? reading.amount : null
    if (amount !== null && Number(amount) !== expected) counts.misread++
    const numbers = text.match(/\d+(?:[.,'\s]\s?\d+)*/g) ?? []
    if (numbers.length !== 1 || !(expected <= LIMITS.price)) continue
    counts.oneAmount++
    if (amount !== null && Number(amount) === expected) counts.read++
    else console.log(`Not read: ${text}`)
  }
  console.log(locale, currency, counts)
}

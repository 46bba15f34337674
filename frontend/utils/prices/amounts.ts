import { signBeside, type Sign } from "./signs"

/** A number in a text. `start` and `end` take in its signs. */
export type Amount = {
  number: string
  before?: Sign
  after?: Sign
  start: number
  end: number
}

/** Arabic's decimal mark, which never groups thousands. */
export const DECIMAL_MARK = "٫"

const DIGITS = /(?:\d{1,3}(?: \d{3}(?!\d))+|\d+)(?:[.,'٫]\d+)*/
const RAISED_CENTS = /[.,]?[⁰¹²³⁴-⁹]{2}/
/** "20.-" and "499/-". */
const NO_CENTS = /[.,:/] ?-{1,2}(?!\d)/
const NUMBER = new RegExp(
  `(${DIGITS.source})(?:(${RAISED_CENTS.source})|${NO_CENTS.source})?`,
  "g"
)

function plainCharacter(character: string): string {
  if (/[\s\p{Cf}]/u.test(character)) return " "
  if (/[’ʼ٬]/.test(character)) return "'"
  if (/[‐-—−]/.test(character)) return "-"
  if (/[！-～]/.test(character)) return character.normalize("NFKC")
  // Each script's digits stand in a row, from 0 to 9.
  let value = -1
  const code = character.charCodeAt(0)
  while (/\p{Nd}/u.test(String.fromCharCode(code - value - 1))) value++
  return value < 0 ? character : String(value % 10)
}

/** Western digits and marks, at the positions they had in `text`. */
export function plainText(text: string): string {
  const plain = text.replace(/[^\t -~]/g, plainCharacter)
  // "19€99". With a second sign it would be two amounts.
  return /[€$£][^]*[€$£]/.test(plain)
    ? plain
    : plain.replace(
        /(\d)([€$£](?: (?=\d\d[ *]*$))?)(\d\d)(?![.,]?\d)/,
        `$1${DECIMAL_MARK}$3$2`
      )
}

/** Takes the result of `plainText`. Percentages are passed over. */
export function findAmounts(text: string): Amount[] {
  const amounts: Amount[] = []
  for (const match of text.matchAll(NUMBER)) {
    const [all, digits = "", cents] = match
    const lead = text.slice(amounts.at(-1)?.end, match.index)
    const tail = text.slice(match.index + all.length)
    if (/^ ?%/.test(tail)) continue

    // "$.75", but not "Rs.75".
    const bareMark = /(?:^|[ .\p{Sc}])([.,])$/u.exec(lead)?.[1] ?? ""
    const before = signBeside(
      lead.slice(0, lead.length - bareMark.length),
      "before"
    )
    const sign = signBeside(tail, "after")
    // In "PS5 €499" the sign is the next number's.
    const next = tail.slice(sign?.length)
    const isNexts = (tail.startsWith(" ") ? /^ ?\d/ : /^\d/).test(next)
    const after = isNexts ? undefined : sign
    amounts.push({
      number:
        bareMark +
        digits +
        (cents ? DECIMAL_MARK + cents.slice(-2).normalize("NFKC") : ""),
      before,
      after,
      start: match.index - bareMark.length - (before?.length ?? 0),
      end: match.index + all.length + (after?.length ?? 0),
    })
  }
  return amounts
}

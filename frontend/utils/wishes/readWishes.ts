import { LIMITS } from "@wishlist/contract"
import type { Draft, Reader } from "./draft"
import { readCopiedList, readLines } from "./readLines"
import { readTable } from "./readTable"

/** A wish with every field full, and room for labels and quotes. */
const LONGEST_LINE = 2 * (LIMITS.itemTitle + LIMITS.url + LIMITS.note)
const MOST_LINES = 20 * LIMITS.wishesPerList
const MOST_CHARACTERS = 4_000_000

/** Chats and assistants put these around a table. */
const CODE_FENCE = /^```\w*$/gm

/** Why a text is not read at all. */
export function sizeProblem(text: string): string | null {
  const lines = text.split(/\r\n?|\n/, MOST_LINES + 1)
  if (text.length > MOST_CHARACTERS || lines.length > MOST_LINES)
    return `That is more than a list can hold. Paste at most ${LIMITS.wishesPerList} wishes`
  const long = lines.findIndex((line) => line.length > LONGEST_LINE)
  return long < 0
    ? null
    : `Line ${long + 1} is too long for a wish. Put each wish on a line of its own`
}

/** Every line that holds anything ends up in a draft, apart from a table's header. */
export function readWishes(pasted: string, reader: Reader): Draft[] {
  if (sizeProblem(pasted)) return []
  const text = pasted
    .replace(/\r\n?/g, "\n")
    .replace(/^\ufeff/, "")
    .replace(CODE_FENCE, "")
  return (
    readCopiedList(text, reader) ??
    readTable(text, reader) ??
    readLines(text, reader)
  )
}

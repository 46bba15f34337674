import { isAmount, isLink, namesFields, topsValues } from "./columns"
import { withoutMarker } from "./readLines"
import { readRows, type TableRow } from "./readRows"

const DELIMITERS = ["\t", ";", "|", ","]
/** How many rows a sheet's title may take above the header. */
const PREAMBLE = 6

/** `above` are the rows before the wishes, with a header that is not certainly one. */
type Table = { above: TableRow[]; header: string[]; rows: TableRow[] }

/** Prose has commas too, and so does "Mug 12,99". */
function isRegular(rows: string[][], text: string, delimiter: string): boolean {
  if (delimiter === "\t") {
    // A tab that indents, or follows a bullet, parts no cells.
    const parted = rows.filter(
      (cells) =>
        withoutMarker(cells.join("\t")).includes("\t") ||
        (cells.length === 2 && /^\d+$/.test(cells[0]!))
    )
    return parted.length * 2 >= rows.length
  }
  const [first = []] = rows
  const hasColumnOf = (test: (cell: string) => boolean): boolean =>
    first.some(
      (_, index) =>
        rows.some((cells) => cells[index]) &&
        rows.every((cells) => !cells[index] || test(cells[index]))
    )
  if (
    rows.length < 2 ||
    first.length < 2 ||
    rows.some((cells) => cells.length !== first.length)
  )
    return false
  if (delimiter !== ",") return hasColumnOf(isLink) || hasColumnOf(isAmount)
  const unquoted = text.replace(/"[^"]*"/g, "")
  return (
    !unquoted.includes(", ") &&
    (hasColumnOf(isLink) ||
      (hasColumnOf(isAmount) && !/\d,\d{2,3}(?![\d.])/.test(unquoted)))
  )
}

function tableBy(delimiter: string, text: string): Table | undefined {
  const rows = readRows(text, delimiter)
  const cells = rows.map((row) => row.cells)
  const named = cells.slice(0, PREAMBLE).findIndex(namesFields)
  const below = cells.slice(named + 1)
  const hasNames =
    named >= 0 &&
    !cells.slice(0, named).flat().some(isLink) &&
    below.filter((row) => row.length > 1).length * 2 > below.length
  if (hasNames)
    return {
      above: rows.slice(0, named),
      header: cells[named]!,
      rows: rows.slice(named + 1),
    }

  const first = cells.findIndex((row) => row.filter(Boolean).length > 1)
  const hasHeader =
    first >= 0 && first < PREAMBLE && topsValues(cells.slice(first))
  // Lines without cells are the sheet's title, if the table outweighs them.
  const titles = cells
    .slice(0, Math.ceil(cells.length / 2))
    .findIndex((row) => row.length > 1)
  const start = hasHeader ? first + 1 : Math.max(titles, 0)
  if (isRegular(cells.slice(start), text, delimiter))
    return {
      above: rows.slice(0, start),
      header: hasHeader ? cells[first]! : [],
      rows: rows.slice(start),
    }
}

export function findTable(text: string): Table | undefined {
  for (const delimiter of DELIMITERS) {
    const table = text.includes(delimiter) && tableBy(delimiter, text)
    if (table) return table
  }
}

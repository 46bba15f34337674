import { readPrice } from "../readPrice"
import {
  isAmount,
  isLink,
  namesFields,
  readColumns,
  topsValues,
  type Column,
} from "./columns"
import { addNote, blankDraft, type Draft, type Reader } from "./draft"
import { readLines, withoutMarker } from "./readLines"
import { readRows, type TableRow } from "./readRows"
import { nameFromLink, setTitle, takeFacts } from "./readWish"
import { setField } from "./setField"

const DELIMITERS = ["\t", ";", "|", ","]
/** How many rows a sheet's title may take above the header. */
const PREAMBLE = 6
const TOTAL = /^((grand |sub)?total|sum|summe|gesamt):?$/i
const EMPTY_CELL = /^(|[-–—?]+|n\/?a|#n\/a|none|null)$/i

/** `above` are the rows before the wishes, with a header that is not certainly one. */
type Table = { above: TableRow[]; header: string[]; rows: TableRow[] }

function cellsOf(rows: TableRow[]): string[][] {
  return rows.map(({ cells }) => cells)
}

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
  const cells = cellsOf(rows)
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
  const start = hasHeader ? first + 1 : 0
  if (isRegular(cells.slice(start), text, delimiter))
    return {
      above: rows.slice(0, start),
      header: cells[start - 1] ?? [],
      rows: rows.slice(start),
    }
}

function readRow(
  { line, cells }: TableRow,
  columns: Column[],
  reader: Reader
): Draft {
  // A line that was typed under the rows.
  const [typed] = cells.length === 1 ? readLines(cells[0]!, reader) : []
  if (typed) return { ...typed, line }

  const draft = blankDraft(line, reader)
  const cellOf = (field: Column["field"]): string =>
    cells[columns.findIndex((column) => column.field === field)] ?? ""
  const filled = columns
    .map((column, index) => ({ ...column, text: cells[index] ?? "" }))
    .filter(
      ({ field, text }) =>
        !EMPTY_CELL.test(text) && field !== "title" && field !== "rowNumber"
    )
  // The currency says how the price is read.
  filled.sort(
    (a, b) => Number(b.field === "currency") - Number(a.field === "currency")
  )
  for (const { field, header, text } of filled) {
    if (field && field !== "rowNumber" && setField(draft, field, text, reader))
      continue
    addNote(draft, header ? `${header}: ${text}` : text)
  }
  const title = cellOf("title")
  const hasPrices = columns.some(({ field }) => field === "price")
  setTitle(
    draft,
    hasPrices && !title.includes("://")
      ? title
      : takeFacts(draft, title, reader)
  )
  nameFromLink(draft)
  return cells.some((cell) => TOTAL.test(cell)) && !draft.form.url
    ? { ...draft, doubt: "Looks like a total" }
    : draft
}

/** Rows from a spreadsheet, or delimited text. Null if the text is neither. */
export function readTable(text: string, reader: Reader): Draft[] | null {
  let table: Table | undefined
  for (const delimiter of DELIMITERS)
    if (text.includes(delimiter)) table ??= tableBy(delimiter, text)
  if (!table) return null
  const { above, header } = table
  const rows = table.rows.filter(({ cells }) => cells.join() !== header.join())
  const columns = readColumns(
    header,
    cellsOf(rows).filter((cells) => cells.length > 1)
  )

  // As in "Price (€)".
  const priceHeader =
    columns.find(({ field }) => field === "price")?.header ?? ""
  const unit = readPrice(
    `1 ${priceHeader.split(/[\s([,_]+/).at(-1)}`,
    reader.currency,
    reader.locale
  )
  const inUnit =
    "currency" in unit ? { ...reader, currency: unit.currency } : reader

  return [
    ...above.map(({ line, cells }) => {
      const draft = blankDraft(line, reader)
      setTitle(draft, cells.join(" "))
      return { ...draft, doubt: "Looks like a heading" }
    }),
    ...rows.map((row) => readRow(row, columns, inUnit)),
  ]
}

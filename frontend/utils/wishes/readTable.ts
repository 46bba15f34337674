import { readPrice } from "../readPrice"
import { readColumns, type Column } from "./columns"
import { addNote, blankDraft, type Draft, type Reader } from "./draft"
import { findTable } from "./findTable"
import { readLines } from "./readLines"
import type { TableRow } from "./readRows"
import { nameFromLink, setTitle, takeFacts } from "./readWish"
import { setField } from "./setField"

const TOTAL = /^((grand |sub)?total|sum|summe|gesamt):?$/i
const EMPTY_CELL = /^(|[-–—?]+|n\/?a|#n\/a|none|null)$/i

function readRow(
  { line, cells }: TableRow,
  columns: Column[],
  reader: Reader
): Draft {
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
  const table = findTable(text)
  if (!table) return null
  const { above, header } = table
  const rows = table.rows.filter(({ cells }) => cells.join() !== header.join())
  const columns = readColumns(
    header,
    rows.map(({ cells }) => cells).filter((cells) => cells.length > 1)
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
    ...rows.flatMap((row) =>
      // A row without cells was typed under the table.
      row.cells.length === 1
        ? readLines(row.cells[0]!, reader).map((draft) => ({
            ...draft,
            line: row.line,
          }))
        : readRow(row, columns, inUnit)
    ),
  ]
}

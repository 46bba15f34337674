import { findLinks } from "@wishlist/contract"
import { findAmounts, plainText } from "../prices/amounts"
import { CURRENCIES } from "../money"
import { hasSymbol } from "../prices/signs"
import { fieldNamed, priorityOf, type FieldName } from "./draft"

/** A column without a field goes into the note. */
export type Column = { field?: FieldName | "rowNumber"; header: string }

/** Enough rows to tell what a column holds. */
const SAMPLE = 40

export function isLink(cell: string): boolean {
  const [link] = findLinks(cell)
  return link?.start === 0 && !/\s/.test(cell)
}

/** By its looks alone: one past the cap is still in the price column. */
export function isAmount(cell: string): boolean {
  const plain = plainText(cell)
  const [amount, ...others] = findAmounts(plain)
  if (!amount || others.length > 0) return false
  // "Pen 5" is a title.
  const isWord = /^[A-Za-z][a-z]{2,}$/.test(amount.before?.text ?? "")
  return (
    !isWord &&
    !/\p{L}/u.test(plain.slice(0, amount.start) + plain.slice(amount.end))
  )
}

function isValue(cell: string): boolean {
  return isLink(cell) || isAmount(cell)
}

function isMostly(cells: string[], test: (cell: string) => boolean): boolean {
  return cells.length > 0 && cells.filter(test).length * 2 >= cells.length
}

export function namesFields(cells: string[]): boolean {
  const fields = new Set(cells.map(fieldNamed).filter(Boolean))
  return fields.size > 1 && !cells.some(isValue)
}

/** A header in any language: only words, above a column of links or amounts. */
export function topsValues([cells = [], ...below]: string[][]): boolean {
  if (cells.some((cell) => /\d/.test(cell) || isLink(cell))) return false
  return cells.some((cell, index) => {
    const values = below.slice(0, SAMPLE).flatMap((row) => row[index] || [])
    return cell && values.length > 0 && values.every(isValue)
  })
}

/** Signs and cents mark a price. Among whole numbers, quantities are the smaller. */
function priceScore(cells: string[]): number {
  if (!isMostly(cells, isAmount)) return 0
  const marked = cells.filter((cell) => /\D/.test(cell))
  const largest = Math.max(...cells.map((cell) => Number(cell) || 0))
  return marked.length + 1 - 1 / (largest + 2)
}

/** What each column holds: what its header says, and otherwise what its cells look like. */
export function readColumns(header: string[], rows: string[][]): Column[] {
  const width = rows.reduce(
    (most, row) => Math.max(most, row.length),
    header.length
  )
  const columns = Array.from({ length: width }, (_, index): Column => ({
    header: header[index] ?? "",
  }))
  const samples = columns.map((_, index) =>
    rows.flatMap((row) => row[index] || []).slice(0, SAMPLE)
  )

  /** Gives a field to the free column that scores highest, unless it has one. */
  function assign(
    field: Column["field"],
    score: (cells: string[], header: string) => number | boolean
  ): void {
    if (columns.some((column) => column.field === field)) return
    const scores = columns.map((column, index) =>
      column.field ? 0 : Number(score(samples[index]!, column.header))
    )
    const top = Math.max(...scores)
    if (top > 0) columns[scores.indexOf(top)]!.field = field
  }

  for (const field of new Set(header.map(fieldNamed)))
    if (field) assign(field, (_, name) => fieldNamed(name) === field)
  assign(
    "rowNumber",
    (cells) =>
      cells.length > 1 &&
      cells.every((cell, index) => cell.replace(/[.)]$/, "") === `${index + 1}`)
  )
  assign("url", (cells) => isMostly(cells, isLink))
  assign("currency", (cells) =>
    isMostly(cells, (cell) => CURRENCIES.includes(cell))
  )
  assign("priority", (cells) => cells.length > 1 && cells.every(priorityOf))
  // Under a header such as "Size", whole numbers are no prices.
  assign("price", (cells, name) => {
    const isOther = namesFields(header) && name && !hasSymbol(name)
    return isOther && /^\d*$/.test(cells.join("")) ? 0 : priceScore(cells)
  })
  assign(
    "title",
    (cells) => new Set(cells.filter((cell) => /[^\d\s.,]/.test(cell))).size
  )
  return columns
}

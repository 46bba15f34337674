import { parse } from "papaparse"

export type TableRow = { line: number; cells: string[] }

/** Rows that hold a word or a number, with the line on which each starts. */
export function readRows(text: string, delimiter: string): TableRow[] {
  const quoted = parse<string[]>(text, { delimiter, newline: "\n" })
  // A cell such as "Dune" hardback starts with a quote that quotes nothing.
  const { data } =
    quoted.errors.length === 0
      ? quoted
      : parse<string[]>(text, { delimiter, newline: "\n", fastMode: true })
  let line = 1
  return data.flatMap((cells) => {
    const row = { line, cells: cells.map((cell) => cell.trim()) }
    line += cells.join("").split("\n").length
    return cells.some((cell) => /[^\s:-]/.test(cell)) ? row : []
  })
}

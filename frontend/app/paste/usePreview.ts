import { useCallback, useMemo, useState } from "react"
import { startingCurrency } from "@/api/cache/last-currency"
import { LOCALE } from "@/api/device/locale"
import type { ItemForm } from "@/utils/formSchemas"
import { readWishes } from "@/utils/wishes/readWishes"
import { checked, previewRows, type PreviewRow } from "./previewRows"

export type Preview = {
  rows: PreviewRow[]
  toggle(row: PreviewRow): void
  correct(row: PreviewRow, form: ItemForm): void
}

/** The wishes in a text. Ticks and corrections outlast changes to its other lines. */
export function usePreview(text: string): Preview {
  const [currency] = useState(startingCurrency)
  const [changed, setChanged] = useState<Record<string, PreviewRow>>({})
  const read = useMemo(
    () => previewRows(readWishes(text, { currency, locale: LOCALE })),
    [text, currency]
  )
  const change = useCallback((row: PreviewRow, part: Partial<PreviewRow>) => {
    setChanged((rows) => ({ ...rows, [row.key]: { ...row, ...part } }))
  }, [])

  return {
    rows: useMemo(
      () => read.map((row) => changed[row.key] ?? row),
      [read, changed]
    ),
    toggle: useCallback(
      (row) => change(row, { isTicked: !row.isTicked }),
      [change]
    ),
    correct: useCallback(
      (row, form) =>
        change(row, {
          ...checked(form),
          isTicked: true,
          doubt: undefined,
          remark: undefined,
        }),
      [change]
    ),
  }
}

import type { Exchange, NewExchange } from "@wishlist/contract"
import { useMemo } from "react"
import { keys } from "@/api/cache/keys"
import { startingCurrency } from "@/api/cache/last-currency"
import { queryClient } from "@/api/cache/query-client"
import { LOCALE } from "@/api/device/locale"
import { rest } from "@/api/rest/client"
import { exchangeFormSchema, type ExchangeForm } from "@/utils/formSchemas"
import { amountForEditing } from "@/utils/money"
import { useEditor, type Editor } from "./useEditor"

export function useExchangeEditor(
  exchange: Exchange | undefined,
  onSaved: (id: string) => void
): Editor<ExchangeForm, NewExchange> {
  const initial: ExchangeForm = {
    name: exchange?.name ?? "",
    budget: amountForEditing(exchange?.budget ?? null, LOCALE),
    currency: exchange?.currency ?? startingCurrency(),
    exchangeDate: exchange?.exchangeDate ?? null,
  }
  const schema = useMemo(() => exchangeFormSchema(LOCALE), [])
  return useEditor(schema, initial, async (fields) => {
    const saved = await (exchange
      ? rest.patch<Exchange>(`/exchanges/${exchange.id}`, fields)
      : rest.post<Exchange>("/exchanges", fields))
    queryClient.setQueryData(keys.exchange(saved.id), saved)
    onSaved(saved.id)
  })
}

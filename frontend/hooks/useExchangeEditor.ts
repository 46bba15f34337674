import type { Exchange, NewExchange } from "@wishlist/contract"
import { useMemo } from "react"
import { keys } from "@/api/cache/keys"
import { startingCurrency } from "@/api/cache/last-currency"
import { queryClient } from "@/api/cache/query-client"
import { LOCALE } from "@/api/device/locale"
import { api } from "@/api/rest/client"
import { exchangeFormSchema, type ExchangeForm } from "@/utils/formSchemas"
import { amountForEditing } from "@/utils/money"
import { useEditor, type Editor } from "./useEditor"

function edit(id: string, body: Partial<NewExchange>): Promise<Exchange> {
  return api.patch("/exchanges/{id}", { path: { id }, body })
}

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
  return useEditor(schema, initial, async (fields, { changed, create }) => {
    const saved = await (exchange
      ? edit(exchange.id, changed)
      : create((key) => api.post("/exchanges", { body: fields, key }), edit))
    queryClient.setQueryData(keys.exchange(saved.id), saved)
    onSaved(saved.id)
  })
}

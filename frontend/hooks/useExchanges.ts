import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import type {
  Assignment,
  Exchange,
  ExchangeSummary,
  Exclusion,
  NewExchange,
} from "@wishlist/contract"
import { useMemo } from "react"
import { keys } from "@/api/cache/keys"
import { startingCurrency } from "@/api/cache/last-currency"
import { queryClient, refresh } from "@/api/cache/query-client"
import { LOCALE } from "@/api/device/locale"
import { rest } from "@/api/rest/client"
import { exchangeFormSchema, type ExchangeForm } from "@/utils/formSchemas"
import { amountForEditing } from "@/utils/money"
import { useEditor, type Editor } from "./useEditor"
import { useOverview } from "./useOverview"
import { useTopic } from "./useLive"
import { useWrite } from "./useWrite"

export function useExchanges(): UseQueryResult<ExchangeSummary[]> {
  return useOverview(
    keys.exchanges,
    () => rest.get<ExchangeSummary[]>("/exchanges"),
    ({ id }) => `exchange:${id}`
  )
}

export function useLiveExchange(id: string): UseQueryResult<Exchange> {
  useTopic("exchange", id)
  return useQuery({
    queryKey: keys.exchange(id),
    queryFn: () => rest.get<Exchange>(`/exchanges/${id}`),
  })
}

/** Keyed by the draw, so that a new one never shows the name from the last. */
export function useAssignment({
  id,
  drawnAt,
}: Exchange): UseQueryResult<Assignment> {
  return useQuery({
    queryKey: [...keys.assignment(id), drawnAt],
    queryFn: () => rest.get<Assignment>(`/exchanges/${id}/assignment`),
  })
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
  return useEditor(schema, initial, async (fields) => {
    const saved = await (exchange
      ? rest.patch<Exchange>(`/exchanges/${exchange.id}`, fields)
      : rest.post<Exchange>("/exchanges", fields))
    queryClient.setQueryData(keys.exchange(saved.id), saved)
    onSaved(saved.id)
  })
}

type Exclusions = {
  exclusions: UseQueryResult<Exclusion[]>
  save(exclusions: Exclusion[], onSaved?: () => void): void
  isSaving: boolean
}

export function useExclusions(id: string): Exclusions {
  const { write, isWriting } = useWrite()
  const path = `/exchanges/${id}/exclusions`
  return {
    exclusions: useQuery({
      queryKey: keys.exclusions(id),
      queryFn: () => rest.get<Exclusion[]>(path),
      meta: { isPassing: true },
    }),
    isSaving: isWriting,
    save: (exclusions, onSaved) =>
      write(async () => {
        await rest.put(path, exclusions)
        await refresh(keys.exclusions(id))
        onSaved?.()
      }),
  }
}

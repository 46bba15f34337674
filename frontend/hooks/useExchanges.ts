import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import type {
  Assignment,
  Exchange,
  ExchangeSummary,
  Exclusion,
} from "@wishlist/contract"
import { keys } from "@/api/cache/keys"
import { refresh } from "@/api/cache/query-client"
import { rest } from "@/api/rest/client"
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

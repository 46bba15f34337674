import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import type {
  Assignment,
  Exchange,
  ExchangeSummary,
  Exclusion,
} from "@wishlist/contract"
import { keys } from "@/api/cache/keys"
import { refresh } from "@/api/cache/query-client"
import { api } from "@/api/rest/client"
import { useOverview } from "./useOverview"
import { useTopic } from "./useLive"
import { useWrite } from "./useWrite"

export function useExchanges(): UseQueryResult<ExchangeSummary[]> {
  return useOverview(
    keys.exchanges,
    () => api.get("/exchanges"),
    ({ id }) => `exchange:${id}`
  )
}

export function useLiveExchange(id: string): UseQueryResult<Exchange> {
  useTopic("exchange", id)
  return useQuery({
    queryKey: keys.exchange(id),
    queryFn: () => api.get("/exchanges/{id}", { path: { id } }),
  })
}

/** Keyed by the draw, so that a new one never shows the name from the last. */
export function useAssignment({
  id,
  drawnAt,
}: Exchange): UseQueryResult<Assignment> {
  return useQuery({
    queryKey: [...keys.assignment(id), drawnAt],
    queryFn: () => api.get("/exchanges/{id}/assignment", { path: { id } }),
  })
}

type Exclusions = {
  exclusions: UseQueryResult<Exclusion[]>
  save(exclusions: Exclusion[], onSaved?: () => void): void
  isSaving: boolean
}

export function useExclusions(id: string): Exclusions {
  const { write, isWriting } = useWrite()
  const path = { id }
  return {
    exclusions: useQuery({
      queryKey: keys.exclusions(id),
      queryFn: () => api.get("/exchanges/{id}/exclusions", { path }),
      meta: { isPassing: true },
    }),
    isSaving: isWriting,
    save: (exclusions, onSaved) =>
      write(async () => {
        await api.put("/exchanges/{id}/exclusions", { path, body: exclusions })
        await refresh(keys.exclusions(id))
        onSaved?.()
      }),
  }
}

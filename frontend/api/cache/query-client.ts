import {
  MutationCache,
  QueryCache,
  QueryClient,
  type QueryKey,
} from "@tanstack/react-query"
import type { ItemDetail } from "@wishlist/contract"
import { showToast } from "@/api/overlays"
import { hasCode, logIfUnexpected, messageOf } from "@/api/rest/api-error"
import { keys } from "./keys"

export const queryClient = new QueryClient({
  defaultOptions: {
    // Kept for good, since the cache is what opens offline.
    queries: {
      gcTime: Infinity,
      retry: false,
      refetchOnReconnect: "always",
      refetchOnWindowFocus: false,
    },
    mutations: { gcTime: 0, networkMode: "always" },
  },
  queryCache: new QueryCache({
    onError(error, query) {
      logIfUnexpected(error)
      if (hasCode(error, "not_found")) forget(query.queryKey)
    },
  }),
  // Mutations are forms, which show their other failures in place.
  mutationCache: new MutationCache({
    onError(error) {
      if (hasCode(error, "offline")) showToast(messageOf(error))
    },
  }),
})

/** Drops what is known of something that the person can no longer open. */
export function forget(queryKey: QueryKey): void {
  const cache = queryClient.getQueryCache()
  for (const query of cache.findAll({ queryKey })) {
    if (query.getObserversCount() > 0) query.setState({ data: undefined })
    else cache.remove(query)
  }
  if (queryKey[0] !== "list" || queryKey.length > 2) return
  for (const [, item] of queryClient.getQueriesData<ItemDetail>({
    queryKey: ["item"],
  })) {
    if (item && item.listId === queryKey[1]) forget(keys.item(item.id))
  }
}

/** Refetches what is on screen. A read under way may predate the change, so it finishes first. */
export async function refresh(
  queryKey: QueryKey,
  exact = false
): Promise<void> {
  const queries = queryClient
    .getQueryCache()
    .findAll({ queryKey, exact, fetchStatus: "fetching" })
  await Promise.allSettled(queries.map((query) => query.promise))
  await queryClient.invalidateQueries(
    { queryKey, exact },
    { cancelRefetch: false }
  )
}

/** Changes cached data in place, without a request. */
export function patch<T>(queryKey: QueryKey, change: (data: T) => T): void {
  queryClient.setQueryData<T>(queryKey, (data) => data && change(data))
  if (queryClient.isFetching({ queryKey, exact: true }))
    void refresh(queryKey, true)
}

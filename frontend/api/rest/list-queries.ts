import { type UseQueryOptions } from "@tanstack/react-query"
import type { ListDetail, ListSummary } from "@wishlist/contract"
import { keys } from "@/api/cache/keys"
import { queryClient } from "@/api/cache/query-client"
import { api } from "./client"

export function fetchList(id: string): Promise<ListDetail> {
  return api.get("/lists/{id}", { path: { id } })
}

export function listQuery(id: string): UseQueryOptions<ListDetail> {
  return { queryKey: keys.list(id), queryFn: () => fetchList(id) }
}

/** A cached list that is not among these is asked for again, and a 404 takes it out of the cache. */
export async function fetchLists(): Promise<ListSummary[]> {
  const lists = await api.get("/lists")
  const listed = new Set(lists.map(({ id }) => id))
  for (const { queryKey, state } of queryClient
    .getQueryCache()
    .findAll({ queryKey: ["list"] })) {
    const id = queryKey[1] as string
    if (queryKey.length > 2 || !state.data || listed.has(id)) continue
    void queryClient.prefetchQuery({
      queryKey: keys.list(id),
      queryFn: () => fetchList(id),
    })
  }
  return lists
}

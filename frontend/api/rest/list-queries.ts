import type { ListDetail, ListSummary } from "@wishlist/contract"
import { keys } from "@/api/cache/keys"
import { queryClient } from "@/api/cache/query-client"
import { rest } from "./client"

export function fetchList(id: string): Promise<ListDetail> {
  return rest.get(`/lists/${id}`)
}

/** A cached list that is not among these is asked for again, and a 404 takes it out of the cache. */
export async function fetchLists(): Promise<ListSummary[]> {
  const lists = await rest.get<ListSummary[]>("/lists")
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

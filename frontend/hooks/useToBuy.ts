import { notifyManager } from "@tanstack/react-query"
import type { ListDetail, ListSummary } from "@wishlist/contract"
import { useMemo, useSyncExternalStore } from "react"
import { shallow } from "zustand/shallow"
import { keys } from "@/api/cache/keys"
import { cached, queryClient } from "@/api/cache/query-client"
import { claimsQuery } from "@/api/rest/list-queries"
import type { Loadable } from "@/components/Loaded"
import { gatherGifts, withoutGift, type Gift } from "@/utils/toBuy"
import { useLists } from "./useLists"
import { useOverview } from "./useOverview"

let lastLists: ListDetail[] = []

function watchCache(onChange: () => void): () => void {
  return queryClient
    .getQueryCache()
    .subscribe(notifyManager.batchCalls(onChange))
}

/** The same array for as long as no list changes. */
function readLists(): ListDetail[] {
  const lists = cached<ListDetail>("list")
  if (!shallow(lists, lastLists)) lastLists = lists
  return lastLists
}

export type ToBuy = { gifts: Gift[]; nothingYetFor: ListSummary[] }

export function useToBuy(): Loadable<ToBuy> & { fetchedAt: number } {
  const claims = useOverview(
    claimsQuery.queryKey,
    claimsQuery.queryFn,
    ({ list }) => `list:${list.id}`
  )
  const summaries = useLists().data
  const lists = useSyncExternalStore(watchCache, readLists)

  const data = useMemo(() => {
    const gifts = gatherGifts(lists, claims.data ?? [])
    // Without the server's word, "Nothing to buy" would be a guess.
    if (!claims.data && gifts.length === 0) return undefined
    return { gifts, nothingYetFor: withoutGift(summaries ?? [], lists) }
  }, [lists, claims.data, summaries])

  const readAt = lists.map(
    ({ id }) => queryClient.getQueryState(keys.list(id))?.dataUpdatedAt ?? 0
  )
  return {
    data,
    error: claims.error,
    refetch: claims.refetch,
    fetchedAt: claims.dataUpdatedAt || Math.max(0, ...readAt),
  }
}

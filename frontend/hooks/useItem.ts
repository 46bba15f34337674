import { useQuery } from "@tanstack/react-query"
import type {
  GiverItem,
  HistoryEntry,
  ListDetail,
  OwnerItem,
} from "@wishlist/contract"
import { useState } from "react"
import { keys } from "@/api/cache/keys"
import { cached, refresh } from "@/api/cache/query-client"
import { dropItem, storeItem } from "@/api/cache/updates"
import { askFirst, showToast, type MenuAction } from "@/api/overlays"
import { ApiError } from "@/api/rest/api-error"
import { api } from "@/api/rest/client"
import { isCurrent, itemQuery, listQuery } from "@/api/rest/list-queries"
import type { Loadable } from "@/components/Loaded"
import { myClaim } from "@/utils/giftState"
import { useIsOnline } from "./useIsOnline"
import { useTopic } from "./useLive"
import { useWrite } from "./useWrite"

export type ItemInList = {
  item: OwnerItem | GiverItem
  list: ListDetail
  history: HistoryEntry[]
}

function rowIn(
  list: ListDetail | undefined,
  id: string
): OwnerItem | undefined {
  return list?.items.find((item) => item.id === id)
}

/** The item is its row in the cached list, so it opens at once, offline too, and never differs from it. */
export function useLiveItem(
  id: string
): Loadable<ItemInList> & { fetchedAt: number } {
  const isOnline = useIsOnline()
  useTopic("item", id)
  const detail = useQuery(itemQuery(id))

  const [knownListId, setListId] = useState(
    () => cached<ListDetail>("list").find((list) => rowIn(list, id))?.id
  )
  const listId = knownListId ?? detail.data?.listId
  if (listId !== knownListId) setListId(listId)
  useTopic("list", listId)
  // The list's own screen may be keeping it fresh. If not, subscribing refetches it.
  const list = useQuery({
    ...listQuery(listId ?? ""),
    enabled: !!listId,
    staleTime: Infinity,
  })

  const item = rowIn(list.data, id)
  const told = detail.data
  // Offline, a history that is older than the row would contradict it.
  const history =
    told && "history" in told && (isOnline || isCurrent(told))
      ? told.history
      : []
  const isGone = list.data && !list.isFetching && !detail.isFetching && isOnline
  return {
    data: item && list.data && { item, list: list.data, history },
    error: detail.error ?? list.error ?? (isGone && ApiError.of("not_found")),
    refetch: () => Promise.all([detail.refetch(), listId && list.refetch()]),
    fetchedAt: list.dataUpdatedAt,
  }
}

/** The owner's question never varies, since it must not hint at a reservation. */
export function useDeleteItem(): (
  item: OwnerItem | GiverItem,
  onDeleted?: () => void
) => void {
  const { write } = useWrite()
  return (item, onDeleted) =>
    askFirst(
      {
        title:
          "claims" in item && item.isSuggestion
            ? "Delete this suggestion?"
            : "Delete this wish?",
        message: `“${item.title}” is taken off the list.`,
        confirmLabel: "Delete",
        isDanger: true,
      },
      () =>
        write(async () => {
          await api.delete("/items/{id}", { path: { id: item.id } })
          onDeleted?.()
          // Whoever had reserved it still sees it, as removed.
          if ("claims" in item && myClaim(item))
            await refresh(keys.list(item.listId), true)
          else dropItem(item.listId, item.id)
        }, item.id)
    )
}

/** "Received" or its undo, for an owner or keeper. It reads the same whatever givers did. */
export function useReceivedAction(): (item: OwnerItem) => MenuAction {
  const { write } = useWrite()
  return ({ id, isReceived }) => ({
    label: isReceived ? "Undo received" : "Mark received",
    icon: isReceived ? "undo" : "package-variant-closed-check",
    onPress: () =>
      write(async () => {
        const body = { isReceived: !isReceived }
        storeItem(await api.patch("/items/{id}", { path: { id }, body }))
        showToast(isReceived ? "Back on the list" : "Moved to Received")
      }, `${id} ${isReceived}`),
  })
}

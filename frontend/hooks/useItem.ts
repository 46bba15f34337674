import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import type {
  GiverItem,
  ItemDetail,
  ListDetail,
  OwnerItem,
} from "@wishlist/contract"
import { keys } from "@/api/cache/keys"
import { queryClient, refresh } from "@/api/cache/query-client"
import { dropItem } from "@/api/cache/updates"
import { askFirst } from "@/api/overlays"
import { rest } from "@/api/rest/client"
import { myClaim } from "@/utils/giftState"
import { useTopic } from "./useLive"
import { useWrite } from "./useWrite"

function cachedRow(id: string): { item?: ItemDetail; fetchedAt?: number } {
  for (const { state } of queryClient
    .getQueryCache()
    .findAll({ queryKey: ["list"] })) {
    const row = (state.data as Partial<ListDetail> | undefined)?.items?.find(
      (item) => item.id === id
    )
    if (row)
      return {
        item: "claims" in row ? { ...row, history: [] } : row,
        fetchedAt: state.dataUpdatedAt,
      }
  }
  return {}
}

/** Starts from the item's row in a cached list, so it opens at once, and offline. */
export function useLiveItem(id: string): UseQueryResult<ItemDetail> {
  useTopic("item", id)
  return useQuery({
    queryKey: keys.item(id),
    queryFn: () => rest.get<ItemDetail>(`/items/${id}`),
    initialData: () => cachedRow(id).item,
    initialDataUpdatedAt: () => cachedRow(id).fetchedAt,
  })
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
          "claims" in item ? "Delete this suggestion?" : "Delete this wish?",
        message: `“${item.title}” is taken off the list.`,
        confirmLabel: "Delete",
        isDanger: true,
      },
      () =>
        write(async () => {
          await rest.delete(`/items/${item.id}`)
          onDeleted?.()
          // An author who reserved their suggestion still sees it, as withdrawn.
          if ("claims" in item && myClaim(item))
            await refresh(keys.list(item.listId))
          else dropItem(item.listId, item.id)
        })
    )
}

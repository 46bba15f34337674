import type { OwnerItem } from "@wishlist/contract"
import { keys } from "@/api/cache/keys"
import { refresh } from "@/api/cache/query-client"
import { patchItems } from "@/api/cache/updates"
import type { MenuAction } from "@/api/overlays"
import { rest } from "@/api/rest/client"
import { useWrite } from "./useWrite"

type Reorder = {
  move(itemId: string, toIndex: number): void
  /** The same by menu, for those who cannot drag. */
  movesFor(item: OwnerItem): MenuAction[]
}

/** A move shows at once, and is taken back if it fails. */
export function useReorder({
  id: listId,
  items,
}: {
  id: string
  items: OwnerItem[]
}): Reorder {
  const { write } = useWrite()

  function arrange(order: OwnerItem[]): void {
    patchItems(listId, () =>
      order.map((item, index) => ({ ...item, sort: index + 1 }))
    )
  }

  function move(itemId: string, toIndex: number): void {
    const order = items.filter(({ id }) => id !== itemId)
    order.splice(toIndex, 0, ...items.filter(({ id }) => id === itemId))
    write(async () => {
      arrange(order)
      try {
        await rest.put(`/lists/${listId}/order`, {
          itemIds: order.map(({ id }) => id),
        })
      } catch (error) {
        arrange(items)
        void refresh(keys.list(listId))
        throw error
      }
    })
  }

  return {
    move,
    movesFor(item) {
      const index = items.indexOf(item)
      const moves = [
        {
          label: "Move to top",
          icon: "arrow-collapse-up",
          to: index > 1 ? 0 : -1,
        },
        { label: "Move up", icon: "arrow-up", to: index - 1 },
        { label: "Move down", icon: "arrow-down", to: index + 1 },
      ] as const
      return moves
        .filter(({ to }) => to >= 0 && to < items.length)
        .map(({ to, ...action }) => ({
          ...action,
          onPress: () => move(item.id, to),
        }))
    },
  }
}

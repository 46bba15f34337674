import type { ListDetail, OwnerItem } from "@wishlist/contract"
import { keys } from "@/api/cache/keys"
import { queryClient, refresh } from "@/api/cache/query-client"
import { patchItems } from "@/api/cache/updates"
import type { MenuAction } from "@/api/overlays"
import { api } from "@/api/rest/client"
import { openWishes } from "@/utils/describeList"
import { useWrite } from "./useWrite"

type Reorder = {
  move(itemId: string, toIndex: number): void
  /** The same by menu, for those who cannot drag. */
  movesFor(item: OwnerItem): MenuAction[]
}

/** For each list, the latest order that the server has not confirmed. */
const unsaved = new Map<string, string[]>()

function shownOrder(listId: string): string[] {
  const list = queryClient.getQueryData<ListDetail>(keys.list(listId))
  return openWishes(list ?? { items: [] }).map(({ id }) => id)
}

/** Wishes that `order` does not know of come after it. */
function show(listId: string, order: string[]): void {
  const shown = new Set(shownOrder(listId))
  const ids = [...new Set([...order.filter((id) => shown.has(id)), ...shown])]
  if (ids.join() === [...shown].join()) return
  patchItems(listId, (items) => {
    const byId = new Map(items.map((item) => [item.id, item]))
    return [
      ...ids.map((id, index) => ({ ...byId.get(id)!, sort: index + 1 })),
      ...items.filter(({ id }) => !shown.has(id)),
    ]
  })
}

/** One request at a time, until the latest order is saved. */
async function save(listId: string, before: string[]): Promise<void> {
  let saved = before
  // Meanwhile the list may be read again, in an order that lacks the latest moves.
  const stop = queryClient
    .getQueryCache()
    .subscribe(
      ({ type }) => type === "updated" && show(listId, unsaved.get(listId)!)
    )
  try {
    while (saved !== unsaved.get(listId)) {
      const order = unsaved.get(listId)!
      await api.put("/lists/{id}/order", {
        path: { id: listId },
        body: { itemIds: shownOrder(listId) },
      })
      saved = order
    }
  } finally {
    stop()
    unsaved.delete(listId)
    show(listId, saved)
    void refresh(keys.list(listId))
  }
}

/** A move shows at once, and is taken back if it fails. */
export function useReorder({ id: listId }: { id: string }): Reorder {
  const { writeInTurn } = useWrite()

  function move(itemId: string, toIndex: number): void {
    const before = shownOrder(listId)
    const order = before.filter((id) => id !== itemId)
    order.splice(toIndex, 0, itemId)
    const isSaving = unsaved.has(listId)
    unsaved.set(listId, order)
    show(listId, order)
    if (!isSaving) writeInTurn(() => save(listId, before))
  }

  return {
    move,
    movesFor(item) {
      const order = shownOrder(listId)
      const index = order.indexOf(item.id)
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
        .filter(({ to }) => index >= 0 && to >= 0 && to < order.length)
        .map(({ to, ...action }) => ({
          ...action,
          onPress: () => move(item.id, to),
        }))
    },
  }
}

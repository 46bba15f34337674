import type { InfiniteData } from "@tanstack/react-query"
import type {
  Claim,
  GiverItem,
  GiverList,
  ItemDetail,
  ListDetail,
  Message,
  OwnClaim,
  OwnerItem,
} from "@wishlist/contract"
import { keys } from "./keys"
import { patch, queryClient } from "./query-client"

// Replies and live events carry what changed, so neither sets off a read of the whole list.

function inListOrder(
  a: OwnerItem | GiverItem,
  b: OwnerItem | GiverItem
): number {
  const rank = (item: OwnerItem | GiverItem): number =>
    Number("isSuggestion" in item && item.isSuggestion)
  return rank(a) - rank(b) || a.sort - b.sort
}

export function patchItems(
  listId: string,
  change: (items: OwnerItem[]) => OwnerItem[]
): void {
  patch<ListDetail>(
    keys.list(listId),
    (list) => ({ ...list, items: change(list.items) }) as ListDetail
  )
}

export function storeItem(item: ItemDetail): void {
  patch(keys.item(item.id), () => item)
  const { history: _history, ...row } = item as ItemDetail & {
    history?: unknown
  }
  patchItems(item.listId, (items) =>
    [...items.filter(({ id }) => id !== item.id), row].sort(inListOrder)
  )
}

export function dropItem(listId: string, itemId: string): void {
  patchItems(listId, (items) => items.filter(({ id }) => id !== itemId))
}

/** Null for a claim that was released. */
export function storeMyClaim(
  listId: string,
  itemId: string,
  claim: Claim | null
): void {
  function withClaim<T extends GiverItem>(item: T): T {
    const claims = item.claims.flatMap((other) =>
      other.isMine ? (claim ?? []) : other
    )
    return {
      ...item,
      claims: claim && !claims.includes(claim) ? [...claims, claim] : claims,
    }
  }
  patch<GiverItem>(keys.item(itemId), withClaim)
  patch<GiverList>(keys.list(listId), (list) => ({
    ...list,
    items: list.items.flatMap((item) => {
      if (item.id !== itemId) return item
      return item.isRemoved && !claim ? [] : withClaim(item)
    }),
  }))
  patch<OwnClaim[]>(keys.claims, (claims) =>
    claims.flatMap((own) =>
      own.item.id !== itemId ? own : claim ? { ...own, ...claim } : []
    )
  )
}

export type ThreadPage = { messages: Message[]; hasOlder: boolean }

export function storeMessage(
  kind: "list" | "item",
  id: string,
  message: Message
): void {
  patch<InfiniteData<ThreadPage>>(keys.thread(kind, id), (thread) => {
    const [newest, ...older] = thread.pages
    // One's own message comes twice, as a reply and as an event.
    if (!newest || newest.messages.some((known) => known.id === message.id))
      return thread
    return {
      ...thread,
      pages: [{ ...newest, messages: [...newest.messages, message] }, ...older],
    }
  })
}

export function storeList(list: ListDetail): void {
  queryClient.setQueryData(keys.list(list.id), list)
}

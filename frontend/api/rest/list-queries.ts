import { replaceEqualDeep } from "@tanstack/react-query"
import type {
  ItemDetail,
  ListDetail,
  OwnClaim,
  OwnerItem,
} from "@wishlist/contract"
import { keys } from "@/api/cache/keys"
import {
  cached,
  forgetTraces,
  queryClient,
  refresh,
  reread,
  type Read,
} from "@/api/cache/query-client"
import { rowOf, withLaterChanges } from "@/api/cache/updates"
import { live } from "@/api/socket/live-connection"
import { giftsOn, type Gift } from "@/utils/toBuy"
import { api } from "./client"

// Only a list's own reply says what its items are. Another reply that differs has the list read again.

function isSame(a: unknown, b: unknown): boolean {
  return replaceEqualDeep(a, b) === a
}

function cachedList(id: string): ListDetail | undefined {
  return queryClient.getQueryData(keys.list(id))
}

export function listQuery(id: string): Read<ListDetail> {
  return {
    queryKey: keys.list(id),
    async queryFn() {
      await live.subscribed(`list:${id}`)
      const list = await withLaterChanges(id, () =>
        api.get("/lists/{id}", { path: { id } })
      )
      if (list.role === "owner" && cachedList(id)?.role === "participant") {
        forgetTraces(id)
        for (const key of [["item"], keys.lists, keys.inbox]) void refresh(key)
      }
      return list
    },
  }
}

/** False when the item's row in the cached list says something else. */
export function isCurrent(item: ItemDetail): boolean {
  const rows: OwnerItem[] | undefined = cachedList(item.listId)?.items
  return (
    !rows ||
    isSame(
      rows.find(({ id }) => id === item.id),
      rowOf(item)
    )
  )
}

/** Read for the item's history, and to learn which list it is on. */
export function itemQuery(id: string): Read<ItemDetail> {
  return {
    queryKey: keys.item(id),
    async queryFn() {
      await live.subscribed(`item:${id}`)
      const item = await api.get("/items/{id}", { path: { id } })
      if (!isCurrent(item)) void reread(listQuery(item.listId))
      return item
    },
  }
}

function essenceOf(gifts: Gift[]): object {
  return Object.fromEntries(
    gifts.map(({ item, list }) => [
      item.id,
      [item, list.title, list.eventDate, list.holders, list.canOpen],
    ])
  )
}

/** Also fetches each list that holds a claim, so that its details open in a shop with no signal. */
export const claimsQuery: Read<OwnClaim[]> = {
  queryKey: keys.claims,
  async queryFn() {
    const claims = await api.get("/claims")
    const ids = new Set([
      ...claims.filter(({ list }) => list.canOpen).map(({ list }) => list.id),
      ...cached<ListDetail>("list").map(({ id }) => id),
    ])
    for (const id of ids) {
      const list = cachedList(id)
      const told = claims.filter((claim) => claim.list.id === id)
      if (!list || !isSame(essenceOf(giftsOn(list)), essenceOf(told)))
        void reread(listQuery(id))
    }
    return claims
  },
}

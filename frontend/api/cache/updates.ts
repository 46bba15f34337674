import type { InfiniteData } from "@tanstack/react-query"
import type {
  Claim,
  GiverItem,
  ItemDetail,
  ListDetail,
  Message,
  OwnClaim,
  OwnerItem,
} from "@wishlist/contract"
import { keys } from "./keys"
import { amend, patch, queryClient } from "./query-client"

// An item's one home is its cached list: the row, the detail and To buy all read it there.
// Replies and live events carry what changed, so neither sets off a read of the whole list.

function inListOrder(
  a: OwnerItem | GiverItem,
  b: OwnerItem | GiverItem
): number {
  const rank = (item: OwnerItem | GiverItem): number =>
    Number("isSuggestion" in item && item.isSuggestion)
  return rank(a) - rank(b) || a.sort - b.sort
}

type Change = (list: ListDetail) => ListDetail

/** For each read of a list that is under way, the changes that its reply may predate. */
const readings = new Set<{ listId: string; changes: Change[] }>()

export async function withLaterChanges(
  listId: string,
  read: () => Promise<ListDetail>
): Promise<ListDetail> {
  const reading = { listId, changes: [] as Change[] }
  readings.add(reading)
  const reply = await read().finally(() => readings.delete(reading))
  return reading.changes.reduce((list, change) => change(list), reply)
}

function changeList(listId: string, change: Change): void {
  for (const reading of readings)
    if (reading.listId === listId) reading.changes.push(change)
  amend(keys.list(listId), change)
}

function withItems(list: ListDetail, items: OwnerItem[]): ListDetail {
  return { ...list, items } as ListDetail
}

export function patchItems(
  listId: string,
  change: (items: OwnerItem[]) => OwnerItem[]
): void {
  patch<ListDetail>(keys.list(listId), (list) =>
    withItems(list, change(list.items))
  )
}

export function rowOf(item: ItemDetail): OwnerItem | GiverItem {
  if (!("history" in item)) return item
  const { history, ...row } = item
  return row
}

export function storeItem(item: ItemDetail): void {
  patch(keys.item(item.id), () => item)
  changeList(item.listId, (list) => {
    // Around a giver's becoming an owner, the two may be from either side of it.
    if ("claims" in item === (list.role === "owner")) return list
    const others = list.items.filter(({ id }) => id !== item.id)
    return withItems(list, [...others, rowOf(item)].sort(inListOrder))
  })
}

export function dropItem(listId: string, itemId: string): void {
  changeList(listId, (list) =>
    withItems(
      list,
      list.items.filter(({ id }) => id !== itemId)
    )
  )
}

/** Null for a claim that was released. */
export function storeMyClaim(
  { id: itemId, listId }: OwnerItem,
  claim: Claim | null
): void {
  function withClaim(item: GiverItem): GiverItem {
    const claims = item.claims.flatMap((other) =>
      other.isMine ? (claim ?? []) : other
    )
    return {
      ...item,
      claims: claim && !claims.includes(claim) ? [...claims, claim] : claims,
    }
  }
  changeList(listId, (list) => {
    if (list.role === "owner") return list
    const items = list.items.flatMap((item) => {
      if (item.id !== itemId) return item
      return item.isRemoved && !claim ? [] : withClaim(item)
    })
    return withItems(list, items)
  })
  patch<OwnClaim[]>(keys.claims, (claims) =>
    claims.flatMap((own) => {
      if (own.item.id !== itemId) return own
      return claim ? { ...own, ...claim, item: withClaim(own.item) } : []
    })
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

import type {
  ExchangeSummary,
  ItemDetail,
  ListDetail,
  ListSummary,
  OwnClaim,
} from "@wishlist/contract"
import { keys } from "@/api/cache/keys"
import {
  cached,
  forget,
  keepRows,
  queryClient,
  refresh,
  reread,
  type Read,
} from "@/api/cache/query-client"
import { api } from "./client"
import { claimsQuery } from "./list-queries"

type Holding = { id: string; role?: string }

/** The lists of which this device holds anything, with the role that it was fetched under. */
function holdings(): Holding[] {
  const claims = queryClient.getQueryData<OwnClaim[]>(keys.claims) ?? []
  const drafts = queryClient
    .getQueriesData({ queryKey: ["list"] })
    .filter(([[, , part], text]) => part === "draft" && text)
  return [
    ...cached<ListDetail>("list"),
    ...(queryClient.getQueryData<ListSummary[]>(keys.lists) ?? []),
    ...cached<ItemDetail>("item").map(({ listId }) => ({ id: listId })),
    ...drafts.map(([[, id]]) => ({ id: id as string })),
    ...claims.flatMap(({ list }) => (list.canOpen ? { id: list.id } : [])),
  ]
}

async function dropLostLists(): Promise<null> {
  // Taken first, since a list that is joined meanwhile may be missing from the reply.
  const held = holdings()
  if (held.length === 0) return null
  const roles = new Map(
    (await api.get("/access")).map(({ listId, role }) => [listId, role])
  )
  const lost = new Set<string>()
  for (const { id, role } of held) {
    const now = roles.get(id)
    if (!now || (now === "owner" && role === "participant")) lost.add(id)
    else if (role && role !== now) void refresh(keys.list(id))
  }
  keepRows<OwnClaim>(keys.claims, ({ list }) => roles.get(list.id) !== "owner")
  for (const item of cached<ItemDetail>("item"))
    if ("claims" in item && roles.get(item.listId) === "owner")
      lost.add(item.listId)
  if (lost.size === 0) return null

  const hadGifts = cached<ListDetail>("list").some(({ id }) => lost.has(id))
  for (const id of lost) forget(keys.list(id))
  // What is on screen learns why it is empty.
  for (const key of [["list"], ["item"], keys.lists, keys.inbox])
    void refresh(key)
  // Claims made through an exchange outlast its closing.
  if (hadGifts || queryClient.getQueryData(keys.claims))
    void reread(claimsQuery)
  return null
}

const exchangesQuery: Read<ExchangeSummary[]> = {
  queryKey: keys.exchanges,
  queryFn: () => api.get("/exchanges"),
}

/** Each cached assignment's exchange, and the draw that it is from. */
function assignments(): { id: string; drawnAt: unknown }[] {
  return queryClient
    .getQueriesData({ queryKey: ["exchange"] })
    .filter(([[, , part], data]) => part === "assignment" && data)
    .map(([[, id, , drawnAt]]) => ({ id: id as string, drawnAt }))
}

/** Takes out of cache and storage whatever the person can no longer open. */
export async function checkAccess(): Promise<void> {
  await Promise.all([
    reread({
      queryKey: keys.access,
      queryFn: dropLostLists,
    }),
    assignments().length > 0 && reread(exchangesQuery),
  ])
}

/** Drops an assignment as soon as any reply tells of another draw. Returns a function that stops that. */
export function watchDraws(): () => void {
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== "updated" || event.action.type !== "success") return
    const { queryKey, state } = event.query
    const [subject, exchangeId, part] = queryKey
    const isOverview = subject === "exchanges"
    if (!isOverview && (subject !== "exchange" || part)) return

    const told = [state.data].flat() as ExchangeSummary[]
    for (const { id, drawnAt } of assignments()) {
      if (!isOverview && id !== exchangeId) continue
      const now = told.find((exchange) => exchange.id === id)
      if (now?.drawnAt === drawnAt) continue
      // The cached exchange would still name the old draw.
      forget(isOverview ? keys.exchange(id) : [...keys.assignment(id), drawnAt])
      if (isOverview) void refresh(keys.exchange(id))
      void checkAccess()
    }
  })
}

import {
  QueryCache,
  QueryClient,
  replaceEqualDeep,
  type QueryFilters,
  type QueryKey,
} from "@tanstack/react-query"
import type {
  InboxEntry,
  ItemDetail,
  ListDetail,
  ListSummary,
  OwnClaim,
} from "@wishlist/contract"
import { currentToken } from "@/api/auth/session-store"
import { hasCode, logIfUnexpected } from "@/api/rest/api-error"
import { keys } from "./keys"

export const queryClient = new QueryClient({
  defaultOptions: {
    // Kept for good, since the cache is what opens offline.
    queries: {
      gcTime: Infinity,
      retry: false,
      refetchOnReconnect: "always",
      refetchOnWindowFocus: false,
    },
  },
  queryCache: new QueryCache({
    onError(error, query) {
      logIfUnexpected(error)
      if (hasCode(error, "not_found")) forget(query.queryKey)
    },
  }),
})

function drop(queryKey: QueryKey): void {
  const cache = queryClient.getQueryCache()
  for (const query of cache.findAll({ queryKey })) {
    if (query.getObserversCount() === 0) cache.remove(query)
    else {
      // A reply under way would bring the data back.
      if (query.state.fetchStatus !== "idle") query.reset()
      query.setState({ data: undefined })
    }
  }
}

/** Drops what is known of something that the person can no longer open. */
export function forget(queryKey: QueryKey): void {
  if (queryKey[0] === "list" && queryKey.length === 2)
    forgetTraces(queryKey[1] as string)
  drop(queryKey)
}

/** Drops all that tells of a list, other than the list itself. */
export function forgetTraces(listId: string): void {
  const rows = queryClient.getQueryData<ListDetail>(keys.list(listId))?.items
  for (const item of [...(rows ?? []), ...cached<ItemDetail>("item")])
    if (item.listId === listId) drop(keys.item(item.id))
  drop(keys.thread("list", listId))
  drop(keys.draft("list", listId))
  drop(keys.invites(listId))
  keepRows<ListSummary>(keys.lists, ({ id }) => id !== listId)
  // A claim can outlast access, once an exchange is closed.
  keepRows<OwnClaim>(
    keys.claims,
    ({ list }) => list.id !== listId || !list.canOpen
  )
  keepRows<InboxEntry>(keys.inbox, (entry) => entry.listId !== listId)
  queryClient.removeQueries({ queryKey: ["group"], type: "inactive" })
}

/** Every list, item or exchange that is in the cache. */
export function cached<T>(kind: "list" | "item" | "exchange"): T[] {
  return queryClient
    .getQueriesData<T>({ queryKey: [kind] })
    .flatMap(([key, data]) => (key.length === 2 && data ? [data] : []))
}

/** A read under way may predate the reason for a new one, so it finishes first. */
async function readsUnderWay(filters: QueryFilters): Promise<void> {
  const queries = queryClient
    .getQueryCache()
    .findAll({ ...filters, fetchStatus: "fetching" })
  await Promise.allSettled(queries.map((query) => query.promise))
}

export async function refreshWhere(filters: QueryFilters): Promise<void> {
  await readsUnderWay(filters)
  await queryClient.invalidateQueries(filters, { cancelRefetch: false })
}

/** Refetches what is on screen. */
export function refresh(queryKey: QueryKey, exact = false): Promise<void> {
  return refreshWhere({ queryKey, exact })
}

export type Read<T> = { queryKey: QueryKey; queryFn(): Promise<T> }

/** Fetches something anew, on screen or not. */
export async function reread<T>(read: Read<T>): Promise<void> {
  const token = currentToken()
  await readsUnderWay({ queryKey: read.queryKey, exact: true })
  if (token === currentToken()) await queryClient.prefetchQuery(read)
}

/** Changes cached data in place. It stays as old, and as due for a refetch, as it was. */
export function amend<T>(queryKey: QueryKey, change: (data: T) => T): void {
  const query = queryClient.getQueryCache().find<T>({ queryKey })
  const before = query?.state.data
  if (before === undefined) return
  const data = replaceEqualDeep(before, change(before))
  if (data !== before) query?.setState({ data })
}

/** As `amend`, and repeats a read under way, whose reply may predate the change. */
export function patch<T>(queryKey: QueryKey, change: (data: T) => T): void {
  amend(queryKey, change)
  if (queryClient.isFetching({ queryKey, exact: true }))
    void refresh(queryKey, true)
}

export function keepRows<Row>(
  queryKey: QueryKey,
  isKept: (row: Row) => boolean
): void {
  patch<Row[]>(queryKey, (rows) => rows.filter(isKept))
}

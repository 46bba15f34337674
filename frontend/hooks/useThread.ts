import {
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query"
import { LIMITS, type Message } from "@wishlist/contract"
import { keys } from "@/api/cache/keys"
import type { ThreadPage } from "@/api/cache/updates"
import { api } from "@/api/rest/client"

/** An item's comments or a list's chat. The screen holds the topic that keeps it live. */
export type ThreadId = { kind: "item" | "list"; id: string }

export const THREAD_ROUTES = {
  item: "/items/{id}/comments",
  list: "/lists/{id}/messages",
} as const

export function useMessages({
  kind,
  id,
}: ThreadId): UseInfiniteQueryResult<Message[]> {
  return useInfiniteQuery({
    queryKey: keys.thread(kind, id),
    async queryFn({ pageParam }): Promise<ThreadPage> {
      const messages = await api.get(THREAD_ROUTES[kind], {
        path: { id },
        query: { before: pageParam ?? undefined },
      })
      return { messages, hasOlder: messages.length === LIMITS.messagePage }
    },
    initialPageParam: null as string | null,
    getNextPageParam: ({ messages, hasOlder }) =>
      hasOlder ? messages[0]?.id : null,
    select: ({ pages }) =>
      [...pages].reverse().flatMap((page) => page.messages),
  })
}

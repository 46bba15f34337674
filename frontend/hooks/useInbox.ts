import { useNavigation } from "@react-navigation/native"
import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import type { InboxEntry } from "@wishlist/contract"
import { useEffect, useEffectEvent } from "react"
import { keys, OVERVIEWS } from "@/api/cache/keys"
import { patch, refresh } from "@/api/cache/query-client"
import { pushService } from "@/api/push/push-service"
import { rest } from "@/api/rest/client"
import { useWrite } from "./useWrite"

export function useInbox(): UseQueryResult<InboxEntry[]> {
  return useQuery({
    queryKey: keys.inbox,
    queryFn: () => rest.get<InboxEntry[]>("/notifications"),
  })
}

async function markRead(ids?: string[]): Promise<void> {
  await rest.post("/notifications/read", { ids })
  patch<InboxEntry[]>(keys.inbox, (inbox) =>
    inbox.map((entry) =>
      !ids || ids.includes(entry.id) ? { ...entry, isRead: true } : entry
    )
  )
}

/** An entry that cannot be marked now, as when offline, simply stays unread. */
function markReadQuietly(id: string): void {
  markRead([id]).catch(() => {})
}

export function useInboxActions(): {
  open(entry: InboxEntry): void
  markAllRead(): void
} {
  const navigation = useNavigation()
  const { write } = useWrite()
  return {
    open({ id, isRead, kind, listId, itemId, exchangeId }) {
      if (!isRead) markReadQuietly(id)
      if (itemId) navigation.navigate("Item", { id: itemId })
      else if (listId)
        navigation.navigate(kind === "chat_message" ? "Chat" : "List", {
          id: listId,
        })
      else if (exchangeId) navigation.navigate("Exchange", { id: exchangeId })
    },
    markAllRead: () => write(markRead),
  }
}

/** Opens a tapped system notification, and brings the overviews up to date with each new one. */
export function usePushHandling(): void {
  const open = useEffectEvent(useInboxActions().open)
  useEffect(
    () =>
      pushService.onReceive((entry, wasTapped) => {
        if (wasTapped) return open(entry)
        if (entry.kind === "chat_message" || entry.kind === "comment_added")
          return
        for (const key of OVERVIEWS) void refresh(key)
      }),
    []
  )
}

/** A conversation that is on screen has been read. */
export function useMarkThreadRead(threadId: string): void {
  const unreadId = useInbox().data?.find(
    ({ kind, isRead, itemId, listId }) =>
      !isRead &&
      ((kind === "comment_added" && itemId === threadId) ||
        (kind === "chat_message" && listId === threadId))
  )?.id
  useEffect(() => {
    if (unreadId) markReadQuietly(unreadId)
  }, [unreadId])
}

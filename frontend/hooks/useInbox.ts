import { useIsFocused, useNavigation } from "@react-navigation/native"
import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import type { InboxEntry } from "@wishlist/contract"
import { useEffect, useEffectEvent, useSyncExternalStore } from "react"
import { AppState } from "react-native"
import { keys, OVERVIEWS } from "@/api/cache/keys"
import { patch, refresh } from "@/api/cache/query-client"
import { pushService } from "@/api/push/push-service"
import { api } from "@/api/rest/client"
import { useWrite } from "./useWrite"

export function useInbox(): UseQueryResult<InboxEntry[]> {
  return useQuery({
    queryKey: keys.inbox,
    queryFn: () => api.get("/notifications"),
  })
}

async function markRead(ids?: string[]): Promise<void> {
  await api.post("/notifications/read", { body: { ids } })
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

function isConversation(kind: InboxEntry["kind"]): boolean {
  return kind === "chat_message" || kind === "comment_added"
}

export function opensSomething({
  itemId,
  listId,
  exchangeId,
}: InboxEntry): boolean {
  return !!(itemId ?? listId ?? exchangeId)
}

export function useInboxActions(): {
  open(entry: InboxEntry): void
  markAllRead(): void
} {
  const navigation = useNavigation()
  const { write } = useWrite()
  return {
    open({ id, isRead, kind, listId, itemId, exchangeId }) {
      // A conversation marks itself, once it is in sight.
      const opensThread =
        isConversation(kind) && !!(kind === "chat_message" ? listId : itemId)
      if (!isRead && !opensThread) markReadQuietly(id)
      if (itemId)
        navigation.navigate("Item", { id: itemId, isAtComments: opensThread })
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
        if (isConversation(entry.kind)) return
        for (const key of OVERVIEWS) void refresh(key)
      }),
    []
  )
}

function watchAppState(onChange: () => void): () => void {
  const subscription = AppState.addEventListener("change", onChange)
  return () => subscription.remove()
}

/** A conversation is read once its newest message is in sight, on the top screen of an open app. */
export function useMarkThreadRead(threadId: string, isInSight: boolean): void {
  const isOnTop = useIsFocused()
  const isPutAway = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState === "background"
  )
  const isSeen = isInSight && isOnTop && !isPutAway
  const unreadId = useInbox().data?.find(
    ({ kind, isRead, itemId, listId }) =>
      !isRead &&
      ((kind === "comment_added" && itemId === threadId) ||
        (kind === "chat_message" && listId === threadId))
  )?.id
  useEffect(() => {
    if (unreadId && isSeen) markReadQuietly(unreadId)
  }, [unreadId, isSeen])
}

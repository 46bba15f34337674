import type { InboxEntry } from "@wishlist/contract"
import { keys } from "@/api/cache/keys"
import { patch } from "@/api/cache/query-client"
import {
  onSystemNotificationTap,
  showSystemNotification,
} from "./system-notifications"

export type PushHandler = (entry: InboxEntry, wasTapped: boolean) => void

export interface PushService {
  /** Names the address at which this device takes notifications. Null takes none. */
  register(token: string | null): void
  send(profileId: string, payload: InboxEntry): Promise<void>
  /** Returns a function that removes the handler. */
  onReceive(handler: PushHandler): () => void
}

// A lock screen may be read by the very person that the gift is for.
const DISCREET = {
  title: "Gift Wishlist",
  body: "There is something new in your inbox.",
}

function isSameNews(a: InboxEntry, b: InboxEntry): boolean {
  const subjectOf = (entry: InboxEntry): string =>
    entry.itemId ?? entry.listId ?? entry.exchangeId ?? entry.id
  return a.kind === b.kind && subjectOf(a) === subjectOf(b)
}

/** With no vendor, a device's address is the id of the profile signed in on it. */
function createLocalPushService(): PushService {
  let address: string | null = null
  const sent = new Map<string, InboxEntry>()
  const handlers = new Set<PushHandler>()

  onSystemNotificationTap((id) => {
    const entry = sent.get(id)
    if (entry) handlers.forEach((handler) => handler(entry, true))
  })

  return {
    register(token) {
      address = token
      sent.clear()
    },
    async send(profileId, entry) {
      if (profileId !== address) return
      patch<InboxEntry[]>(keys.inbox, (inbox) => [
        entry,
        ...inbox.filter((old) => !isSameNews(old, entry)),
      ])
      sent.set(entry.id, entry)
      handlers.forEach((handler) => handler(entry, false))
      // The inbox is the record, so a system that refuses loses nothing.
      await showSystemNotification(entry.id, DISCREET).catch(() => {})
    },
    onReceive(handler) {
      handlers.add(handler)
      return () => void handlers.delete(handler)
    },
  }
}

export const pushService = createLocalPushService()

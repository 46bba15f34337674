import { LIMITS, type InboxEntry } from "@wishlist/contract"
import type { Caller } from "./ports"

export async function readInbox(caller: Caller): Promise<InboxEntry[]> {
  const rows = await caller.transaction((tables) =>
    tables
      .selectFrom("notificationReplies")
      .select("json")
      .orderBy("createdAt", "desc")
      // One request can make several entries.
      .orderBy("kind")
      .orderBy("listTitle")
      .orderBy("subject")
      .limit(LIMITS.inbox)
      .execute()
  )
  return rows.map(({ json }) => json as InboxEntry)
}

export function markRead(caller: Caller, ids?: string[]): Promise<void> {
  return caller.call("mark_read", ids)
}

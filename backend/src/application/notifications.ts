import { LIMITS, type InboxEntry } from "@wishlist/contract"
import type { Caller } from "./ports"

export async function readInbox(caller: Caller): Promise<InboxEntry[]> {
  const rows = await caller.transaction((tables) =>
    tables
      .selectFrom("notificationReplies")
      .select("json")
      .orderBy("createdAt", "desc")
      .orderBy("kind")
      .limit(LIMITS.inbox)
      .execute()
  )
  return rows.map(({ json }) => json as InboxEntry)
}

export async function markRead(caller: Caller, ids?: string[]): Promise<void> {
  await caller.transaction((tables) =>
    tables
      .updateTable("notifications")
      .set({ isRead: true })
      .where("isRead", "=", false)
      .$if(ids !== undefined, (query) =>
        query.where((row) => row("id", "=", row.fn.any(row.val(ids!))))
      )
      .execute()
  )
}

import { z } from "zod"
import type { ItemDetail } from "./items"
import type { Message } from "./messages"
import type { InboxEntry } from "./notifications"

/** `inbox:` takes the caller's own profile id. */
export type TopicKind = "list" | "item" | "group" | "exchange" | "inbox"
export type Topic = `${TopicKind}:${string}`

export const clientFrameSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("auth"), token: z.string() }),
  z.object({
    type: z.literal(["subscribe", "unsubscribe"]),
    topic: z.string(),
  }),
  // Browsers cannot send a protocol ping to find a dead connection.
  z.object({ type: z.literal("ping") }),
])
export type ClientFrame = z.infer<typeof clientFrameSchema>

export type LiveEvent =
  | {
      /** On the `list:` and `item:` topics. */
      type: "claim.changed" | "item.changed"
      listId: string
      itemId: string
      /** The item as this viewer would get it now, or null when it is gone. */
      item: ItemDetail | null
    }
  | { type: "comment.added"; itemId: string; message: Message }
  | { type: "chat.message"; listId: string; message: Message }
  | { type: "member.joined"; listId: string }
  /** Read the list again: its own fields, its order, several items or its people changed. */
  | { type: "list.changed"; listId: string }
  | { type: "group.changed"; groupId: string }
  | { type: "exchange.changed"; exchangeId: string }
  | { type: "notification.added"; notification: InboxEntry }
  /** On the `inbox:` topic: the caller's lists, roles or groups changed, and their inbox may have. */
  | { type: "access.changed" }

export type ServerFrame =
  | { type: "ready" | "pong" }
  /** "denied" also arrives unasked, when access to a topic ends. */
  | { type: "subscribed" | "denied"; topic: Topic }
  | (LiveEvent & { topic: Topic })

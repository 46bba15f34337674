import { z } from "zod"
import { idSchema, timestampSchema } from "./fields"

export const notificationKindSchema = z.enum([
  // `subject` is the item's title.
  "item_changed",
  "item_removed",
  "comment_added",
  "item_received",
  "item_not_needed",
  "item_wanted_again",
  "reservation_lapsed",
  // `subject` is the list's title.
  "list_deleted",
  "chat_message",
  "items_added",
  "list_shared",
  "claims_lost",
  "made_owner",
  "made_keeper",
  "reminder",
  // `subject` is the exchange's name.
  "exchange_drawn",
  "exchange_reset",
  "exchange_changed",
  "exchange_deleted",
  "member_deleted",
  "assignee_deleted",
  "assignee_linked",
  "nudge",
])
export type NotificationKind = z.infer<typeof notificationKindSchema>

export const changedFieldSchema = z.enum([
  "title",
  "url",
  "price",
  "quantity",
  "note",
  "image",
  "budget",
  "date",
])
export type ChangedField = z.infer<typeof changedFieldSchema>

/** A newer entry replaces an older one of the same kind about the same thing. */
export const notificationSchema = z.object({
  id: idSchema,
  kind: notificationKindSchema,
  subject: z.string(),
  /** The list that it happened on, and the names of those whom that list is for. */
  listTitle: z.string().nullable(),
  listFor: z.array(z.string()),
  /** What changed since the last entry that was read. */
  changes: z.array(changedFieldSchema),
  /** What a tap opens. Each is null unless the caller can open it now. */
  listId: idSchema.nullable(),
  itemId: idSchema.nullable(),
  exchangeId: idSchema.nullable(),
  isRead: z.boolean(),
  createdAt: timestampSchema,
})
export type InboxEntry = z.infer<typeof notificationSchema>

/** Without `ids`, the whole inbox is marked as read. */
export const readNotificationsSchema = z.object({
  ids: z.array(idSchema).optional(),
})

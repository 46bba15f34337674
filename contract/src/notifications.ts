import { z } from "zod"
import { idSchema, timestampSchema } from "./fields"

export const notificationKindSchema = z.enum([
  // `subject` is the item's title.
  "item_changed",
  "item_removed",
  "comment_added",
  // `subject` is the list's title.
  "list_deleted",
  "chat_message",
  // `subject` is the exchange's name.
  "exchange_drawn",
  "exchange_reset",
  "exchange_deleted",
  "member_deleted",
  "assignee_deleted",
  "nudge",
])
export type NotificationKind = z.infer<typeof notificationKindSchema>

/** A newer entry replaces an older one of the same kind about the same thing. */
export const notificationSchema = z.object({
  id: idSchema,
  kind: notificationKindSchema,
  subject: z.string(),
  /** What a tap opens. All are null when the subject is gone. */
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

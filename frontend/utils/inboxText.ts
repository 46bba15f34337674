import type { InboxEntry, NotificationKind } from "@wishlist/contract"
import type { IconName } from "@/constants/icons"

const KINDS: Record<NotificationKind, [IconName, string]> = {
  item_changed: ["pencil-outline", "A gift you are giving was changed"],
  item_removed: ["alert-outline", "A gift you are giving was removed"],
  list_deleted: [
    "trash-can-outline",
    "A list you were giving from was deleted",
  ],
  comment_added: ["chat-outline", "New comments"],
  chat_message: ["chat-outline", "New messages in the group chat"],
  exchange_drawn: ["account-switch-outline", "Names have been drawn"],
  exchange_reset: ["undo", "The draw was reset"],
  exchange_deleted: ["trash-can-outline", "An exchange was deleted"],
  member_deleted: [
    "account-minus-outline",
    "A member deleted their account. You may want to reset the draw",
  ],
  assignee_deleted: [
    "account-minus-outline",
    "The person you drew deleted their account",
  ],
  nudge: ["gift-outline", "Your secret giver would love a wish list"],
}

export function describeEntry({ kind }: InboxEntry): {
  icon: IconName
  headline: string
} {
  const [icon, headline] = KINDS[kind]
  return { icon, headline }
}

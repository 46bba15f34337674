import type {
  ChangedField,
  InboxEntry,
  NotificationKind,
} from "@wishlist/contract"
import type { IconName } from "@/constants/icons"
import { together } from "./people"

const FIELDS: Record<ChangedField, string> = {
  title: "title",
  url: "link",
  price: "price",
  quantity: "quantity",
  note: "note",
  image: "photo",
  budget: "budget",
  date: "date",
}

/** An entry from before the fields were recorded names none. */
function changeOf({ changes }: InboxEntry, thing: string): string {
  if (changes.length === 0) return `${thing} was changed`
  const fields = together(changes.map((field) => FIELDS[field]))
  return `The ${fields} of ${thing} ${changes.length > 1 ? "were" : "was"} changed`
}

type Wording = [
  icon: IconName,
  /** Is given the subject in quotation marks. */
  headline: string | ((subject: string, entry: InboxEntry) => string),
  advice?: string,
]

const KINDS: Record<NotificationKind, Wording> = {
  item_changed: ["pencil-outline", (gift, entry) => changeOf(entry, gift)],
  item_removed: ["alert-outline", (gift) => `${gift} was removed`],
  comment_added: ["comment-outline", (gift) => `New comments on ${gift}`],
  item_received: [
    "package-variant-closed-check",
    (gift) => `${gift} has arrived`,
  ],
  item_not_needed: [
    "cancel",
    (gift) => `No longer needed: ${gift}`,
    "It was marked as received.",
  ],
  item_wanted_again: [
    "undo",
    (gift) => `${gift} is wanted again`,
    "What you reserved or bought counts again.",
  ],
  reservation_lapsed: [
    "calendar-refresh-outline",
    (gift) => `Your reservation of ${gift} has lapsed`,
    "The list moved on to its next occasion. Reserve it again if you still mean to give it.",
  ],
  list_deleted: [
    "trash-can-outline",
    "A list you were giving from was deleted",
  ],
  chat_message: ["chat-outline", "New messages in the group chat"],
  items_added: ["gift-outline", "New wishes or suggestions"],
  list_shared: ["account-group-outline", "A list was shared with your group"],
  claims_lost: [
    "alert-outline",
    "Your reservations on a list have ended",
    "The way you had to it was taken away. Others may now give those gifts.",
  ],
  made_owner: [
    "account-heart-outline",
    "You are now a co-owner of a list",
    "You edit it, and no longer see what givers do. Any reservations of yours on it have ended.",
  ],
  made_keeper: [
    "account-child-outline",
    "You are now a co-keeper of a list",
    "You edit and share it, and still see what is reserved.",
  ],
  reminder: ["clock-outline", "The day is near, and you have a gift to buy"],
  exchange_drawn: ["account-switch-outline", "Names have been drawn"],
  exchange_reset: [
    "undo",
    "The draw was reset",
    "Reservations made only through the draw have ended.",
  ],
  exchange_changed: [
    "pencil-outline",
    (_name, entry) => changeOf(entry, "an exchange"),
  ],
  exchange_deleted: ["trash-can-outline", "An exchange was deleted"],
  member_deleted: [
    "account-minus-outline",
    "A member deleted their account",
    "You may want to reset the draw.",
  ],
  assignee_deleted: [
    "account-minus-outline",
    "The person you drew deleted their account",
  ],
  assignee_linked: ["gift-outline", "The person you drew has linked a list"],
  nudge: ["gift-outline", "Your secret giver would love a wish list"],
}

/** Whose list it happened on, or else in which exchange. An entry may have outlived what it knew of its list. */
function placeOf(
  { listTitle, listFor, subject }: InboxEntry,
  isSubjectSaid: boolean
): string {
  if (!listTitle) return isSubjectSaid ? "" : subject
  return listFor.length > 0
    ? `For ${together(listFor)} · ${listTitle}`
    : listTitle
}

export function describeEntry(entry: InboxEntry): {
  icon: IconName
  headline: string
  place: string
  advice?: string
} {
  const [icon, wording, advice] = KINDS[entry.kind]
  const subject = `“${entry.subject}”`
  const headline =
    typeof wording === "string" ? wording : wording(subject, entry)
  return {
    icon,
    headline,
    place: placeOf(entry, headline.includes(subject)),
    advice,
  }
}

import type { OwnerItem } from "@wishlist/contract"
import { openWishes } from "../describeList"
import { counted } from "../words"

/** Under this heading a title is read back to the letter, whatever it holds. */
export const OWN_HEADING = / · \d+ wish(es)?$/
export const OWN_BULLET = "• "
export const NOTE_GOES_ON = ">"

function wishAsText(wish: OwnerItem): string {
  return [
    OWN_BULLET + wish.title,
    wish.price && `Price: ${wish.price} ${wish.currency}`,
    wish.quantity > 1 && `Quantity: ${wish.quantity}`,
    wish.priority !== "normal" && `Priority: ${wish.priority}`,
    wish.url && `Link: ${wish.url}`,
    wish.note && `Note: ${wish.note.replaceAll("\n", `\n  ${NOTE_GOES_ON} `)}`,
  ]
    .filter(Boolean)
    .join("\n  ")
}

/** The open wishes, for a chat or a printer. A keeper's list also holds what givers did, and none of that is read. */
export function listAsText(list: {
  title: string
  items: OwnerItem[]
}): string {
  const wishes = openWishes(list)
  return [
    `${list.title} · ${counted(wishes.length, "wish", "wishes")}`,
    ...wishes.map(wishAsText),
  ].join("\n\n")
}

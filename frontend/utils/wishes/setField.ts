import { quantitySchema, readLink } from "@wishlist/contract"
import { CURRENCIES } from "../money"
import { isAmount } from "./columns"
import {
  addNote,
  priorityOf,
  setPrice,
  type Draft,
  type FieldName,
  type Reader,
} from "./draft"
import { setTitle } from "./readWish"

/** False if the text is no value of that field. The caller then keeps it in the note. */
export function setField(
  draft: Draft,
  field: FieldName,
  text: string,
  { locale }: Reader
): boolean {
  if (field === "title") setTitle(draft, text)
  else if (field === "price") {
    setPrice(draft, text, locale)
    // Other words, as in "€12 on sale", are worth keeping.
    if (draft.form.price && !isAmount(text)) addNote(draft, text)
  } else if (field === "note") addNote(draft, text)
  else {
    const value = {
      url: () => readLink(text),
      currency: () => CURRENCIES.find((code) => code === text.toUpperCase()),
      quantity: () => quantitySchema.safeParse(Number(text)).data,
      priority: () => priorityOf(text),
    }[field]()
    if (!value) return false
    Object.assign(draft.form, { [field]: value })
    if (field === "url" && /\s/.test(text)) addNote(draft, text)
  }
  return true
}

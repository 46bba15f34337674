import { findLinks, readLink } from "@wishlist/contract"
import type { ItemForm } from "../formSchemas"
import { titleOfLink } from "../titleOfLink"
import type { Draft } from "./draft"
import { readWishes } from "./readWishes"

/** What a paste put into a field. Neither phones nor React Native Web report a paste itself. */
function pastedInto(before: string, after: string): string {
  if (after.startsWith(before)) return after.slice(before.length)
  if (after.endsWith(before)) return after.slice(0, -before.length)
  let start = 0
  while (start < before.length && before[start] === after[start]) start++
  const tail = before.slice(start)
  if (after.length > before.length && after.endsWith(tail))
    return after.slice(start, -tail.length)
  // Text was replaced or deleted. A keystroke leaves at most one new character.
  let end = 0
  while (end < tail.length && before.at(-1 - end) === after.at(-1 - end)) end++
  return after.length - start - end > 1 ? after : ""
}

/** The first draft names the wish, and what the others hold goes into its note. */
function asOneWish(form: ItemForm, drafts: Draft[]): ItemForm {
  const wishes = drafts.map((draft) => draft.form)
  const [first] = wishes
  if (!first) return form
  const linked = wishes.find(({ url }) => url)
  const priced = wishes.find(({ price }) => price)
  const notes = wishes.flatMap((wish) => [
    wish !== first && wish.title,
    wish !== priced && wish.price && `${wish.price} ${wish.currency}`,
    wish !== linked && wish.url,
    wish.note,
  ])
  return {
    ...form,
    ...(priced && { price: priced.price, currency: priced.currency }),
    ...(first.quantity > 1 && { quantity: first.quantity }),
    ...(first.priority !== "normal" && { priority: first.priority }),
    title: first.title,
    url: linked?.url ?? form.url,
    note: [form.note, ...notes].filter(Boolean).join("\n"),
  }
}

/** A title that was made from the link goes when another link comes. */
function hasOwnTitle({ title, url }: ItemForm): boolean {
  const link = readLink(url)
  return title.trim() !== "" && !(link && title === titleOfLink(link))
}

/** The form after its title was changed to `title`, and the text if that holds several wishes. */
export function withTitle(
  form: ItemForm,
  title: string,
  locale: string
): { form: ItemForm; manyWishes?: string } {
  const typed = { ...form, title }
  const pasted = pastedInto(form.title, title)
  // Only share text and rows are taken apart. Other words stay as they are.
  const hasLink = findLinks(pasted).length > 0
  const hasRows = pasted.length > 1 && /[\t\n\r\u2028]/.test(pasted)
  if (!hasLink && !hasRows) return { form: typed }
  const text = hasOwnTitle(form) ? title : pasted
  const drafts = readWishes(text, { currency: form.currency, locale })
  if (!hasRows && !drafts[0]?.form.url) return { form: typed }
  return {
    form: asOneWish(typed, drafts),
    manyWishes: drafts.length > 1 ? text : undefined,
  }
}

/** A pasted link replaces the field's text. Words that came with it name a wish that has no title yet. */
export function withLink(
  form: ItemForm,
  typed: string,
  locale: string
): ItemForm {
  const pasted = pastedInto(form.url, typed)
  // Not a word from the keyboard's suggestions, such as "shop.example" after "www.".
  const isWhole = pasted === typed || /\s|:\/\/|^www\./i.test(pasted)
  const url = isWhole && pasted.length > 1 && readLink(pasted)
  if (!url) return { ...form, url: typed }
  if (hasOwnTitle(form)) return { ...form, url }
  const drafts = readWishes(pasted, { currency: form.currency, locale })
  return { ...asOneWish(form, drafts), url }
}

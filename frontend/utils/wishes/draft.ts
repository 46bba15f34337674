import type { Priority } from "@wishlist/contract"
import type { ItemForm } from "../formSchemas"
import { amountForEditing } from "../money"
import { readPrice } from "../readPrice"

/** What a price without a sign is in, and how the reader writes numbers. */
export type Reader = { currency: string; locale: string }

/** A wish as it was read from pasted text, before anyone has checked it. */
export type Draft = {
  form: ItemForm
  /** Counted from 1. */
  line: number
  /** What could not be read, and where it went. */
  remark?: string
  /** Why it is probably no wish. */
  doubt?: string
}

export const FIELDS = [
  "title",
  "url",
  "price",
  "currency",
  "quantity",
  "priority",
  "note",
] as const
export type FieldName = (typeof FIELDS)[number]

const LABELS: Record<FieldName, RegExp> = {
  title:
    /^(title|name|items?|wish(es)?|gifts?|present|product|what|article|artikel|titel|titre|título|titolo|nom|nombre|wunsch|geschenk|produkt|produit|producto|cadeau|regalo)\b/,
  url: /\b(link|url|website|web address|lien|enlace)s?\b/,
  price: /\b(price|cost|preis|prix|precio|prezzo|preço|prijs|pris|cena)s?\b/,
  currency: /^(currency|währung|devise|moneda)\b/,
  quantity: /^(quantity|qty|how many|count|anzahl|menge|cantidad|quantit[éà])/,
  priority: /^(priority|priorit[äée]t?|prioridad)/,
  note: /^(note|comment|remark|detail|notiz|bemerkung|nota)s?\b/,
}

/** The field that a column's header or a line's label names. "Product link" is a link. */
export function fieldNamed(label: string): FieldName | undefined {
  const words = label.replace(/[_*]/g, " ").trim().toLowerCase()
  if (words.length > 24 || /\d|:./.test(words)) return
  return FIELDS.findLast((field) => LABELS[field].test(words))
}

export function blankDraft(line: number, { currency }: Reader): Draft {
  return {
    line,
    form: {
      title: "",
      url: "",
      price: "",
      currency,
      quantity: 1,
      priority: "normal",
      note: "",
    },
  }
}

export function withLine(note: string, line: string): string {
  return note && line ? `${note}\n${line}` : note || line
}

export function addNote({ form }: Draft, text: string): void {
  form.note = withLine(form.note, text)
}

export function setPrice(draft: Draft, text: string, locale: string): void {
  const reading = readPrice(text, draft.form.currency, locale)
  if ("problem" in reading) {
    addNote(draft, text)
    draft.remark = `“${text}” is in the note. ${reading.problem}.`
    return
  }
  draft.form.price = amountForEditing(reading.amount, locale)
  draft.form.currency = reading.currency
}

export function priorityOf(text: string): Priority | undefined {
  const word = text.trim().toLowerCase()
  return (["low", "normal", "high"] as const).find((one) => one === word)
}

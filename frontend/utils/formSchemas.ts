import {
  findLinks,
  productLink,
  tidyLine,
  itemFieldsSchema,
  newExchangeSchema,
  type ItemFields,
  type NewExchange,
} from "@wishlist/contract"
import { z } from "zod"
import { readPrice } from "./readPrice"
import { titleOfLink } from "./titleOfLink"

// Each form turns what was typed into the API's input, and leaves the rules to the contract.

export type ItemForm = Record<
  "title" | "url" | "price" | "currency" | "note",
  string
> &
  Required<Pick<ItemFields, "quantity" | "priority">>

export type ExchangeForm = Record<"name" | "budget" | "currency", string> & {
  exchangeDate: string | null
}

/** Shop share text, pasted in the title or the link field, fills both. */
export function splitSharedText({
  title,
  url,
}: Pick<ItemForm, "title" | "url">): Pick<ItemForm, "title" | "url"> {
  const text = url.trim() ? url : title
  const shared = productLink(findLinks(text))
  if (!shared) return { title, url }
  return {
    url: shared.url,
    title:
      url.trim() && title.trim()
        ? title
        : tidyLine(text.slice(0, shared.start) + text.slice(shared.end)) ||
          titleOfLink(shared.url),
  }
}

function withPrice<Form extends { currency: string }, Output>(
  field: keyof Form & string,
  locale: string,
  contract: z.ZodType<Output>,
  tidy: (form: Form) => Partial<Form> = () => ({})
): z.ZodType<Output, Form> {
  return z.custom<Form>().transform((form, context) => {
    const price = readPrice(form[field] as string, form.currency, locale)
    const isRead = "amount" in price
    if (!isRead)
      context.addIssue({
        code: "custom",
        path: [field],
        message: price.problem,
      })
    const result = contract.safeParse({
      ...form,
      ...tidy(form),
      ...(isRead && { [field]: price.amount, currency: price.currency }),
    })
    for (const { path, message } of result.error?.issues ?? [])
      context.addIssue({ code: "custom", path, message })
    return result.data ?? z.NEVER
  })
}

export function itemFormSchema(
  locale: string
): z.ZodType<ItemFields, ItemForm> {
  return withPrice<ItemForm, ItemFields>(
    "price",
    locale,
    itemFieldsSchema,
    splitSharedText
  )
}

export function exchangeFormSchema(
  locale: string
): z.ZodType<NewExchange, ExchangeForm> {
  return withPrice<ExchangeForm, NewExchange>(
    "budget",
    locale,
    newExchangeSchema
  )
}

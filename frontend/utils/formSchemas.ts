import {
  budgetSchema,
  itemFieldsSchema,
  moneySchema,
  newExchangeSchema,
  type ItemFields,
  type NewExchange,
} from "@wishlist/contract"
import { z } from "zod"
import { readPrice } from "./readPrice"

// Each form turns what was typed into the API's input, and leaves the rules to the contract.

export type ItemForm = Record<
  "title" | "url" | "price" | "currency" | "note",
  string
> &
  Required<Pick<ItemFields, "quantity" | "priority">>

export type ExchangeForm = Record<"name" | "budget" | "currency", string> & {
  exchangeDate: string | null
}

export const MONEY_FIELDS = { price: moneySchema, budget: budgetSchema }
export type MoneyFieldName = keyof typeof MONEY_FIELDS

function withMoney<Form extends { currency: string }, Output>(
  field: keyof Form & MoneyFieldName,
  locale: string,
  contract: z.ZodType<Output>
): z.ZodType<Output, Form> {
  return z.custom<Form>().transform((form, context) => {
    const price = readPrice(
      form[field] as string,
      form.currency,
      locale,
      MONEY_FIELDS[field]
    )
    const isRead = "amount" in price
    if (!isRead)
      context.addIssue({
        code: "custom",
        path: [field],
        message: price.problem,
      })
    const result = contract.safeParse({
      ...form,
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
  return withMoney<ItemForm, ItemFields>("price", locale, itemFieldsSchema)
}

export function exchangeFormSchema(
  locale: string
): z.ZodType<NewExchange, ExchangeForm> {
  return withMoney<ExchangeForm, NewExchange>(
    "budget",
    locale,
    newExchangeSchema
  )
}

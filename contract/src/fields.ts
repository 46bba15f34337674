import { z } from "zod"
import { LIMITS } from "./limits"
import { optionalParagraphsSchema } from "./text"

export const idSchema = z.guid({ error: "Not a valid id" }).toLowerCase()

export const timestampSchema = z.iso.datetime({ offset: true })

export const calendarDateSchema = z.iso
  .date({ error: "Enter a whole date, such as 2030-12-25" })
  .refine((date) => date >= "1900", "Enter a date after 1900")

export const currencySchema = z
  .string({ error: "Choose a currency" })
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{3}$/, "Use a three-letter currency code, such as EUR")

const NOT_AN_AMOUNT = "Enter an amount with up to two decimals, such as 12.34"

function amountSchema(name: string, max: number): z.ZodString {
  return z
    .string({ error: NOT_AN_AMOUNT })
    .trim()
    .refine((amount) => !amount.startsWith("-"), {
      error: "The amount cannot be negative",
      abort: true,
    })
    .regex(/^\d{1,15}(\.\d{1,2})?$/, { error: NOT_AN_AMOUNT, abort: true })
    .refine(
      (amount) => Number(amount) <= max,
      `A ${name} cannot be more than ${max}`
    )
}

/** A wish's price. */
export const moneySchema = amountSchema("price", LIMITS.price)

/** Bounded only by its column, numeric(10,2): 150000 rupiah is a small gift. */
export const budgetSchema = amountSchema("budget", 99_999_999.99).refine(
  (amount) => Number(amount) > 0,
  "The budget must be more than 0"
)

const NOT_A_QUANTITY = `Choose a quantity from 1 to ${LIMITS.quantity}`

export const quantitySchema = z
  .int({ error: NOT_A_QUANTITY })
  .min(1, NOT_A_QUANTITY)
  .max(LIMITS.quantity, NOT_A_QUANTITY)

export const noteSchema = optionalParagraphsSchema(LIMITS.note)

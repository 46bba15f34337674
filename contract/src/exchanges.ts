import { z } from "zod"
import { countedArraySchema } from "./counted-array"
import {
  budgetSchema,
  calendarDateSchema,
  currencySchema,
  idSchema,
  timestampSchema,
} from "./fields"
import { LIMITS } from "./limits"
import { personSchema } from "./people"
import { lineSchema } from "./text"

export const newExchangeSchema = z.object({
  name: lineSchema(LIMITS.exchangeName, "Enter a name"),
  budget: budgetSchema,
  currency: currencySchema,
  exchangeDate: calendarDateSchema.nullish(),
})
export type NewExchange = z.infer<typeof newExchangeSchema>

export const exchangeChangeSchema = newExchangeSchema.partial()
export type ExchangeChange = z.infer<typeof exchangeChangeSchema>

export const exchangeStateSchema = z.enum(["open", "drawn", "closed"])

export const exchangeSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  budget: z.string(),
  currency: z.string(),
  exchangeDate: calendarDateSchema.nullable(),
  state: exchangeStateSchema,
  drawnAt: timestampSchema.nullable(),
  organizer: personSchema,
  isOrganizer: z.boolean(),
  memberCount: z.int(),
})
export type ExchangeSummary = z.infer<typeof exchangeSummarySchema>

export const exchangeMemberSchema = personSchema.extend({
  joinedAt: timestampSchema,
  /** They have linked a list. Only they and their giver learn which. */
  hasList: z.boolean(),
})

export const exchangeSchema = exchangeSummarySchema.extend({
  /** In the order they joined. */
  members: z.array(exchangeMemberSchema),
  /** The caller's own linked list. */
  linkedListId: idSchema.nullable(),
})
export type Exchange = z.infer<typeof exchangeSchema>

/** The giver must not draw the receiver. Both directions take two entries. */
export const exclusionSchema = z.object({
  giverId: idSchema,
  receiverId: idSchema,
})
export type Exclusion = z.infer<typeof exclusionSchema>

export const exclusionsSchema = countedArraySchema(
  exclusionSchema,
  LIMITS.exclusions,
  "exclusions"
)

/** Null takes the link away. */
export const linkedListSchema = z.object({ listId: idSchema.nullable() })

export const assignmentSchema = z.object({
  receiver: personSchema,
  /** Null while the receiver has linked no list that the caller may open, and once the exchange is closed. */
  listId: idSchema.nullable(),
  /** The receiver linked a list that the caller owns, or once owned, and so is blind to. */
  isListShared: z.boolean(),
})
export type Assignment = z.infer<typeof assignmentSchema>

import { z } from "zod"
import {
  calendarDateSchema,
  idSchema,
  quantitySchema,
  timestampSchema,
} from "./fields"
import { personSchema } from "./people"

export const claimStatusSchema = z.enum(["reserved", "purchased"], {
  error: "Choose reserved or purchased",
})
export type ClaimStatus = z.infer<typeof claimStatusSchema>

export const claimChangeSchema = z
  .object({ qty: quantitySchema, status: claimStatusSchema })
  .partial()
export type ClaimChange = z.infer<typeof claimChangeSchema>

export const claimSchema = z.object({
  id: idSchema,
  qty: z.int(),
  status: claimStatusSchema,
  giver: personSchema,
  isMine: z.boolean(),
})
export type Claim = z.infer<typeof claimSchema>

export const historyEntrySchema = z.object({
  id: idSchema,
  /** The two "lost" actions are claims whose giver no longer has the list. */
  action: z.enum([
    "reserved",
    "quantity_changed",
    "purchased",
    "purchase_undone",
    "released",
    "reservation_lost",
    "purchase_lost",
  ]),
  qty: z.int(),
  giver: personSchema,
  isMine: z.boolean(),
  createdAt: timestampSchema,
})
export type HistoryEntry = z.infer<typeof historyEntrySchema>

/** One of the caller's claims, with what a shopping list shows of it. */
export const ownClaimSchema = claimSchema.extend({
  item: z.object({
    id: idSchema,
    title: z.string(),
    url: z.string().nullable(),
    price: z.string().nullable(),
    currency: z.string(),
    isSuggestion: z.boolean(),
    isRemoved: z.boolean(),
  }),
  list: z.object({
    id: idSchema,
    title: z.string(),
    eventDate: calendarDateSchema.nullable(),
    owner: personSchema,
    /** False once a closed exchange has ended access. The claim still works. */
    canOpen: z.boolean(),
  }),
})
export type OwnClaim = z.infer<typeof ownClaimSchema>

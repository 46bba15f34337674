import { z } from "zod"
import { idSchema, quantitySchema, timestampSchema } from "./fields"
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
  /** A purchase for an earlier occasion. It holds its units, and counts toward no total. */
  isPast: z.literal(true).optional(),
  /** The caller has taken it off their To buy. */
  isCleared: z.literal(true).optional(),
})
export type Claim = z.infer<typeof claimSchema>

export const historyEntrySchema = z.object({
  id: idSchema,
  action: z.enum([
    "reserved",
    "quantity_changed",
    "purchased",
    "purchase_undone",
    "released",
    // Its giver lost the list.
    "reservation_lost",
    "purchase_lost",
    // The list moved on to its next occasion.
    "reservation_lapsed",
  ]),
  qty: z.int(),
  giver: personSchema,
  isMine: z.boolean(),
  createdAt: timestampSchema,
})
export type HistoryEntry = z.infer<typeof historyEntrySchema>

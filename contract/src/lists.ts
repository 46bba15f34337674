import { z } from "zod"
import {
  calendarDateSchema,
  idSchema,
  noteSchema,
  timestampSchema,
} from "./fields"
import { giverItemSchema, ownerItemSchema } from "./items"
import { LIMITS } from "./limits"
import { personSchema } from "./people"
import { lineSchema } from "./text"

export const occasionSchema = z.enum(
  ["birthday", "holiday", "wedding", "other"],
  { error: "Choose an occasion" }
)
export type Occasion = z.infer<typeof occasionSchema>

export const roleSchema = z.enum(["owner", "participant"])
export type Role = z.infer<typeof roleSchema>

export const newListSchema = z.object({
  title: lineSchema(LIMITS.listTitle, "Enter a title"),
  occasion: occasionSchema,
  eventDate: calendarDateSchema.nullish(),
  note: noteSchema.optional(),
})
export type NewList = z.infer<typeof newListSchema>

export const listChangeSchema = newListSchema.partial()
export type ListChange = z.infer<typeof listChangeSchema>

/** Names every wish on the list once, in the new order. */
export const orderSchema = z.object({
  itemIds: z.array(idSchema).max(LIMITS.itemsPerAuthor),
})

const listHeadSchema = z.object({
  id: idSchema,
  title: z.string(),
  occasion: occasionSchema,
  eventDate: calendarDateSchema.nullable(),
  owner: personSchema,
  itemCount: z.int(),
})

export const listSummarySchema = z.discriminatedUnion("role", [
  listHeadSchema.extend({ role: z.literal("owner") }),
  listHeadSchema.extend({
    role: z.literal("participant"),
    /** Items with no unit left, purchased ones included. */
    takenCount: z.int(),
    /** Items with every unit purchased. */
    purchasedCount: z.int(),
  }),
])
export type ListSummary = z.infer<typeof listSummarySchema>

export const ownerListSchema = listHeadSchema.extend({
  role: z.literal("owner"),
  note: z.string().nullable(),
  items: z.array(ownerItemSchema),
})
export type OwnerList = z.infer<typeof ownerListSchema>

export const giverListSchema = ownerListSchema.extend({
  role: z.literal("participant"),
  /** False when the caller has the list only through an exchange. */
  isOnRoster: z.boolean(),
  /** The exchange in which the caller drew this list's owner. */
  exchange: z
    .object({ id: idSchema, budget: z.string(), currency: z.string() })
    .nullable(),
  /** Wishes in the owner's order, then suggestions. */
  items: z.array(giverItemSchema),
})
export type GiverList = z.infer<typeof giverListSchema>

export const listDetailSchema = z.discriminatedUnion("role", [
  ownerListSchema,
  giverListSchema,
])
export type ListDetail = z.infer<typeof listDetailSchema>

export const memberSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  role: roleSchema,
  joinedAt: timestampSchema,
})
export type Member = z.infer<typeof memberSchema>

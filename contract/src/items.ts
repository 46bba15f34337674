import { z } from "zod"
import { claimSchema, historyEntrySchema } from "./claims"
import { countedArraySchema } from "./counted-array"
import {
  currencySchema,
  idSchema,
  moneySchema,
  noteSchema,
  quantitySchema,
} from "./fields"
import { LIMITS } from "./limits"
import { linkSchema } from "./links"
import { personSchema } from "./people"
import { lineSchema } from "./text"

export const prioritySchema = z.enum(["low", "normal", "high"], {
  error: "Choose low, normal or high",
})
export type Priority = z.infer<typeof prioritySchema>

export const itemFieldsSchema = z.object({
  title: lineSchema(LIMITS.itemTitle, "Enter a title"),
  url: linkSchema.optional(),
  price: moneySchema.nullish(),
  currency: currencySchema.optional(),
  quantity: quantitySchema.optional(),
  priority: prioritySchema.optional(),
  note: noteSchema.optional(),
})
export type ItemFields = z.infer<typeof itemFieldsSchema>

export const newItemSchema = itemFieldsSchema.extend({
  listId: idSchema,
  /** A giver suggests the item and reserves all of it in one step. */
  reserve: z.boolean().optional(),
})
export type NewItem = z.infer<typeof newItemSchema>

export const manyItemsSchema = countedArraySchema(
  itemFieldsSchema,
  LIMITS.wishesPerList,
  "items"
)

export const itemChangeSchema = itemFieldsSchema
  .extend({ isReceived: z.boolean({ error: "Send true or false" }) })
  .partial()
export type ItemChange = z.infer<typeof itemChangeSchema>

/** All that the list's owner gets. */
export const ownerItemSchema = z.object({
  id: idSchema,
  listId: idSchema,
  title: z.string(),
  url: z.string().nullable(),
  price: z.string().nullable(),
  currency: z.string(),
  quantity: z.int(),
  priority: prioritySchema,
  note: z.string().nullable(),
  /** Paths on this server, fetched with the token. */
  imageUrl: z.string().nullable(),
  thumbnailUrl: z.string().nullable(),
  /** Wishes and suggestions are numbered apart. */
  sort: z.int(),
  isReceived: z.boolean(),
})
export type OwnerItem = z.infer<typeof ownerItemSchema>

export const giverItemSchema = ownerItemSchema.extend({
  isSuggestion: z.boolean(),
  claims: z.array(claimSchema),
  /** On suggestions only. */
  suggestedBy: personSchema.optional(),
  /** On suggestions only: the caller made it. */
  isMine: z.boolean().optional(),
  /** Deleted by its author. Only its claimants still get it. */
  isRemoved: z.literal(true).optional(),
  /** A suggestion that was purchased for an earlier occasion. */
  isPast: z.literal(true).optional(),
  /** A reservation lapsed, or someone marked it purchased and then lost the list. */
  mayBeBought: z.literal(true).optional(),
  /** That claim was the caller's, who can reserve again or say that they have not bought it. */
  hasLapsed: z.literal(true).optional(),
  /** Left out while there is none. */
  commentCount: z.int().optional(),
})
export type GiverItem = z.infer<typeof giverItemSchema>

/** An item as its list shows it to the caller. */
export const listItemSchema = z.union([giverItemSchema, ownerItemSchema])
export type ListItem = z.infer<typeof listItemSchema>

export const giverItemDetailSchema = giverItemSchema.extend({
  /** The latest entries, oldest first. */
  history: z.array(historyEntrySchema),
})

export const itemDetailSchema = z.union([
  giverItemDetailSchema,
  ownerItemSchema,
])
export type ItemDetail = z.infer<typeof itemDetailSchema>

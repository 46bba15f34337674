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

/** An owner edits and is blind, a keeper edits and gives, and a participant gives. */
export const roleSchema = z.enum(["owner", "keeper", "participant"])
export type Role = z.infer<typeof roleSchema>

const giverRoleSchema = roleSchema.exclude(["owner"])

export const listFieldsSchema = z.object({
  title: lineSchema(LIMITS.listTitle, "Enter a title"),
  occasion: occasionSchema,
  eventDate: calendarDateSchema.nullish(),
  note: noteSchema.optional(),
})

export const forNameSchema = lineSchema(
  LIMITS.displayName,
  "Enter whom the list is for"
)

export const newListSchema = listFieldsSchema.extend({
  /** Makes it a kept list, for good. */
  forName: forNameSchema.nullish(),
})
export type NewList = z.infer<typeof newListSchema>

export const listChangeSchema = listFieldsSchema.partial()
export type ListChange = z.infer<typeof listChangeSchema>

const wishIdsSchema = z.array(idSchema).max(LIMITS.wishesPerList)

/** Names every wish once, in the new order. Received ones may be left out. */
export const orderSchema = z.object({ itemIds: wishIdsSchema })

export const nextOccasionSchema = z.object({
  occasion: occasionSchema,
  /** Without one, the list has no date. */
  eventDate: calendarDateSchema.nullish(),
  /** Without one, the title stays. */
  title: listFieldsSchema.shape.title.optional(),
  receivedItemIds: wishIdsSchema.optional(),
})
export type NextOccasion = z.infer<typeof nextOccasionSchema>

export const listHeadSchema = z.object({
  id: idSchema,
  title: z.string(),
  occasion: occasionSchema,
  eventDate: calendarDateSchema.nullable(),
  /** Whom a kept list is for. */
  forName: z.string().nullable(),
  /** Its maker, who alone deletes it and promotes. */
  owner: personSchema,
  /** Its owners, or its keepers. The maker comes first. */
  holders: z.array(personSchema),
})
export type ListHead = z.infer<typeof listHeadSchema>

/** Counts what is still wanted. */
const countedHeadSchema = listHeadSchema.extend({ itemCount: z.int() })

export const listSummarySchema = z.discriminatedUnion("role", [
  countedHeadSchema.extend({ role: z.literal("owner") }),
  countedHeadSchema.extend({
    role: giverRoleSchema,
    takenCount: z.int(),
    purchasedCount: z.int(),
    hasMyGift: z.boolean(),
  }),
])
export type ListSummary = z.infer<typeof listSummarySchema>

export const ownerListSchema = countedHeadSchema.extend({
  role: z.literal("owner"),
  note: z.string().nullable(),
  items: z.array(ownerItemSchema),
})
export type OwnerList = z.infer<typeof ownerListSchema>

export const giverListSchema = ownerListSchema.extend({
  role: giverRoleSchema,
  /** False when the caller has the list only through an exchange, and so talks as "Secret giver". */
  isOnRoster: z.boolean(),
  /** The list is linked to an exchange whose names are drawn. */
  isLinked: z.boolean(),
  /** The caller is in that exchange, and so claims and suggests as "Secret giver". */
  isSecretGiver: z.boolean(),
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

export const listAccessSchema = z.object({ listId: idSchema, role: roleSchema })
export type ListAccess = z.infer<typeof listAccessSchema>

export const memberSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  role: roleSchema,
  joinedAt: timestampSchema,
})
export type Member = z.infer<typeof memberSchema>

export const promotionSchema = z.object({
  role: z.enum(["owner", "keeper"], { error: "Choose owner or keeper" }),
})
export type Promotion = z.infer<typeof promotionSchema>

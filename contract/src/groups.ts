import { z } from "zod"
import { idSchema } from "./fields"
import { LIMITS } from "./limits"
import { listSummarySchema, memberSchema } from "./lists"
import { personSchema } from "./people"
import { lineSchema } from "./text"

export const groupFieldsSchema = z.object({
  name: lineSchema(LIMITS.groupName, "Enter a name"),
})
export type GroupFields = z.infer<typeof groupFieldsSchema>

export const groupChangeSchema = groupFieldsSchema.partial()

export const groupSummarySchema = z.object({
  id: idSchema,
  name: z.string(),
  founder: personSchema,
  isFounder: z.boolean(),
  memberCount: z.int(),
})
export type GroupSummary = z.infer<typeof groupSummarySchema>

export const groupSchema = groupSummarySchema.extend({
  /** In the order they joined. */
  members: z.array(memberSchema.omit({ role: true })),
  /** Those shared with it that the caller can open. */
  lists: z.array(listSummarySchema),
})
export type Group = z.infer<typeof groupSchema>

/** A group that the caller is in, or that the list is shared with. */
export const listGroupSchema = z.object({
  id: idSchema,
  name: z.string(),
  memberCount: z.int(),
  isShared: z.boolean(),
})
export type ListGroup = z.infer<typeof listGroupSchema>

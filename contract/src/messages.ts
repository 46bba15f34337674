import { z } from "zod"
import { idSchema, timestampSchema } from "./fields"
import { LIMITS } from "./limits"
import { personSchema } from "./people"
import { paragraphsSchema } from "./text"

export const newMessageSchema = z.object({
  body: paragraphsSchema(LIMITS.message, "Write a message"),
})

export const messagePageSchema = z.object({ before: idSchema.optional() })

/** A comment on an item, or a line in a list's group chat. */
export const messageSchema = z.object({
  id: idSchema,
  body: z.string(),
  author: personSchema,
  isMine: z.boolean(),
  createdAt: timestampSchema,
})
export type Message = z.infer<typeof messageSchema>

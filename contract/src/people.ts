import { z } from "zod"
import { idSchema } from "./fields"

export const FORMER_MEMBER = "Former member"
export const SECRET_GIVER = "Secret giver"

/** `id` is null for "Former member" and "Secret giver". */
export const personSchema = z.object({
  id: idSchema.nullable(),
  displayName: z.string(),
})
export type Person = z.infer<typeof personSchema>

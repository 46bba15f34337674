import { z } from "zod"
import { idSchema } from "./fields"

export { FORMER_MEMBER, SECRET_GIVER } from "./labels"

/** `id` is null for "Former member" and "Secret giver". */
export const personSchema = z.object({
  id: idSchema.nullable(),
  displayName: z.string(),
})
export type Person = z.infer<typeof personSchema>

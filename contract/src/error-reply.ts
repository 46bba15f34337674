import { z } from "zod"
import { ERRORS, type ErrorCode } from "./errors"

export const errorSchema = z.object({
  code: z.enum(Object.keys(ERRORS) as ErrorCode[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  /** With `key_reused`: what the first request made, or the first thing of several. */
  id: z.string().optional(),
})
export type ErrorReply = z.infer<typeof errorSchema>

/** The first message for each field, as a form shows them. */
export function messagesByField(error: z.ZodError): Record<string, string> {
  const fields: Record<string, string> = {}
  for (const { path, message } of error.issues) {
    const [first] = path
    if (typeof first === "string") fields[first] ??= message
    else if (typeof first === "number")
      fields.body ??= `Entry ${first + 1}: ${message}`
    else fields.body ??= message
  }
  return fields
}

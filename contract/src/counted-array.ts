import { z } from "zod"

/** Counts first, since Zod checks every entry before an array's length. */
export function countedArraySchema<Entry extends z.ZodType>(
  entry: Entry,
  max: number,
  what: string
): z.ZodPreprocess<z.ZodArray<Entry>> {
  return z.preprocess(
    (entries, context) => {
      if (Array.isArray(entries) && entries.length > max)
        context.addIssue(`Send at most ${max} ${what}`)
      return entries
    },
    z.array(entry, { error: `Send a list of ${what}` })
  )
}

import { z } from "zod"

/** Counts first, since Zod checks every entry before an array's length. */
export function countedArraySchema<Entry extends z.ZodType>(
  entry: Entry,
  max: number,
  what: string
): z.ZodPreprocess<z.ZodArray<Entry>> {
  return z.preprocess(
    (entries, context) => {
      if (!Array.isArray(entries)) return entries
      if (entries.length > max) context.addIssue(`Send at most ${max} ${what}`)
      // A complaint about each of 150,000 entries would take seconds.
      const wrong = entries.findIndex((one) => !z.validate(entry, one))
      return wrong < 0 ? entries : entries.slice(0, wrong + 1)
    },
    z.array(entry, { error: `Send a list of ${what}` })
  )
}

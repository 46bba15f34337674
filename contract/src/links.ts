import { z } from "zod"
import { LIMITS } from "./limits"
import { readLink } from "./links-in-text"

export * from "./links-in-text"

const TOO_LONG = `Use a link of at most ${LIMITS.url} characters`

/** Takes a link, or text around one. Blank text is stored as null. */
export const linkSchema = z
  .string({ error: "Enter a web address" })
  .transform((text, context) => {
    if (!text.trim()) return null
    const url = text.length > LIMITS.url + LIMITS.note ? text : readLink(text)
    if (url && url.length <= LIMITS.url) return url
    context.addIssue(
      url
        ? TOO_LONG
        : "Enter a web address, such as https://shop.example/mug. Only http and https links work"
    )
    return z.NEVER
  })
  .nullable()

import { z } from "zod"

// PostgreSQL cannot store NUL, and half a surrogate pair is not a character.
const UNSTORABLE = /[\0\ud800-\udfff]/u
const ONLY_INVISIBLE = /^[\s\u200b-\u200f\u2060]*$/

export function countCharacters(text: string): number {
  return Array.from(text).length
}

export function tidyLine(text: string): string {
  return text.replace(/\s+/g, " ").trim()
}

function tidyParagraphs(text: string): string {
  return text.replace(/\r\n?/g, "\n").trim()
}

function limitedText(
  tidy: (text: string) => string,
  max: number,
  whenMissing: string
): z.ZodString {
  return z
    .string({ error: whenMissing })
    .overwrite(tidy)
    .refine((text) => !UNSTORABLE.test(text), "Remove the unreadable character")
    .refine((text) => countCharacters(text) <= max, {
      error: ({ input }) =>
        `Use at most ${max} characters (this has ${countCharacters(input as string)})`,
    })
    .meta({ maxLength: max })
}

function required(schema: z.ZodString, whenMissing: string): z.ZodString {
  return schema.refine((text) => !ONLY_INVISIBLE.test(text), whenMissing)
}

/** One line: pasted line breaks and runs of spaces become single spaces. */
export function lineSchema(max: number, whenMissing: string): z.ZodString {
  return required(limitedText(tidyLine, max, whenMissing), whenMissing)
}

export function paragraphsSchema(
  max: number,
  whenMissing: string
): z.ZodString {
  return required(limitedText(tidyParagraphs, max, whenMissing), whenMissing)
}

/** Free text that may be left out. Blank text is stored as null. */
export function optionalParagraphsSchema(
  max: number
): z.ZodType<string | null, string | null> {
  return limitedText(tidyParagraphs, max, "Enter text")
    .transform((text) => text || null)
    .nullable()
}

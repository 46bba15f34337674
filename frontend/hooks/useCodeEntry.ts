import { ERRORS, readInviteCode } from "@wishlist/contract"
import { z } from "zod"
import { api } from "@/api/rest/client"
import { useEditor, type Editor } from "./useEditor"

const codeEntrySchema = z.object({
  code: z.string().transform((typed, context) => {
    const code = readInviteCode(typed)
    // To a person, a mistyped code and an unknown one are the same mistake.
    if (!code)
      context.addIssue(
        `${ERRORS.invite_invalid[1]}. A code has 8 letters and digits, and never 0, 1, I, L or O.`
      )
    return code ?? z.NEVER
  }),
})

/** A refused code stays in its field, to be corrected. */
export function useCodeEntry(
  onValid: (code: string) => void
): Editor<{ code: string }, { code: string }> {
  return useEditor(codeEntrySchema, { code: "" }, ({ code }) =>
    api
      .get("/invites/{code}/target", { path: { code } })
      .then(() => onValid(code))
  )
}

import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query"
import {
  ERRORS,
  readInviteCode,
  type InvitePreview,
  type InviteTarget,
} from "@wishlist/contract"
import { useEffect, useEffectEvent } from "react"
import { z } from "zod"
import { askToNotify } from "@/api/push/system-notifications"
import { rest } from "@/api/rest/client"
import { useEditor, type Editor } from "./useEditor"
import { useMyId } from "./useProfile"
import { useWrite } from "./useWrite"

const PASSING = { gcTime: 0, meta: { isPassing: true } }
const pathOf = (code: string): string => `/invites/${encodeURIComponent(code)}`

export function useInvitePreview(
  code: string | null
): UseQueryResult<InvitePreview> {
  return useQuery({
    ...PASSING,
    queryKey: ["invite", code, useMyId()],
    queryFn: code ? () => rest.get<InvitePreview>(pathOf(code)) : skipToken,
    // Offline it fails at once, instead of waiting without a word.
    networkMode: "always",
  })
}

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
    rest.get(pathOf(code)).then(() => onValid(code))
  )
}

type Join = {
  preview: UseQueryResult<InvitePreview>
  join(): void
  isJoining: boolean
}

/** Someone who is already in, such as the owner, goes straight on. */
export function useJoin(
  code: string,
  onJoined: (target: InviteTarget) => void
): Join {
  const { write, isWriting } = useWrite()
  const preview = useInvitePreview(code)
  const { data: joined } = useQuery({
    ...PASSING,
    queryKey: ["invite", code, "target"],
    queryFn: () => rest.get<InviteTarget | null>(`${pathOf(code)}/target`),
    enabled: preview.isSuccess,
  })

  const goOn = useEffectEvent(onJoined)
  useEffect(() => {
    if (joined) goOn(joined)
  }, [joined])

  return {
    preview,
    isJoining: isWriting,
    join: () =>
      write(async () => {
        onJoined(await rest.post<InviteTarget>(`${pathOf(code)}/join`))
        askToNotify().catch(() => {})
      }),
  }
}

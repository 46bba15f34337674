import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query"
import type { InvitePreview, InviteTarget } from "@wishlist/contract"
import { useEffect, useEffectEvent } from "react"
import { askToNotify } from "@/api/push/system-notifications"
import { api } from "@/api/rest/client"
import { useMyId } from "./useProfile"
import { useWrite } from "./useWrite"

const PASSING = { gcTime: 0, meta: { isPassing: true } }

export function useInvitePreview(
  code: string | null
): UseQueryResult<InvitePreview> {
  return useQuery({
    ...PASSING,
    queryKey: ["invite", code, useMyId()],
    queryFn: code
      ? () => api.get("/invites/{code}", { path: { code } })
      : skipToken,
    // Offline it fails at once, instead of waiting without a word.
    networkMode: "always",
  })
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
    queryFn: () => api.get("/invites/{code}/target", { path: { code } }),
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
        onJoined(await api.post("/invites/{code}/join", { path: { code } }))
        askToNotify().catch(() => {})
      }),
  }
}

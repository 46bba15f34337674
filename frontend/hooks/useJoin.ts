import { skipToken, useQuery, type UseQueryResult } from "@tanstack/react-query"
import type { InvitePreview, InviteTarget, KeptList } from "@wishlist/contract"
import { useEffect, useEffectEvent } from "react"
import { queryClient } from "@/api/cache/query-client"
import { askToNotify } from "@/api/push/system-notifications"
import { hasCode } from "@/api/rest/api-error"
import { api } from "@/api/rest/client"
import { useIsOnline } from "./useIsOnline"
import { useMyId } from "./useProfile"
import { useWrite } from "./useWrite"

// Offline, these fail at once, instead of waiting without a word.
const PASSING = {
  gcTime: 0,
  meta: { isPassing: true },
  networkMode: "always",
} as const

/** Kept under the target's own key, so that it is forgotten with it. */
export function rememberWay(code: string, target: InviteTarget): void {
  const key = [target.targetType, target.targetId, "code", code]
  queryClient.setQueryData(key, target)
}

function knownWay(code: string): InviteTarget | undefined {
  return queryClient.getQueriesData<InviteTarget>({
    predicate: ({ queryKey }) => queryKey[2] === "code" && queryKey[3] === code,
  })[0]?.[1]
}

export function useInvitePreview(
  code: string | null
): UseQueryResult<InvitePreview> {
  return useQuery({
    ...PASSING,
    queryKey: ["invite", code, useMyId()],
    queryFn: code
      ? () => api.get("/invites/{code}", { path: { code } })
      : skipToken,
  })
}

export type Offer = InvitePreview & { keptLists: KeptList[] }

type Answer = { target: InviteTarget } | { offer: Offer }

async function openInvite(code: string): Promise<Answer> {
  const path = { code }
  const target = await api.get("/invites/{code}/target", { path })
  if (target) return { target }
  const preview = await api.get("/invites/{code}", { path })
  const keptLists =
    preview.targetType === "group"
      ? await api.get("/invites/{code}/kept-lists", { path })
      : []
  return { offer: { ...preview, keptLists } }
}

type Join = {
  /** Neither is set while the invite loads, or while a member is taken on. */
  offer?: Offer
  error?: Error | null
  retry(): void
  join(skipListIds: string[]): void
  isBusy: boolean
}

/** Someone who is already in goes straight on, also offline and after the code has ended. */
export function useJoin(
  code: string,
  onJoined: (target: InviteTarget) => void
): Join {
  const { write, isWriting } = useWrite()
  const isOnline = useIsOnline()
  const { data, error, refetch, isFetching } = useQuery({
    ...PASSING,
    queryKey: ["invite", code, "answer"],
    queryFn: () => openInvite(code),
  })
  const isUnanswered = !isOnline || (error && !hasCode(error, "invite_invalid"))
  const told = data && "target" in data ? data.target : undefined
  const target = told ?? (isUnanswered ? knownWay(code) : undefined)

  function enter(joined: InviteTarget): void {
    rememberWay(code, joined)
    onJoined(joined)
  }
  const goOn = useEffectEvent(enter)
  useEffect(() => target && goOn(target), [target])

  return {
    ...(!target && {
      offer: data && "offer" in data ? data.offer : undefined,
      error,
    }),
    retry: refetch,
    isBusy: isWriting || isFetching,
    join: (skipListIds) =>
      write(async () => {
        const body = { skipListIds }
        enter(await api.post("/invites/{code}/join", { path: { code }, body }))
        askToNotify().catch(() => {})
      }),
  }
}

import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import {
  DEFAULT_INVITE_DAYS,
  formatInviteCode,
  type Invite,
  type InviteTarget,
} from "@wishlist/contract"
import { keys } from "@/api/cache/keys"
import { patch } from "@/api/cache/query-client"
import { askFirst } from "@/api/overlays"
import { api } from "@/api/rest/client"
import { rememberWay } from "./useJoin"
import { useWrite } from "./useWrite"

/** An invite that ends sooner could be over before it is read. */
const WORTH_SENDING_MS = 12 * 60 * 60 * 1000

type Invites = {
  invites: UseQueryResult<Invite[]>
  create(days: number, then?: (invite: Invite) => void): void
  /** Acts on the newest invite, and makes one first if there is none. */
  withInvite(act: (invite: Invite) => void): void
  revoke(invite: Invite): void
}

export function useInvites(target: InviteTarget): Invites {
  const writer = useWrite()
  const queryKey = keys.invites(target.targetId)
  const invites = useQuery({
    queryKey,
    queryFn: async () => {
      const live = await api.get("/invites", { query: target })
      for (const { code } of live) rememberWay(code, target)
      return live
    },
  })

  function drop(code: string, all: Invite[]): Invite[] {
    return all.filter((invite) => invite.code !== code)
  }

  const create: Invites["create"] = (days, then) =>
    writer.write(async () => {
      const invite = await writer.create((key) =>
        api.post("/invites", { body: { ...target, days }, key })
      )
      patch<Invite[]>(queryKey, (all) => [invite, ...drop(invite.code, all)])
      rememberWay(invite.code, target)
      then?.(invite)
    }, `${days}`)

  return {
    invites,
    create,
    withInvite(act) {
      const newest = invites.data?.find(
        ({ expiresAt }) => Date.parse(expiresAt) > Date.now() + WORTH_SENDING_MS
      )
      if (newest) act(newest)
      else create(DEFAULT_INVITE_DAYS, act)
    },
    revoke: ({ code }) =>
      askFirst(
        {
          title: `Revoke ${formatInviteCode(code)}?`,
          message:
            "Nobody can join with this code or its link any more. Those who have joined stay.",
          confirmLabel: "Revoke",
          isDanger: true,
        },
        () =>
          writer.write(async () => {
            await api.delete("/invites/{code}", { path: { code } })
            patch<Invite[]>(queryKey, (all) => drop(code, all))
          }, code)
      ),
  }
}

import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import {
  formatInviteCode,
  type Invite,
  type InviteTarget,
  type NewInvite,
} from "@wishlist/contract"
import { keys } from "@/api/cache/keys"
import { patch } from "@/api/cache/query-client"
import { askFirst } from "@/api/overlays"
import { api } from "@/api/rest/client"
import { useWrite } from "./useWrite"

/** An invite that ends sooner could be over before it is read. */
const WORTH_SENDING_MS = 12 * 60 * 60 * 1000

export type Validity = Omit<NewInvite, keyof InviteTarget>

type Invites = {
  invites: UseQueryResult<Invite[]>
  create(validity: Validity, then?: (invite: Invite) => void): void
  /** Acts on the newest invite, and makes one first if there is none. */
  withInvite(act: (invite: Invite) => void): void
  revoke(invite: Invite): void
}

export function useInvites(target: InviteTarget): Invites {
  const writer = useWrite()
  const queryKey = keys.invites(target.targetId)
  const invites = useQuery({
    queryKey,
    queryFn: () => api.get("/invites", { query: target }),
  })

  function drop(code: string, all: Invite[]): Invite[] {
    return all.filter((invite) => invite.code !== code)
  }

  const create: Invites["create"] = (validity, then) =>
    writer.write(async () => {
      const invite = await writer.create((key) =>
        api.post("/invites", { body: { ...target, ...validity }, key })
      )
      patch<Invite[]>(queryKey, (all) => [invite, ...drop(invite.code, all)])
      then?.(invite)
    }, JSON.stringify(validity))

  return {
    invites,
    create,
    withInvite(act) {
      const newest = invites.data?.find(
        ({ expiresAt }) => Date.parse(expiresAt) > Date.now() + WORTH_SENDING_MS
      )
      if (newest) act(newest)
      else create({}, act)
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

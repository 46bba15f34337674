import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import {
  formatInviteCode,
  type Invite,
  type InviteTarget,
  type NewInvite,
} from "@wishlist/contract"
import { setStringAsync } from "expo-clipboard"
import { keys } from "@/api/cache/keys"
import { patch } from "@/api/cache/query-client"
import { CAN_SHARE, openShareMenu } from "@/api/device/sharing"
import { askFirst, showToast } from "@/api/overlays"
import { rest } from "@/api/rest/client"
import { shareText } from "@/utils/shareText"
import { useWrite } from "./useWrite"

export type InviteActions = {
  /** Missing where the system has no share menu. */
  share?: (invite: Invite) => void
  copyLink(invite: Invite): void
  copyCode(invite: Invite): void
  revoke(invite: Invite): void
}

type Invites = InviteActions & {
  invites: UseQueryResult<Invite[]>
  create(days: NewInvite["days"]): void
  isWriting: boolean
}

async function copy(text: string, what: string): Promise<void> {
  showToast(
    (await setStringAsync(text))
      ? `${what} copied`
      : "Copying did not work. Select the text instead."
  )
}

export function useInvites(target: InviteTarget, title: string): Invites {
  const { write, isWriting } = useWrite()
  const queryKey = keys.invites(target.targetId)
  return {
    invites: useQuery({
      queryKey,
      queryFn: () => rest.get<Invite[]>("/invites", target),
    }),
    isWriting,
    create: (days) =>
      write(async () => {
        const invite = await rest.post<Invite>("/invites", { ...target, days })
        patch<Invite[]>(queryKey, (invites) => [invite, ...invites])
      }),
    share: CAN_SHARE
      ? (invite) => void openShareMenu(shareText(title, invite))
      : undefined,
    copyLink: ({ url }) => void copy(url, "Link"),
    copyCode: ({ code }) => void copy(formatInviteCode(code), "Code"),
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
          write(async () => {
            await rest.delete(`/invites/${code}`)
            patch<Invite[]>(queryKey, (invites) =>
              invites.filter((invite) => invite.code !== code)
            )
          })
      ),
  }
}

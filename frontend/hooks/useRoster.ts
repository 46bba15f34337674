import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import { LIMITS, type ListDetail, type Member } from "@wishlist/contract"
import { useMemo } from "react"
import { keys } from "@/api/cache/keys"
import { keepRows, refresh } from "@/api/cache/query-client"
import { LOCALE } from "@/api/device/locale"
import { askFirst } from "@/api/overlays"
import { api } from "@/api/rest/client"
import { aboutPromoting, aboutRemoving } from "@/utils/listQuestions"
import { tellApart } from "@/utils/people"
import { useMyId } from "./useProfile"
import { useWrite } from "./useWrite"

type Roster = {
  members: UseQueryResult<Member[]>
  nameOf(member: Member): string
  /** What a participant can be made on this list. */
  holderRole: "owner" | "keeper"
  canPromote: boolean
  canRemove(member: Member): boolean
  promote(member: Member, onDone?: () => void): void
  remove(member: Member): void
}

export function useRoster(list: ListDetail): Roster {
  const { id } = list
  const { write } = useWrite()
  const myId = useMyId()
  const members = useQuery({
    queryKey: keys.members(id),
    queryFn: () => api.get("/lists/{id}/members", { path: { id } }),
  })
  const nameOf = useMemo(
    () => tellApart(members.data ?? [], LOCALE),
    [members.data]
  )
  const isMaker = list.owner.id === myId
  const holderRole = list.forName ? "keeper" : "owner"

  return {
    members,
    nameOf,
    holderRole,
    canPromote: isMaker && list.holders.length < LIMITS.holdersPerList,
    canRemove: (member) =>
      member.id !== myId &&
      (isMaker ||
        (list.role !== "participant" && member.role === "participant")),
    promote: (member, onDone) =>
      askFirst(aboutPromoting(nameOf(member), holderRole), () =>
        write(async () => {
          await api.patch("/lists/{id}/members/{profileId}", {
            path: { id, profileId: member.id },
            body: { role: holderRole },
          })
          await refresh(keys.list(id))
          onDone?.()
        }, `promote ${member.id}`)
      ),
    remove: (member) =>
      askFirst(aboutRemoving(nameOf(member), member.role), () =>
        write(async () => {
          await api.delete("/lists/{id}/members/{profileId}", {
            path: { id, profileId: member.id },
          })
          keepRows<Member>(keys.members(id), (other) => other.id !== member.id)
        }, `remove ${member.id}`)
      ),
  }
}

import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import type { Member } from "@wishlist/contract"
import { keys } from "@/api/cache/keys"
import { patch } from "@/api/cache/query-client"
import { askFirst } from "@/api/overlays"
import { api } from "@/api/rest/client"
import { useWrite } from "./useWrite"

export function useRoster(listId: string): {
  members: UseQueryResult<Member[]>
  remove(member: Member): void
} {
  const { write } = useWrite()
  const queryKey = keys.members(listId)
  return {
    members: useQuery({
      queryKey,
      queryFn: () => api.get("/lists/{id}/members", { path: { id: listId } }),
    }),
    // The question never varies, since it must not hint at a reservation.
    remove: ({ id, displayName }) =>
      askFirst(
        {
          title: `Remove ${displayName}?`,
          message:
            "They lose this list and anything they may have reserved on it. To come back, they need a new invite.",
          confirmLabel: "Remove",
          isDanger: true,
        },
        () =>
          write(async () => {
            await api.delete("/lists/{id}/members/{profileId}", {
              path: { id: listId, profileId: id },
            })
            patch<Member[]>(queryKey, (members) =>
              members.filter((member) => member.id !== id)
            )
          })
      ),
  }
}

import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import type { ListGroup } from "@wishlist/contract"
import { useState } from "react"
import { keys } from "@/api/cache/keys"
import { patch, refresh } from "@/api/cache/query-client"
import { ApiError } from "@/api/rest/api-error"
import { api } from "@/api/rest/client"
import { useWrite } from "./useWrite"

/** The groups that a list is, or can be, shared with. A new list has no id yet. */
export function useListGroups(id?: string): UseQueryResult<ListGroup[]> {
  return useQuery({
    queryKey: keys.listGroups(id ?? ""),
    queryFn: () => api.get("/lists/{id}/groups", { path: { id: id! } }),
    enabled: !!id,
  })
}

export async function setShared(
  id: string,
  groupId: string,
  isShared: boolean
): Promise<void> {
  const input = { path: { id, groupId } }
  await (isShared
    ? api.put("/lists/{id}/groups/{groupId}", input)
    : api.delete("/lists/{id}/groups/{groupId}", input))
  patch<ListGroup[]>(keys.listGroups(id), (groups) =>
    groups.map((group) =>
      group.id === groupId ? { ...group, isShared } : group
    )
  )
  for (const key of [
    keys.listGroups(id),
    keys.members(id),
    keys.group(groupId),
  ])
    void refresh(key)
}

type Sharer = {
  /** Asked for and not yet answered, by group id, so that a tick moves at once. */
  pending: Record<string, boolean | undefined>
  share(listId: string, groupId: string, isShared: boolean): void
}

export function useSharer(): Sharer {
  const { writeInTurn, isWriting } = useWrite()
  const [asked, setAsked] = useState<Sharer["pending"]>({})
  const pending = isWriting ? asked : {}
  return {
    pending,
    share(listId, groupId, isShared) {
      setAsked({ ...pending, [groupId]: isShared })
      writeInTurn(() => setShared(listId, groupId, isShared))
    },
  }
}

/** For a step that fails after the first part of a save went through. */
export function despite(saved: string): (error: unknown) => never {
  return (error) => {
    throw error instanceof ApiError
      ? new ApiError(error.code, `${saved} ${error.message}`)
      : error
  }
}

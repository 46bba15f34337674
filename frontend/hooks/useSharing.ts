import { useQuery, type UseQueryResult } from "@tanstack/react-query"
import type { ListGroup } from "@wishlist/contract"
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

export function useSetShared(): (
  ...change: Parameters<typeof setShared>
) => void {
  const { write } = useWrite()
  return (id, groupId, isShared) =>
    write(
      () => setShared(id, groupId, isShared),
      `${id} ${groupId} ${isShared}`
    )
}

/** For a step that fails after the first part of a save went through. */
export function despite(saved: string): (error: unknown) => never {
  return (error) => {
    throw error instanceof ApiError
      ? new ApiError(error.code, `${saved} ${error.message}`)
      : error
  }
}

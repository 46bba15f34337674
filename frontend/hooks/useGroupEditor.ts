import {
  groupFieldsSchema,
  type Group,
  type GroupFields,
  type GroupSummary,
} from "@wishlist/contract"
import { keys } from "@/api/cache/keys"
import { queryClient } from "@/api/cache/query-client"
import { api } from "@/api/rest/client"
import { useEditor, type Editor } from "./useEditor"
import { despite, setShared } from "./useSharing"

export type GroupEditing = {
  group?: Pick<GroupSummary, "id" | "name">
  /** A new group gets this list. */
  listId?: string
}

export function useGroupEditor(
  { group, listId }: GroupEditing,
  onSaved: (id: string) => void
): Editor<GroupFields, GroupFields> {
  const edit = (id: string, body: Partial<GroupFields>): Promise<Group> =>
    api.patch("/groups/{id}", { path: { id }, body })

  return useEditor(
    groupFieldsSchema,
    { name: group?.name ?? "" },
    async (body, { changed, create }) => {
      const saved = await (group
        ? edit(group.id, changed)
        : create((key) => api.post("/groups", { body, key }), edit))
      queryClient.setQueryData(keys.group(saved.id), saved)
      if (listId)
        await setShared(listId, saved.id, true).catch(
          despite("The group was started, but may not have your list yet.")
        )
      onSaved(saved.id)
    }
  )
}

import {
  newListSchema,
  type ListDetail,
  type NewList,
} from "@wishlist/contract"
import type { z } from "zod"
import { storeList } from "@/api/cache/updates"
import { rest } from "@/api/rest/client"
import { useEditor, type Editor } from "./useEditor"

export type ListForm = z.input<typeof newListSchema>

export function useListEditor(
  list: ListDetail | undefined,
  onSaved: (id: string) => void
): Editor<ListForm, NewList> {
  const initial: ListForm = {
    title: list?.title ?? "",
    occasion: list?.occasion ?? "birthday",
    eventDate: list?.eventDate ?? null,
    note: list?.note ?? "",
  }
  return useEditor(newListSchema, initial, async (fields) => {
    const saved = await (list
      ? rest.patch<ListDetail>(`/lists/${list.id}`, fields)
      : rest.post<ListDetail>("/lists", fields))
    storeList(saved)
    onSaved(saved.id)
  })
}

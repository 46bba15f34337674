import {
  newListSchema,
  type ListChange,
  type ListDetail,
  type NewList,
} from "@wishlist/contract"
import type { z } from "zod"
import { storeList } from "@/api/cache/updates"
import { api } from "@/api/rest/client"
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
  return useEditor(
    newListSchema,
    initial,
    async (fields, { changed, create }) => {
      const edit = (id: string, body: ListChange): Promise<ListDetail> =>
        api.patch("/lists/{id}", { path: { id }, body })
      const saved = await (list
        ? edit(list.id, changed)
        : create((key) => api.post("/lists", { body: fields, key }), edit))
      storeList(saved)
      onSaved(saved.id)
    }
  )
}

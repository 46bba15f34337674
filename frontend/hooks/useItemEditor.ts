import type { ItemDetail, ItemFields, OwnerItem } from "@wishlist/contract"
import { useMemo, useRef } from "react"
import { rememberCurrency, startingCurrency } from "@/api/cache/last-currency"
import { storeItem } from "@/api/cache/updates"
import { LOCALE } from "@/api/device/locale"
import { showToast } from "@/api/overlays"
import { ApiError, hasCode } from "@/api/rest/api-error"
import { api } from "@/api/rest/client"
import { itemFormSchema, type ItemForm } from "@/utils/formSchemas"
import { amountForEditing } from "@/utils/money"
import { useEditor, type Editor } from "./useEditor"
import { usePhotoChoice, type PhotoChoice } from "./usePhotoChoice"

function formOf(item: OwnerItem | undefined): ItemForm {
  return {
    title: item?.title ?? "",
    url: item?.url ?? "",
    price: amountForEditing(item?.price ?? null, LOCALE),
    currency: item?.currency ?? startingCurrency(),
    quantity: item?.quantity ?? 1,
    priority: item?.priority ?? "normal",
    note: item?.note ?? "",
  }
}

function editItem(id: string, body: Partial<ItemFields>): Promise<ItemDetail> {
  return api.patch("/items/{id}", { path: { id }, body })
}

async function savePhoto(
  item: ItemDetail,
  body: ArrayBuffer | null
): Promise<void> {
  const path = { id: item.id }
  try {
    storeItem(
      await (body
        ? api.put("/items/{id}/image", { path, body })
        : api.delete("/items/{id}/image", { path }))
    )
  } catch (error) {
    if (!(error instanceof ApiError)) throw error
    const what =
      "isSuggestion" in item && item.isSuggestion ? "suggestion" : "wish"
    throw new ApiError(
      error.code,
      hasCode(error, "unconfirmed")
        ? `The ${what} is saved, but no answer came about its photo. Save again to be sure.`
        : `The ${what} is saved, but its photo is not. ${error.message}`
    )
  }
}

type Options = {
  listId: string
  item?: OwnerItem
  reserve: boolean
  onSaved(): void
}

export function useItemEditor({ listId, item, reserve, onSaved }: Options): {
  editor: Editor<ItemForm, ItemFields>
  photo: PhotoChoice
} {
  const photo = usePhotoChoice(item?.imageUrl ?? null)
  // After a try in which only the photo failed, the next one is an edit.
  const savedId = useRef(item?.id)
  const schema = useMemo(() => itemFormSchema(LOCALE), [])

  const editor = useEditor(
    schema,
    formOf(item),
    async (fields, { form, changed, create }) => {
      const values = form.getValues()
      const bytes = await photo.change()
      const saved = await (savedId.current
        ? editItem(savedId.current, changed)
        : create(
            (key) =>
              api.post("/items", { key, body: { ...fields, listId, reserve } }),
            editItem
          ))
      savedId.current = saved.id
      storeItem(saved)
      rememberCurrency(saved.currency)
      // Leaving now would lose only the photo.
      form.reset(values, { keepValues: true })

      if (bytes || (bytes === null && saved.imageUrl))
        await savePhoto(saved, bytes)
      // On a long list, the new row is out of sight.
      if (!item) showToast("Added to the list")
      onSaved()
    }
  )
  return { editor, photo }
}

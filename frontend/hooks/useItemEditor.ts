import type { ItemDetail, ItemFields, OwnerItem } from "@wishlist/contract"
import { useMemo, useRef, useState } from "react"
import { rememberCurrency, startingCurrency } from "@/api/cache/last-currency"
import { storeItem } from "@/api/cache/updates"
import { LOCALE } from "@/api/device/locale"
import { pickPhoto, readPhoto } from "@/api/device/photos"
import { showToast } from "@/api/overlays"
import { ApiError } from "@/api/rest/api-error"
import { rest } from "@/api/rest/client"
import { itemFormSchema, type ItemForm } from "@/utils/formSchemas"
import { amountForEditing } from "@/utils/money"
import { useEditor, type Editor } from "./useEditor"

export type PhotoChoice = {
  /** A path on the server, or a local address once another photo is picked. */
  uri: string | null
  isChanged: boolean
  problem: string | null
  pick(): Promise<void>
  remove(): void
}

function usePhotoChoice(stored: string | null): PhotoChoice {
  const [uri, setUri] = useState(stored)
  const [problem, setProblem] = useState<string | null>(null)
  return {
    uri,
    problem,
    isChanged: uri !== stored,
    async pick() {
      setProblem(null)
      try {
        setUri((await pickPhoto()) ?? uri)
      } catch {
        setProblem(ApiError.of("invalid_image").message)
      }
    },
    remove: () => setUri(null),
  }
}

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
  // If only the photo fails, the next try must not add the item a second time.
  const savedId = useRef(item?.id)
  const schema = useMemo(() => itemFormSchema(LOCALE), [])

  const editor = useEditor(schema, formOf(item), async (fields) => {
    const saved = await (savedId.current
      ? rest.patch<ItemDetail>(`/items/${savedId.current}`, fields)
      : rest.post<ItemDetail>("/items", { ...fields, listId, reserve }))
    savedId.current = saved.id
    storeItem(saved)
    rememberCurrency(saved.currency)

    const path = `/items/${saved.id}/image`
    if (photo.isChanged) {
      storeItem(
        await (photo.uri
          ? rest.upload<ItemDetail>(path, await readPhoto(photo.uri))
          : rest.delete<ItemDetail>(path))
      )
    }
    // On a long list, the new row is out of sight.
    if (!item) showToast("Added to the list")
    onSaved()
  })
  return { editor, photo }
}

import type { ItemFields } from "@wishlist/contract"
import { useState } from "react"
import { rememberCurrency } from "@/api/cache/last-currency"
import { patchItems } from "@/api/cache/updates"
import { hasCode } from "@/api/rest/api-error"
import { api } from "@/api/rest/client"
import type { Post } from "@/api/rest/idempotency"

type AddWishes = {
  add(
    wishes: ItemFields[],
    create: <T>(post: Post<T>) => Promise<T>
  ): Promise<void>
  /** A request got no answer. Only the same wishes can be sent again without being added twice. */
  isInDoubt: boolean
}

export function useAddWishes(listId: string): AddWishes {
  const [isInDoubt, setIsInDoubt] = useState(false)
  return {
    isInDoubt,
    async add(body, create) {
      try {
        const path = { id: listId }
        const items = await create((key) =>
          api.post("/lists/{id}/items", { path, body, key })
        )
        const added = new Set(items.map(({ id }) => id))
        patchItems(listId, (known) => [
          ...known.filter(({ id }) => !added.has(id)),
          ...items,
        ])
        const priced = items.findLast(({ price }) => price)
        if (priced) rememberCurrency(priced.currency)
      } catch (error) {
        if (hasCode(error, "unconfirmed")) setIsInDoubt(true)
        throw error
      }
    },
  }
}

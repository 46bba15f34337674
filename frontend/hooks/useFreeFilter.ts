import type { GiverItem } from "@wishlist/contract"
import { useState } from "react"
import { isFree, myClaim } from "@/utils/giftState"

type FreeFilter = { shown: GiverItem[]; isFreeOnly: boolean; toggle(): void }

/** What the giver reserves with the filter on stays in place, so that a slip can be released. */
export function useFreeFilter(items: GiverItem[]): FreeFilter {
  const [takenBefore, setTakenBefore] = useState<Set<string> | null>(null)
  return {
    shown: takenBefore
      ? items.filter(
          (item) => isFree(item) || (myClaim(item) && !takenBefore.has(item.id))
        )
      : items,
    isFreeOnly: takenBefore !== null,
    toggle: () =>
      setTakenBefore(
        takenBefore
          ? null
          : new Set(items.filter((item) => !isFree(item)).map(({ id }) => id))
      ),
  }
}

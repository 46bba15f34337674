import type { UseQueryResult } from "@tanstack/react-query"
import type {
  Claim,
  ClaimChange,
  ClaimStatus,
  GiverItem,
  OwnClaim,
} from "@wishlist/contract"
import { keys } from "@/api/cache/keys"
import { refresh } from "@/api/cache/query-client"
import { storeMyClaim } from "@/api/cache/updates"
import { askFirst, showMenu, type MenuAction } from "@/api/overlays"
import { hasCode } from "@/api/rest/api-error"
import { rest } from "@/api/rest/client"
import { myClaim, unitsLeft } from "@/utils/giftState"
import { useOverview } from "./useOverview"
import { useWrite } from "./useWrite"

type ClaimWriter = {
  take(change: ClaimChange): void
  change(claim: Claim, change: ClaimChange): void
  release(claim: Claim): void
  isBusy: boolean
}

export function useClaimWriter(listId: string, itemId: string): ClaimWriter {
  const { write, isWriting } = useWrite()

  function run(request: () => Promise<Claim | null>): void {
    write(async () => {
      try {
        storeMyClaim(listId, itemId, await request())
      } catch (error) {
        // The loser of a race sees the winner, also when the socket is down.
        if (
          hasCode(
            error,
            "already_reserved",
            "item_removed",
            "not_found",
            "undo_purchase_first"
          )
        ) {
          for (const key of [keys.list(listId), keys.item(itemId), keys.claims])
            void refresh(key, true)
        }
        throw error
      }
    })
  }

  return {
    take: (change) =>
      run(() => rest.post<Claim>(`/items/${itemId}/claims`, change)),
    change: ({ id }, change) =>
      run(() => rest.patch<Claim>(`/claims/${id}`, change)),
    release: ({ id }) =>
      run(() => rest.delete(`/claims/${id}`).then(() => null)),
    isBusy: isWriting,
  }
}

function askHowMany(
  most: number,
  current: number | undefined,
  onChosen: (qty: number) => void
): void {
  const choices = Array.from({ length: most }, (_, index) => index + 1)
  showMenu(
    "How many will you give?",
    choices.map((qty) => ({
      label: `${qty}`,
      isSelected: qty === current,
      onPress: () => onChosen(qty),
    }))
  )
}

/** What the giver can do with an item now. The first action is the one for its row. */
export function useClaimActions(item: GiverItem): {
  actions: MenuAction[]
  isBusy: boolean
} {
  const { take, change, release, isBusy } = useClaimWriter(item.listId, item.id)
  const mine = myClaim(item)
  const left = item.isRemoved ? 0 : Math.max(unitsLeft(item), 0)

  function claim(status: ClaimStatus, confirmLabel: string): void {
    const proceed = (): void =>
      left > 1
        ? askHowMany(left, undefined, (qty) => take({ qty, status }))
        : take({ status })
    if (!item.mayBeBought) return proceed()
    const message =
      "Someone marked this as purchased and then left the list. They may still give it."
    askFirst({ title: "May already be bought", message, confirmLabel }, proceed)
  }

  function available(): MenuAction[] {
    if (!mine) {
      if (left === 0) return []
      return [
        {
          label: "Reserve",
          icon: "clock-outline",
          onPress: () => claim("reserved", "Reserve anyway"),
        },
        {
          label: "Mark purchased",
          icon: "check",
          onPress: () => claim("purchased", "Mark purchased"),
        },
      ]
    }
    const steps: MenuAction[] =
      mine.status === "purchased"
        ? [
            {
              label: "Undo purchase",
              icon: "undo",
              onPress: () => change(mine, { status: "reserved" }),
            },
          ]
        : [
            { label: "Release", icon: "close", onPress: () => release(mine) },
            {
              label: "Mark purchased",
              icon: "check",
              onPress: () => change(mine, { status: "purchased" }),
            },
          ]
    const most = mine.qty + left
    const resize = (): void =>
      askHowMany(most, mine.qty, (qty) => change(mine, { qty }))
    return most > 1
      ? [
          ...steps,
          { label: "Change quantity", icon: "counter", onPress: resize },
        ]
      : steps
  }

  return { actions: available(), isBusy }
}

export function useOwnClaims(): UseQueryResult<OwnClaim[]> {
  return useOverview(
    keys.claims,
    () => rest.get<OwnClaim[]>("/claims"),
    ({ list }) => `list:${list.id}`
  )
}

import type {
  Claim,
  ClaimChange,
  ClaimStatus,
  GiverItem,
} from "@wishlist/contract"
import { isWanted } from "@wishlist/contract/plain"
import { keys } from "@/api/cache/keys"
import { refresh, reread } from "@/api/cache/query-client"
import { storeMyClaim } from "@/api/cache/updates"
import { askFirst, showMenu, type MenuAction } from "@/api/overlays"
import { hasCode } from "@/api/rest/api-error"
import { api } from "@/api/rest/client"
import { listQuery } from "@/api/rest/list-queries"
import { myClaim, unitsLeft } from "@/utils/giftState"
import { useWrite } from "./useWrite"

type ClaimWriter = {
  take(change: ClaimChange): void
  change(claim: Claim, change: ClaimChange): void
  release(claim: Claim): void
  clear(claim: Claim): void
  /** Answers a lapsed reservation with "I did not buy it". */
  denyPurchase(): void
  isBusy: boolean
}

export function useClaimWriter(item: GiverItem): ClaimWriter {
  const { write, isWriting } = useWrite()
  const path = { id: item.id }
  const rereadList = (): Promise<void> => reread(listQuery(item.listId))

  function run(request: () => Promise<Claim | null>): void {
    write(async () => {
      try {
        storeMyClaim(item, await request())
      } catch (error) {
        // A refusal means that the item is not as shown, also when the socket is down.
        if (!hasCode(error, "offline", "signed_out")) {
          void rereadList()
          void refresh(keys.claims)
        }
        throw error
      }
      // Only the server knows whether someone else's doubt remains.
      if (item.hasLapsed) await rereadList()
    })
  }

  return {
    // A giver has one claim on an item, so no retry doubles it, and a key would only slow it down.
    take: (body) =>
      run(() => api.post("/items/{id}/claims", { path, body, key: null })),
    change: ({ id }, body) =>
      run(() => api.patch("/claims/{id}", { path: { id }, body })),
    release: ({ id }) =>
      run(() => api.delete("/claims/{id}", { path: { id } }).then(() => null)),
    clear: (claim) =>
      run(async () => {
        await api.post("/claims/{id}/clear", { path: { id: claim.id } })
        return { ...claim, isCleared: true }
      }),
    denyPurchase: () =>
      write(() => api.delete("/items/{id}/lapse", { path }).then(rereadList)),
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
  const { take, change, release, denyPurchase, isBusy } = useClaimWriter(item)
  const mine = myClaim(item)
  const left = isWanted(item) ? Math.max(unitsLeft(item), 0) : 0

  function claim(status: ClaimStatus, confirmLabel: string): void {
    const proceed = (): void =>
      left > 1
        ? askHowMany(left, undefined, (qty) => take({ qty, status }))
        : take({ status })
    if (!item.mayBeBought || item.hasLapsed) return proceed()
    const message =
      "Someone had reserved or bought this before, and has not said that they will not give it. The history has more."
    askFirst({ title: "May already be bought", message, confirmLabel }, proceed)
  }

  function available(): MenuAction[] {
    if (item.isReceived) return []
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

  const actions = available()
  if (item.hasLapsed && isWanted(item))
    actions.push({
      label: "I did not buy it",
      icon: "cancel",
      onPress: denyPurchase,
    })
  return { actions, isBusy }
}

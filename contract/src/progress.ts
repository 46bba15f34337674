import type { Claim } from "./claims"
import type { GiverItem } from "./items"

type Share = Pick<Claim, "qty" | "status" | "isMine" | "isPast">

/** What the counts need of an item. */
export type Tally = Pick<
  GiverItem,
  "quantity" | "isReceived" | "isRemoved" | "isPast"
> & { claims: Share[] }

export type Progress = {
  /** Items with no unit left, purchased ones included. */
  takenCount: number
  /** Items with every unit purchased. */
  purchasedCount: number
  /** The viewer has a gift for this occasion. */
  hasMyGift: boolean
}

/** Whether the item is still wanted, and so counts on its list. */
export function isWanted(item: Omit<Tally, "claims" | "quantity">): boolean {
  return !item.isReceived && !item.isRemoved && !item.isPast
}

export function unitsClaimed(claims: Pick<Claim, "qty">[]): number {
  return claims.reduce((sum, claim) => sum + claim.qty, 0)
}

/** For the Lists tab on the server, and for an open list in the app. */
export function progressOf(items: Tally[]): Progress {
  const isPurchase = (claim: Share): boolean => claim.status === "purchased"
  const current = items.filter(
    (item) => isWanted(item) && item.claims.some((claim) => !claim.isPast)
  )
  return {
    takenCount: current.filter(
      ({ claims, quantity }) => unitsClaimed(claims) >= quantity
    ).length,
    purchasedCount: current.filter(
      ({ claims, quantity }) =>
        unitsClaimed(claims.filter(isPurchase)) >= quantity
    ).length,
    hasMyGift: items.some((item) =>
      item.claims.some(
        (claim) =>
          claim.isMine && !claim.isPast && (isWanted(item) || isPurchase(claim))
      )
    ),
  }
}

import type {
  Claim,
  GiverItem,
  GiverList,
  HistoryEntry,
} from "@wishlist/contract"
import type { Tone } from "@/constants/colors"
import type { IconName } from "@/constants/icons"
import { nameOf } from "./words"

export type Badge = { label: string; tone: Tone; icon?: IconName }

function unitsClaimed(claims: Claim[]): number {
  return claims.reduce((sum, claim) => sum + claim.qty, 0)
}

/** Below zero when the owner lowered the quantity under what is claimed. */
export function unitsLeft(item: GiverItem): number {
  return item.quantity - unitsClaimed(item.claims)
}

export function isFree(item: GiverItem): boolean {
  return !item.isRemoved && unitsLeft(item) > 0
}

export function myClaim(item: GiverItem): Claim | undefined {
  return item.claims.find((claim) => claim.isMine)
}

function claimsBadge(claims: Claim[], left: number): Badge {
  const reserved = claims.filter((claim) => claim.status === "reserved")
  if (reserved.length === 0)
    return {
      label: left > 0 ? `${unitsClaimed(claims)} purchased` : "Purchased",
      tone: "accent",
      icon: "check",
    }
  const names = reserved.map((claim) => nameOf(claim.giver, claim.isMine))
  const who = names.length > 2 ? `${names.length} people` : names.join(" and ")
  return { label: `Reserved by ${who}`, tone: "amber", icon: "clock-outline" }
}

function warning(label: string): Badge {
  return { label, tone: "danger", icon: "alert-outline" }
}

export function removalBadge({
  isSuggestion,
}: {
  isSuggestion: boolean
}): Badge {
  return warning(isSuggestion ? "Suggestion withdrawn" : "Removed by owner")
}

/** What a giver needs to know about an item at a glance. */
export function badgesOf(item: GiverItem): Badge[] {
  const { claims, quantity } = item
  const left = unitsLeft(item)
  const taken = claims.length > 0 ? [claimsBadge(claims, left)] : []
  if (item.isRemoved) return [removalBadge(item), ...taken]
  if (left < 0)
    return [
      ...taken,
      warning(`Too many reserved: ${quantity - left} of ${quantity}`),
    ]
  if (left === 0) return taken
  return [
    ...(claims.length === 0
      ? [{ label: "Free", tone: "neutral" } as const]
      : []),
    ...(quantity > 1
      ? [{ label: `${left} of ${quantity} left`, tone: "neutral" } as const]
      : []),
    ...taken,
    ...(item.mayBeBought ? [warning("May already be bought")] : []),
  ]
}

export const OVER_BUDGET: Badge = {
  label: "Over budget",
  tone: "amber",
  icon: "alert-outline",
}

export function isOverBudget(
  item: GiverItem,
  exchange: GiverList["exchange"]
): boolean {
  return (
    exchange?.currency === item.currency &&
    Number(item.price) > Number(exchange.budget)
  )
}

export type Progress = {
  itemCount: number
  takenCount: number
  purchasedCount: number
}

export function progressOf(items: GiverItem[]): Progress {
  const wanted = items.filter((item) => !item.isRemoved)
  const isPurchased = (item: GiverItem): boolean =>
    unitsClaimed(item.claims.filter((claim) => claim.status === "purchased")) >=
    item.quantity
  return {
    itemCount: wanted.length,
    takenCount: wanted.filter((item) => unitsLeft(item) <= 0).length,
    purchasedCount: wanted.filter(isPurchased).length,
  }
}

export function describeHistory({
  action,
  qty,
  giver,
  isMine,
}: HistoryEntry): string {
  const units = qty > 1 ? qty : "it"
  const deeds: Record<HistoryEntry["action"], string> = {
    reserved: `reserved ${units}`,
    quantity_changed: `changed their share to ${qty}`,
    purchased: `bought ${units}`,
    purchase_undone: "undid the purchase",
    released: `released ${units}`,
    reservation_lost: "left, which ended their reservation",
    purchase_lost: `left after buying ${units}`,
  }
  return `${nameOf(giver, isMine)} ${deeds[action]}`
}

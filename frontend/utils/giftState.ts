import type {
  Claim,
  GiverItem,
  GiverList,
  HistoryEntry,
} from "@wishlist/contract"
import { isWanted, unitsClaimed } from "@wishlist/contract/plain"
import type { Tone } from "@/constants/colors"
import type { IconName } from "@/constants/icons"
import { nameOf } from "./words"

export type Badge = { label: string; tone: Tone; icon?: IconName }

/** Below zero when the owner lowered the quantity under what is claimed. */
export function unitsLeft(item: GiverItem): number {
  return item.quantity - unitsClaimed(item.claims)
}

export function isFree(item: GiverItem): boolean {
  return isWanted(item) && unitsLeft(item) > 0
}

export function myClaim(item: GiverItem): Claim | undefined {
  return item.claims.find((claim) => claim.isMine)
}

function reservedBadges(claims: Claim[]): Badge[] {
  const names = claims
    .filter((claim) => claim.status === "reserved")
    .map((claim) => nameOf(claim.giver, claim.isMine))
  if (names.length === 0) return []
  const who = names.length > 2 ? `${names.length} people` : names.join(" and ")
  return [{ label: `Reserved by ${who}`, tone: "amber", icon: "clock-outline" }]
}

function purchasedBadges({ claims, quantity }: GiverItem): Badge[] {
  const purchases = claims.filter((claim) => claim.status === "purchased")
  if (purchases.length === 0) return []
  const units = unitsClaimed(purchases)
  const isWhole = purchases.length === claims.length && units >= quantity
  const what = isWhole ? "Purchased" : `${units} purchased`
  const label = purchases.every(({ isPast }) => isPast)
    ? `${what} earlier`
    : what
  return [{ label, tone: "accent", icon: "check" }]
}

function warning(label: string): Badge {
  return { label, tone: "danger", icon: "alert-outline" }
}

export const RECEIVED: Badge = {
  label: "Received",
  tone: "neutral",
  icon: "package-variant-closed-check",
}

/** What should stop a giver from buying. */
export function warningsOf(item: GiverItem): Badge[] {
  const left = unitsLeft(item)
  if (item.isRemoved)
    return [
      warning(item.isSuggestion ? "Suggestion withdrawn" : "Removed by owner"),
    ]
  if (left < 0)
    return [
      warning(`Too many reserved: ${item.quantity - left} of ${item.quantity}`),
    ]
  return item.mayBeBought && left > 0 ? [warning("May already be bought")] : []
}

/** What a giver needs to know about an item at a glance. */
export function badgesOf(item: GiverItem): Badge[] {
  const { claims, quantity } = item
  const left = unitsLeft(item)
  const taken = [...reservedBadges(claims), ...purchasedBadges(item)]
  if (item.isRemoved) return [...warningsOf(item), ...taken]
  if (item.isReceived) return [RECEIVED]
  return [
    ...(claims.length === 0
      ? [{ label: "Free", tone: "neutral" } as const]
      : []),
    ...(quantity > 1 && left > 0
      ? [{ label: `${left} of ${quantity} left`, tone: "neutral" } as const]
      : []),
    ...taken,
    ...warningsOf(item),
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
    // Not "left": access also ends with a reset, or when a list is unlinked.
    reservation_lost: "lost access to the list, and the reservation with it",
    reservation_lapsed: "had reserved it for an earlier occasion",
    purchase_lost: `lost access to the list after buying ${units}`,
  }
  return `${nameOf(giver, isMine)} ${deeds[action]}`
}

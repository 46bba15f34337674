import type { Occasion, Priority } from "@wishlist/contract"
import type { IconName } from "@/constants/icons"

export const OCCASIONS: Record<Occasion, string> = {
  birthday: "Birthday",
  holiday: "Holiday",
  wedding: "Wedding",
  other: "Other",
}

export const OCCASION_ICONS: Record<Occasion, IconName> = {
  birthday: "cake-variant-outline",
  holiday: "pine-tree-variant-outline",
  wedding: "ring",
  other: "gift-outline",
}

export const PRIORITIES: Record<Priority, string> = {
  low: "Low",
  normal: "Normal",
  high: "High",
}

/** The same words for every owner, whatever givers have done. */
export const OWNER_PROMISE =
  "Reservations are hidden from you, so every gift stays a surprise."
export const JOINT_PROMISE =
  "Reservations are hidden from every owner, so each gift stays a surprise."

import type { ListDetail, ListSummary } from "@wishlist/contract"
import { OCCASIONS } from "@/constants/labels"
import { formatCalendarDate } from "./dates"
import { dotted } from "./words"

export function describeList(
  list: ListSummary | ListDetail,
  locale: string
): string {
  return dotted(
    list.role === "participant" && `For ${list.owner.displayName}`,
    OCCASIONS[list.occasion],
    list.eventDate && formatCalendarDate(list.eventDate, locale)
  )
}

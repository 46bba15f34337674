import type { ListHead, ListItem, ListSummary, Role } from "@wishlist/contract"
import { isWanted } from "@wishlist/contract/plain"
import { OCCASIONS } from "@/constants/labels"
import { daysUntil, formatCalendarDate, formatEventDate } from "./dates"
import { holdersOf, whoseList } from "./people"
import { dotted } from "./words"

type Seen = ListHead & { role: Role }

/** The line under an open list's title. */
export function describeList(list: Seen, locale: string): string {
  const isMineAlone = list.role === "owner" && list.holders.length === 1
  return dotted(
    !isMineAlone && (list.forName ? whoseList(list) : `For ${holdersOf(list)}`),
    OCCASIONS[list.occasion],
    list.eventDate && formatCalendarDate(list.eventDate, locale)
  )
}

/** A row leads with the person, since a family's lists may all be called Christmas. */
export function rowOfList(
  list: Seen,
  locale: string
): { title: string; detail: string } {
  const occasion = OCCASIONS[list.occasion]
  const day = list.eventDate && formatEventDate(list.eventDate, locale)
  if (list.role === "owner") {
    const isJoint = list.holders.length > 1
    return {
      title: list.title,
      detail: dotted(isJoint && holdersOf(list), occasion, day),
    }
  }
  const isInTitle = list.title.toLowerCase().includes(occasion.toLowerCase())
  return {
    title: whoseList(list),
    detail: dotted(list.title, !isInTitle && occasion, day),
  }
}

/** The nearest day first, then lists without a day, then past ones from the latest back. */
export function inOrderOfDay<List extends Pick<ListSummary, "eventDate">>(
  lists: List[],
  now = new Date()
): List[] {
  function place({ eventDate }: List): [rank: number, distance: number] {
    if (!eventDate) return [1, 0]
    const days = daysUntil(eventDate, now)
    return days < 0 ? [2, -days] : [0, days]
  }
  return lists
    .map((list) => ({ list, at: place(list) }))
    .sort((a, b) => a.at[0] - b.at[0] || a.at[1] - b.at[1])
    .map(({ list }) => list)
}

/** What an owner or keeper has written down and still hopes for. */
export function openWishes({ items }: { items: ListItem[] }): ListItem[] {
  return items.filter(
    (item) => isWanted(item) && !("isSuggestion" in item && item.isSuggestion)
  )
}

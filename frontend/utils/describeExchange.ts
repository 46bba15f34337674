import type { Exchange, ExchangeSummary } from "@wishlist/contract"
import { LIMITS } from "@wishlist/contract/plain"
import { formatCalendarDate } from "./dates"
import type { Badge } from "./giftState"
import { formatMoney } from "./money"
import { tellApart, together } from "./people"
import { counted, dotted } from "./words"

export const EXCHANGE_BADGES: Record<ExchangeSummary["state"], Badge> = {
  open: { label: "Open", tone: "amber" },
  drawn: { label: "Drawn", tone: "accent" },
  closed: { label: "Closed", tone: "neutral" },
}

export function describeExchange(
  { budget, currency, exchangeDate, memberCount }: ExchangeSummary,
  locale: string
): string {
  return dotted(
    `Budget ${formatMoney(budget, currency, locale)}`,
    exchangeDate && formatCalendarDate(exchangeDate, locale),
    counted(memberCount, "member")
  )
}

const MOST_NAMES = 5

/** What the organizer should know before drawing, once there are enough members for it. */
export function describeListless(
  { members }: Exchange,
  locale: string
): string | null {
  const names = members
    .filter(({ hasList }) => !hasList)
    .map(tellApart(members, locale))
  if (names.length === 0 || members.length < LIMITS.membersForDraw) return null
  const who =
    names.length > MOST_NAMES
      ? counted(names.length, "member")
      : together(names)
  return `${who} ${names.length > 1 ? "have" : "has"} not linked a list. That can still be done after the draw.`
}

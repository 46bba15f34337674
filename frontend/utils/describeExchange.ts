import type { ExchangeSummary } from "@wishlist/contract"
import { formatCalendarDate } from "./dates"
import type { Badge } from "./giftState"
import { formatMoney } from "./money"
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

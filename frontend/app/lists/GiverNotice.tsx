import type { GiverList } from "@wishlist/contract"
import type { ReactElement } from "react"
import { LOCALE } from "@/api/device/locale"
import { Notice } from "@/components/Notice"
import { formatMoney } from "@/utils/money"
import { holdersOf } from "@/utils/people"

type GiverNoticeProps = { list: GiverList }

function aboutExchange(list: GiverList): string {
  const { exchange, holders, isSecretGiver } = list
  if (exchange) {
    const drawn =
      holders.length > 1 ? "one of this list’s owners" : holdersOf(list)
    const budget = formatMoney(exchange.budget, exchange.currency, LOCALE)
    return `You drew ${drawn}, with a budget of ${budget}. You reserve and suggest as “Secret giver”.`
  }
  return isSecretGiver
    ? "Everyone in your gift exchange reserves and suggests here as “Secret giver”."
    : "This list is in a gift exchange, whose members reserve and suggest as “Secret giver”."
}

/** Says who reads what a giver does here, where that differs from a usual list. */
export function GiverNotice({ list }: GiverNoticeProps): ReactElement | null {
  if (list.forName) {
    const text =
      list.role === "keeper"
        ? "You keep this list, so you see what is reserved."
        : "A keeper of this list sees what is reserved."
    return <Notice icon="account-child-outline" tone="neutral" text={text} />
  }
  if (!list.isLinked) return null
  return <Notice icon="incognito" tone="accent" text={aboutExchange(list)} />
}

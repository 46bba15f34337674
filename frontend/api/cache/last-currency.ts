import { LOCALE_CURRENCY } from "@/api/device/locale"
import { keys } from "./keys"
import { queryClient } from "./query-client"

/** A new form starts in the last item's currency, and the first in the locale's. */
export function startingCurrency(): string {
  return queryClient.getQueryData<string>(keys.currency) ?? LOCALE_CURRENCY
}

export function rememberCurrency(currency: string): void {
  queryClient.setQueryData(keys.currency, currency)
}

import currencyOfRegion from "country-to-currency"

export const COMMON_CURRENCIES = ["EUR", "USD", "GBP", "CHF", "CAD", "AUD"]
export const CURRENCIES = [
  ...new Set<string>([
    ...COMMON_CURRENCIES,
    ...Object.values(currencyOfRegion).sort(),
  ]),
]

/** A tag may name only a language, such as "sv". Hermes has no Intl.Locale to say where that is spoken. */
export function currencyOfLocale(locale: string): string {
  const region =
    /-([A-Z]{2})\b/.exec(locale)?.[1] ??
    (Intl.Locale && new Intl.Locale(locale).maximize().region)
  return currencyOfRegion[region as keyof typeof currencyOfRegion] ?? "USD"
}

// Making a formatter costs more than drawing a row.
const formatters = new Map<string, Intl.NumberFormat>()

function formatterFor(
  locale: string,
  currency: string,
  hasCents?: boolean
): Intl.NumberFormat {
  const key = `${locale} ${currency} ${hasCents}`
  const digits = hasCents ? { minimumFractionDigits: 2 } : {}
  const formatter =
    formatters.get(key) ??
    new Intl.NumberFormat(locale, { style: "currency", currency, ...digits })
  formatters.set(key, formatter)
  return formatter
}

export function formatMoney(
  amount: string | number,
  currency: string,
  locale: string
): string {
  return formatterFor(locale, currency, Number(amount) % 1 !== 0).format(
    Number(amount)
  )
}

export function decimalsOf(currency: string): number {
  return (
    formatterFor("en", currency).resolvedOptions().maximumFractionDigits ?? 2
  )
}

export function decimalMarkOf(locale: string): "," | "." {
  return formatterFor(locale, "USD").format(1.5).includes(",") ? "," : "."
}

/** A stored amount as a price field shows it. `readPrice` reads it back unchanged. */
export function amountForEditing(
  amount: string | null,
  locale: string
): string {
  return (amount ?? "").replace(/\.00$/, "").replace(".", decimalMarkOf(locale))
}

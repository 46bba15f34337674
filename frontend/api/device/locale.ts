import { getLocales } from "expo-localization"
import { currencyOfLocale } from "@/utils/money"

const [{ languageTag, currencyCode }] = getLocales()

// Some systems say en-US@posix or just C, both of which Intl refuses.
export const LOCALE = /^[a-z]{2,3}(-[a-z\d]+)*/i.exec(languageTag)?.[0] ?? "en"

/** A browser tells no currency. */
export const LOCALE_CURRENCY = currencyCode ?? currencyOfLocale(LOCALE)

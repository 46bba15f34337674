import { getLocales } from "expo-localization"
import { currencyOf } from "@/utils/money"

const [{ languageTag, currencyCode, regionCode }] = getLocales()

// Some systems add a variant, as in en-US@posix, which Intl refuses.
export const LOCALE = languageTag.split("@")[0]!

/** A browser tells its region and no currency. */
export const LOCALE_CURRENCY = currencyCode ?? currencyOf(regionCode)

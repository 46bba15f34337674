import { budgetSchema } from "@wishlist/contract"
import * as fc from "fast-check"
import currencyOfRegion from "country-to-currency"
import {
  amountForEditing,
  CURRENCIES,
  currencyOfLocale,
  formatMoney,
} from "../money"
import { readPrice } from "../readPrice"

const LOCALES = ["en-US", "de-DE", "fr-FR", "de-CH", "sv-SE", "en-IN", "ar-EG"]

test.each([
  ["12,34", "12.34"],
  ["12.34", "12.34"],
  ["1.234,56", "1234.56"],
  ["1,234.56", "1234.56"],
  ["1 234,56", "1234.56"],
  ["1’234.56", "1234.56"],
  ["1 234", "1234.00"],
  ["20.-", "20.00"],
  ["20,–", "20.00"],
  ["20.", "20.00"],
  [",5", "0.50"],
  ["0", "0.00"],
  ["１２．５", "12.50"],
  ["١٢٫٥", "12.50"],
  ["1,00,000", "100000.00"],
  ["१२३.५", "123.50"],
  ["1.200 €", "1200.00"],
  ["1.500,- €", "1500.00"],
  ["1,250", "1250.00"],
  ["0.500", "0.50"],
  ["24,90 € *", "24.90"],
  ["19€99", "19.99"],
  ["1.234€56", "1234.56"],
  ["35€ 99", "35.99"],
  ["€19⁹⁹", "19.99"],
  ["€ 119, 95", "119.95"],
  ["Preis: 12,50 € inkl. 19% MwSt.", "12.50"],
  ["Mug - €5", "5.00"],
  ["€20 all in", "20.00"],
  ["12.50/each", "12.50"],
  [" ", null],
])("%j is %j in every locale", (typed, amount) => {
  for (const locale of LOCALES)
    expect(readPrice(typed, "EUR", locale)).toEqual({ amount, currency: "EUR" })
})

test.each([
  ["€ 19,99", "USD", "19.99", "EUR"],
  ["19,99€", "USD", "19.99", "EUR"],
  ["$20", "EUR", "20.00", "USD"],
  ["$20", "CAD", "20.00", "CAD"],
  ["Fr. 20.-", "EUR", "20.00", "CHF"],
  ["199 kr.", "DKK", "199.00", "DKK"],
  ["$ 45.000", "ARS", "45000.00", "ARS"],
  ["$ 1.200", "UYU", "1200.00", "UYU"],
  ["3,500円", "EUR", "3500.00", "JPY"],
  ["￥1,980（税込）", "EUR", "1980.00", "JPY"],
  ["99元", "EUR", "99.00", "CNY"],
  ["500元", "TWD", "500.00", "TWD"],
  ["12,000원", "EUR", "12000.00", "KRW"],
  ["Rp 75.000", "EUR", "75000.00", "IDR"],
  ["12 990 Ft", "EUR", "12990.00", "HUF"],
  ["299 TL", "EUR", "299.00", "TRY"],
  ["Rs. 499", "EUR", "499.00", "INR"],
  ["Rs.499", "PKR", "499.00", "PKR"],
  ["₹499/-", "EUR", "499.00", "INR"],
  ["HK$99", "EUR", "99.00", "HKD"],
  ["AU $59.95", "EUR", "59.95", "AUD"],
  ["SGD$4.90", "EUR", "4.90", "SGD"],
  ["$20 CAD", "USD", "20.00", "CAD"],
  ["for a $20", "EUR", "20.00", "USD"],
  ["$.75", "EUR", "0.75", "USD"],
  ["1 030 руб.", "EUR", "1030.00", "RUB"],
  ["20 Canadian dollars", "EUR", "20.00", "CAD"],
  ["4.120", "KWD", "4.12", "KWD"],
  ["20 gbp", "EUR", "20.00", "GBP"],
])("%j in a form set to %s is %s %s", (typed, current, amount, currency) => {
  expect(readPrice(typed, current, "en-US")).toEqual({ amount, currency })
})

test.each([
  ["$20", "en-CA", "CAD"],
  ["199 kr", "nb", "NOK"],
  ["¥99", "zh-CN", "CNY"],
  ["R499", "en-ZA", "ZAR"],
])("%j on a %s phone is in %s", (typed, locale, currency) => {
  expect(readPrice(typed, "EUR", locale).currency).toBe(currency)
})

test("the first currency follows the locale, also one without a region", () => {
  expect(["de-CH", "zh-Hant-TW", "sv", "es-419"].map(currencyOfLocale)).toEqual(
    ["CHF", "TWD", "SEK", "USD"]
  )
})

test("a budget is not held to a price's cap", () => {
  expect(readPrice("150.000", "IDR", "en-GB", budgetSchema)).toEqual({
    amount: "150000.00",
    currency: "IDR",
  })
})

test.each([
  ["about 20", /in digits/],
  ["20-30", /one amount/],
  ["2 for 5", /one amount/],
  ["1,2,3", /one amount/],
  ["12 34", /one amount/],
  ["-5", /negative/],
  ["€ −5", /negative/],
  ["100000.01", /more than 100000/],
  ["₩159,000", /more than 100000/],
  ["4.125 KWD", /two decimals/],
  ["KWD 1,250", /could be 1250 or 1.250/],
  ["-€5", /negative/],
  ["about €20", /one amount/],
  ["€20-30", /one amount/],
  ["$20 $30", /one amount/],
  ["€20 USD", /one amount/],
  ["20k", /in digits/],
  ["$20k", /in digits/],
  ["$2 million", /in digits/],
  ["Rp 75rb", /in digits/],
  ["¥3万", /in digits/],
  ["3万円", /in digits/],
  ["50p", /in digits/],
  ["99¢", /in digits/],
  ["1½ €", /in digits/],
  ["1e3", /in digits/],
  ["25.12.2030", /in digits/],
  ["12.3456", /two decimals/],
])("%j is refused with its cause", (typed, problem) => {
  expect(readPrice(typed, "EUR", "en-US").problem).toMatch(problem)
})

const amounts = fc
  .oneof(
    fc.nat(10_000_000),
    fc.nat(100_000).map((units) => units * 100),
    fc.nat(99_999)
  )
  .map((cents) => (cents / 100).toFixed(2))

test("an amount reads back unchanged from its field, in any currency", () => {
  fc.assert(
    fc.property(
      amounts,
      fc.constantFrom(...CURRENCIES),
      fc.constantFrom(...LOCALES),
      (amount, currency, locale) => {
        expect(
          readPrice(amountForEditing(amount, locale), currency, locale)
        ).toEqual({ amount, currency })
      }
    ),
    { seed: 20270106, numRuns: 500 }
  )
})

test("every currency reads back from the app's own display, at home and in English", () => {
  const homes = Object.entries(currencyOfRegion).map(([region, currency]) => {
    const { language } = new Intl.Locale(`und-${region}`).maximize()
    return [currency, `${language}-${region}`]
  })
  const english = CURRENCIES.flatMap((currency) =>
    ["en-US", "en-GB"].map((locale) => [currency, locale])
  )
  for (const [currency, locale] of [...homes, ...english]) {
    fc.assert(
      fc.property(
        amounts,
        fc.constantFrom("EUR", currency),
        (amount, chosen) => {
          const shown = formatMoney(amount, currency, locale)
          expect([locale, shown, readPrice(shown, chosen, locale)]).toEqual([
            locale,
            shown,
            { amount, currency },
          ])
        }
      ),
      { seed: 20270106, numRuns: 12 }
    )
  }
})

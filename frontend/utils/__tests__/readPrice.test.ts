import * as fc from "fast-check"
import { amountForEditing, formatMoney } from "../money"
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
  ["20 gbp", "EUR", "20.00", "GBP"],
])("%j in a form set to %s is %s %s", (typed, current, amount, currency) => {
  expect(readPrice(typed, current, "en-US")).toEqual({ amount, currency })
})

test.each([
  ["en-US", "USD", "1250.00"],
  ["de-DE", "EUR", "1.25"],
  ["de-DE", "JPY", "1250.00"],
])("1,250 in %s and %s is %s", (locale, currency, amount) => {
  expect(readPrice("1,250", currency, locale)).toEqual({ amount, currency })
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
  ["12.3456", /two decimals/],
])("%j is refused with its cause", (typed, problem) => {
  expect(readPrice(typed, "EUR", "en-US").problem).toMatch(problem)
})

test("an amount reads back unchanged, as a field shows it and as a shop prints it", () => {
  fc.assert(
    fc.property(
      fc.nat(10_000_000),
      fc.constantFrom(...LOCALES),
      (cents, locale) => {
        const amount = (cents / 100).toFixed(2)
        for (const shown of [
          amountForEditing(amount, locale),
          formatMoney(amount, "EUR", locale),
        ]) {
          expect(readPrice(shown, "EUR", locale)).toEqual({
            amount,
            currency: "EUR",
          })
        }
      }
    ),
    { seed: 20270106, numRuns: 500 }
  )
})

import * as fc from "fast-check"
import { byRecipient, describeTotals, withoutGift } from "../toBuy"

const gift = (price, currency, more = {}, item = {}) => ({
  qty: 1,
  status: "reserved",
  item: { price, currency, ...item },
  ...more,
})
const BOUGHT = { status: "purchased" }

test.each([
  [[gift(null, "EUR")], ""],
  [[gift("0.10", "EUR", { qty: 3 })], "€0.30 to spend"],
  [
    [
      gift("5", "USD"),
      gift("7", "EUR"),
      gift("40", "EUR", BOUGHT),
      gift(null, "EUR"),
    ],
    "€40.00 spent · €7.00 + $5.00 to spend · 1 without a price",
  ],
  [
    [
      gift("9", "EUR", { ...BOUGHT, isPast: true }),
      gift("8", "EUR", {}, { isRemoved: true }),
      gift("1", "EUR", BOUGHT, { isRemoved: true }),
    ],
    "€1.00 spent",
  ],
])("totals of %j read %j", (gifts, totals) => {
  expect(describeTotals(gifts, "en-US")).toBe(totals)
})

test("a total is exact to the cent", () => {
  const line = fc.tuple(fc.nat(10_000_000), fc.integer({ min: 1, max: 20 }))
  fc.assert(
    fc.property(fc.array(line, { minLength: 1 }), (lines) => {
      const gifts = lines.map(([cents, qty]) =>
        gift((cents / 100).toFixed(2), "EUR", { qty })
      )
      expect(Number(describeTotals(gifts, "en-US").replace(/\D/g, ""))).toBe(
        lines.reduce((sum, [cents, qty]) => sum + cents * qty, 0)
      )
    }),
    { seed: 7 }
  )
})

const list = (id, holder, eventDate, more = {}) => ({
  id,
  eventDate,
  role: "participant",
  forName: null,
  holders: [{ id: holder, displayName: holder.replace(/\d/, "") }],
  ...more,
})

test("a person's lists are gathered, namesakes and a keeper's child stay apart, and past days come last", () => {
  const lists = [
    list("a", "Cy", "2001-01-01"),
    list("b", "Sam1", "2099-03-01"),
    list("c", "Sam2", "2099-02-01"),
    list("d", "Sam1", "2099-01-01"),
    list("e", "Sam1", null, { forName: "Lily" }),
  ]
  expect(
    byRecipient(lists.map((list) => ({ list }))).map(
      ({ name, lists }) => `${name} ${lists.map(({ id }) => id)}`
    )
  ).toEqual(["Sam d,b", "Sam c", "Lily e", "Cy a"])
})

test("Nothing yet for names each person once, only while their day is coming", () => {
  const summaries = [
    list("mine", "Me", "2099-01-01", { role: "owner" }),
    list("past", "Al", "2001-01-01"),
    list("undated", "Bo", null),
    list("later", "Cy", "2099-06-01"),
    list("sooner", "Cy", "2099-05-01"),
    list("served", "Di", "2099-01-01", { hasMyGift: true }),
    list("same person", "Di", "2099-02-01"),
    list("released offline", "Ed", "2099-01-01", { hasMyGift: true }),
  ]
  const cached = [{ ...summaries.at(-1), items: [] }]
  expect(withoutGift(summaries, cached).map(({ id }) => id)).toEqual([
    "released offline",
    "sooner",
  ])
})

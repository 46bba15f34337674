import { formatNearDate, nextAnniversary } from "../dates"

test.each([
  ["2031-03-20", "today"],
  ["2031-03-21", "tomorrow"],
  ["2031-03-19", "yesterday"],
  ["2031-04-01", "in 12 days"],
  ["2031-03-08", "12 days ago"],
  ["2031-12-25", "25 Dec 2031"],
])("%s reads %s, at any hour of the day", (date, words) => {
  for (const hour of [0, 23])
    expect(formatNearDate(date, "en-GB", new Date(2031, 2, 20, hour))).toBe(
      words
    )
})

test.each([
  ["2030-12-25", "2031-12-25"],
  ["2031-03-19", "2032-03-19"],
  ["2031-03-20", "2032-03-20"],
  ["2028-02-29", "2032-02-29"],
])("the day after %s comes round on %s", (date, next) => {
  expect(nextAnniversary(date, new Date(2031, 2, 20))).toBe(next)
})

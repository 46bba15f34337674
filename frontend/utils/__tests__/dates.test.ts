import { formatNearDate } from "../dates"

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

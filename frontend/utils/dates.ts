/** From local parts: toISOString() would give the day before, east of Greenwich. */
export function toCalendarDate(date: Date): string {
  const pad = (part: number): string => String(part).padStart(2, "0")
  return `${date.getFullYear()}-${pad(date.getMonth() + 1)}-${pad(date.getDate())}`
}

/** Local noon, which no time zone or clock change moves to another day. */
export function fromCalendarDate(calendarDate: string): Date {
  const [year = 0, month = 1, day] = calendarDate.split("-").map(Number)
  return new Date(year, month - 1, day, 12)
}

const STYLES = {
  day: { day: "numeric", month: "short", year: "numeric" },
  dayOfYear: { day: "numeric", month: "short" },
  time: { hour: "numeric", minute: "2-digit" },
  dayAndTime: {
    day: "numeric",
    month: "short",
    hour: "numeric",
    minute: "2-digit",
  },
} satisfies Record<string, Intl.DateTimeFormatOptions>

const formatters = new Map<string, Intl.DateTimeFormat>()

function format(
  date: Date,
  style: keyof typeof STYLES,
  locale: string
): string {
  const key = `${locale} ${style}`
  const formatter =
    formatters.get(key) ?? new Intl.DateTimeFormat(locale, STYLES[style])
  formatters.set(key, formatter)
  return formatter.format(date)
}

export function formatCalendarDate(
  calendarDate: string,
  locale: string
): string {
  return format(fromCalendarDate(calendarDate), "day", locale)
}

export function formatDay(moment: string, locale: string): string {
  return format(new Date(moment), "day", locale)
}

export function formatDayAndTime(moment: string, locale: string): string {
  return format(new Date(moment), "dayAndTime", locale)
}

const DAY_MS = 24 * 60 * 60 * 1000
const NEAR_DAYS = 60

/** Below zero once the day has passed. */
export function daysUntil(calendarDate: string, now = new Date()): number {
  const today = fromCalendarDate(toCalendarDate(now))
  return Math.round(
    (fromCalendarDate(calendarDate).getTime() - today.getTime()) / DAY_MS
  )
}

export function hasPassed(calendarDate: string | null): boolean {
  return calendarDate !== null && daysUntil(calendarDate) < 0
}

/** "in 12 days" for a day that is near, and otherwise its date. */
export function formatNearDate(
  calendarDate: string,
  locale: string,
  now = new Date()
): string {
  const days = daysUntil(calendarDate, now)
  if (Math.abs(days) > NEAR_DAYS)
    return formatCalendarDate(calendarDate, locale)
  if (days > 1) return `in ${days} days`
  if (days < -1) return `${-days} days ago`
  return ["yesterday", "today", "tomorrow"][days + 1]!
}

/** "25 Dec, in 12 days" for a day that is near, and otherwise its date. */
export function formatEventDate(calendarDate: string, locale: string): string {
  const near = formatNearDate(calendarDate, locale)
  if (Math.abs(daysUntil(calendarDate)) > NEAR_DAYS) return near
  return `${format(fromCalendarDate(calendarDate), "dayOfYear", locale)}, ${near}`
}

/** The first such day that is still to come. 29 February becomes 1 March in other years. */
export function nextAnniversary(
  calendarDate: string,
  now = new Date()
): string {
  const inYear = (year: number): string =>
    toCalendarDate(fromCalendarDate(`${year}${calendarDate.slice(4)}`))
  const thisYear = inYear(now.getFullYear())
  return daysUntil(thisYear, now) > 0 ? thisYear : inYear(now.getFullYear() + 1)
}

/** As much of a moment as tells it apart from now. */
export function formatMoment(
  moment: string | number,
  locale: string,
  now = new Date()
): string {
  const date = new Date(moment)
  if (date.getFullYear() !== now.getFullYear())
    return format(date, "day", locale)
  return format(
    date,
    toCalendarDate(date) === toCalendarDate(now) ? "time" : "dayAndTime",
    locale
  )
}

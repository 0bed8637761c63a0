/**
 * A calendar day as `YYYY-MM-DD`. It is no instant, so it reads the same in every time zone, and
 * two days compare as text.
 */
export type Day = string

/** A time on the clock as `HH:mm`. */
export type ClockTime = string

const HOUR_MS = 3_600_000
const DAY_MS = 24 * HOUR_MS

/** How far the first time zone on Earth runs ahead of UTC. */
const FIRST_ZONE_MS = 14 * HOUR_MS

const utcDay = (ms: number): Day => new Date(ms).toISOString().slice(0, 10)

/** The day on which a moment falls, in this device's time zone. */
export const localDay = (moment: Date): Day =>
  utcDay(Date.UTC(moment.getFullYear(), moment.getMonth(), moment.getDate()))

export const localClockTime = (moment: Date): ClockTime => moment.toTimeString().slice(0, 5)

/** The moment at which this device's clock shows that time on that day. */
export function localMoment(day: Day, time: ClockTime): Date {
  const shown = new Date(`${day}T${time}:00Z`)
  return new Date(
    shown.getUTCFullYear(),
    shown.getUTCMonth(),
    shown.getUTCDate(),
    shown.getUTCHours(),
    shown.getUTCMinutes()
  )
}

export const today = (): Day => localDay(new Date())

/** The latest day that has begun anywhere, for a server that cannot know its caller's zone. */
export const todayAnywhere = (): Day => utcDay(Date.now() + FIRST_ZONE_MS)

export const addDays = (day: Day, days: number): Day => utcDay(Date.parse(day) + days * DAY_MS)

export const daysBetween = (from: Day, to: Day) => (Date.parse(to) - Date.parse(from)) / DAY_MS

/** A month that lacks the day gives its last: 31 January and one month is 28 February. */
export function addMonths(day: Day, months: number): Day {
  const start = new Date(day)
  const [year, month] = [start.getUTCFullYear(), start.getUTCMonth() + months]
  return utcDay(Math.min(Date.UTC(year, month, start.getUTCDate()), Date.UTC(year, month + 1, 0)))
}

const monthNumber = (day: Day) => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7))

export function wholeMonthsBetween(from: Day, to: Day): number {
  const months = monthNumber(to) - monthNumber(from)
  return addMonths(from, months) > to ? months - 1 : months
}

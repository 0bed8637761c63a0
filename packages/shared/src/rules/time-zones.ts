import type { ClockTime, Day } from './days'

/** What a calendar and a clock on the wall show. */
interface WallClock {
  day: Day
  time: ClockTime
}

const DAY_MS = 24 * 60 * 60 * 1000

/** A time zone's proper name, however it was typed, or nothing if there is no such zone. */
export function knownTimeZone(typed: string): string | undefined {
  const timeZone = typed.trim().replace(/\s+/g, '_')
  // A bare offset knows no summer time, and an abbreviation such as BST has several meanings.
  if (!/\/|^(UTC|GMT)$/i.test(timeZone)) return undefined
  try {
    return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone
  } catch {
    return undefined
  }
}

export function wallClockAt(instant: string | number, timeZone: string): WallClock {
  const shown = new Date(instant).toLocaleString('en-GB', {
    timeZone,
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  })
  const numbers = shown.split(/\D+/)
  return { day: numbers.slice(0, 3).reverse().join('-'), time: numbers.slice(3, 5).join(':') }
}

const readAsUtc = ({ day, time }: WallClock) => Date.parse(`${day}T${time}:00Z`)

/**
 * When a zone's clocks show this. A time that comes twice, as clocks go back, is the first; one
 * that they skip moves forward with them.
 */
export function instantAt(clock: WallClock, timeZone: string): string {
  const shown = readAsUtc(clock)
  const shownAt = (instant: number) => readAsUtc(wallClockAt(instant, timeZone))
  const byOffsetAt = (instant: number) => shown - (shownAt(instant) - instant)
  const before = byOffsetAt(shown - DAY_MS)
  const exact = [before, byOffsetAt(shown + DAY_MS)].find(instant => shownAt(instant) === shown)
  return new Date(exact ?? before).toISOString()
}

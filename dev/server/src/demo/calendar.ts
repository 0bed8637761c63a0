import { addDays, instantAt, wallClockAt, type ClockTime } from '@whiskerhood/shared'

export const TOWN_TIME_ZONE = 'Europe/London'

/** The instant at which the town's clocks show `time`, so many days from today. */
export function inDays(days: number, time: ClockTime): string {
  const day = addDays(wallClockAt(Date.now(), TOWN_TIME_ZONE).day, days)
  return instantAt({ day, time }, TOWN_TIME_ZONE)
}

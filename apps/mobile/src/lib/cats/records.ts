import type { Cat, DailyLog, Day, Vaccination, Weight } from '@whiskerhood/shared'
import { oldestFirst } from '../ordering'
import type { AnyPhoto } from '../photos/local-photos'

/** A cat as its owner's phone knows it: its photo may not be uploaded yet. */
export type OwnCat = Omit<Cat, 'photo'> & { photo: AnyPhoto | null }

export type HealthEntry = Vaccination | Weight | DailyLog

export type OwnRecord = OwnCat | HealthEntry

export type RecordOf<Kind> = Extract<OwnRecord, { kind: Kind }>

/** All of a member's records, by kind. */
export type CatBook = { [Kind in OwnRecord['kind']]: RecordOf<Kind>[] }

export const emptyBook = (): CatBook => ({ cat: [], vaccination: [], weight: [], dailyLog: [] })

function dayOf(entry: HealthEntry): Day {
  if (entry.kind === 'vaccination') return entry.givenOn
  return entry.kind === 'weight' ? entry.measuredOn : entry.day
}

export function latestDayFirst(a: HealthEntry, b: HealthEntry): number {
  if (dayOf(a) === dayOf(b)) return oldestFirst(b, a)
  return dayOf(a) < dayOf(b) ? 1 : -1
}

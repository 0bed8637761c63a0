import type { QueryKey } from '@tanstack/react-query'
import type { Alert, AlertKind } from '@whiskerhood/shared'
import { keys } from '../queries/keys'
import { invalidate } from '../queries/query-client'

const subjects: Partial<Record<AlertKind, QueryKey>> = {
  adoptionNearby: keys.listings.all,
  badge: keys.badges.all,
  clinicRequestDecided: keys.clinics.all,
  competitionEnded: keys.competitions.all,
  entryRemoved: keys.competitions.all,
  eventCancelled: keys.events.all,
  eventChanged: keys.events.all,
  listingEnded: keys.listings.all,
  listingMatch: keys.listings.all,
  lostCatNearby: keys.listings.all,
  reinstated: keys.me,
  suspended: keys.me,
  votingOpened: keys.competitions.all,
}

/** Brings an open screen up to date with the news in an alert. */
export function refreshSubjectOf({ kind }: Alert): void {
  const queryKey = subjects[kind]
  if (queryKey) void invalidate(queryKey)
}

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
export function refreshSubjectOf({ kind, details }: Alert): void {
  if (kind === 'comment' || kind === 'reply') {
    void invalidate(keys.comments.of(details.postId))
    void invalidate(keys.posts.detail(details.postId))
  }
  const queryKey = subjects[kind]
  if (queryKey) void invalidate(queryKey)
}

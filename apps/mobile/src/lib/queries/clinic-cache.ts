import type { ClinicDetail, Review } from '@whiskerhood/shared'
import { changeCached } from './cache'
import { keys } from './keys'
import { invalidate } from './query-client'

/** Shows the member's review, or its absence, at once, and fetches the ratings that it changed. */
export function setMyReview(clinicId: string, myReview: Review | null): void {
  changeCached<ClinicDetail>(keys.clinics.detail(clinicId), clinic => ({ ...clinic, myReview }))
  void invalidate(keys.clinics.all)
}

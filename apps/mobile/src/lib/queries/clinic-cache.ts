import {
  distanceKm,
  type Area,
  type Clinic,
  type ClinicDetail,
  type ClinicSort,
  type Review,
} from '@whiskerhood/shared'
import { changeCached } from './cache'
import { keys } from './keys'
import { listedUnder } from './listed'
import { invalidate } from './query-client'

const listedClinics = () => listedUnder<Clinic>(keys.clinics.lists)

export const findListedClinic = (id: string) => listedClinics().find(clinic => clinic.id === id)

/** The clinics in an area that the phone has from any earlier search. */
export function knownClinicsIn(area: Area, sort: ClinicSort = 'distance'): Clinic[] {
  const orders: Record<ClinicSort, (a: Clinic, b: Clinic) => number> = {
    distance: (a, b) => distanceKm(area, a) - distanceKm(area, b),
    rating: (a, b) => b.avgRating - a.avgRating || b.reviewCount - a.reviewCount,
  }
  return listedClinics()
    .filter(clinic => distanceKm(area, clinic) <= area.radiusKm)
    .sort(orders[sort])
}

/** Shows the member's review, or its absence, at once, and fetches the ratings that it changed. */
export function setMyReview(clinicId: string, myReview: Review | null): void {
  changeCached<ClinicDetail>(keys.clinics.detail(clinicId), clinic => ({ ...clinic, myReview }))
  void invalidate(keys.clinics.all)
}

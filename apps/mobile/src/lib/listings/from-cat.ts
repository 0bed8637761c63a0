import { ageOn, describeBreed, today, toTypedAge } from '@whiskerhood/shared'
import { currentLanguage } from '../../i18n'
import { currentAccount } from '../../store/session'
import type { OwnCat } from '../cats/records'

/** What one of the member's cats fills in on a listing's form. */
export const factsOfCat = (cat: OwnCat) => ({
  catId: cat.id,
  name: cat.name,
  breed: cat.breed && describeBreed(cat.breed)[currentLanguage()],
  sex: cat.sex,
  age: toTypedAge(ageOn(today(), cat)?.months ?? null),
})

export const photosOfCat = async ({ photo }: OwnCat) =>
  photo ? [await currentAccount().photos.borrow(photo)] : []

import { ageOn, describeAge, describeBreed, sexNames } from '@whiskerhood/shared'
import type { OwnCat } from '../lib/cats/records'
import { useToday } from './use-cats'
import { useLanguage } from './use-language'

/** What is known of a cat, in words. What is not known is null. */
export function useCatFacts(cat: OwnCat) {
  const language = useLanguage()
  const age = ageOn(useToday(), cat)
  return {
    age: age && describeAge(age)[language],
    breed: cat.breed && describeBreed(cat.breed)[language],
    sex: cat.sex === 'unknown' ? null : sexNames[cat.sex][language],
  }
}

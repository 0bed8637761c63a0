import {
  coatNames,
  describeBreed,
  foldText,
  snapToGrid,
  type Input,
  type Translated,
} from '@whiskerhood/shared'
import sql, { join, raw } from 'sql-template-tag'
import { bornMonthsAgo, breedTermsOf } from './filters'

type Content = Omit<Input<'editListing'>, 'id' | 'photos'>

/** What a deleted listing keeps: nothing that its author wrote, and not where they live. */
export const erasedContent: Content = {
  kind: 'adoption',
  lat: 0,
  lng: 0,
  areaLabel: '',
  description: '',
  contactMode: 'message',
  lastSeenOn: null,
  name: null,
  breed: null,
  coat: null,
  sex: 'unknown',
  ageMonths: null,
  neutered: null,
  vaccinated: null,
  chipped: null,
  goodWith: [],
}

const inEveryLanguage = (names: Translated) => Object.values(names).join(' ')

function searchableWords({ name, breed, coat, areaLabel, description }: Content): string {
  const breedNames = breed && inEveryLanguage(describeBreed(breed))
  const colour = coat && inEveryLanguage(coatNames[coat])
  return foldText([name, breedNames, colour, areaLabel, description].join(' '))
}

/** The columns that hold what an author gave, and their values. */
export function storedContent(content: Content) {
  const row = {
    ...snapToGrid(content),
    area_label: content.areaLabel,
    description: content.description,
    contact_mode: content.contactMode,
    phone: content.contactMode === 'phone' ? content.phone : null,
    last_seen_on:
      content.kind === 'adoption' ? null : sql`coalesce(${content.lastSeenOn}, current_date)`,
    name: content.name,
    breed: content.breed,
    coat: content.coat,
    sex: content.sex,
    born_on: bornMonthsAgo(content.ageMonths),
    neutered: content.neutered,
    vaccinated: content.vaccinated,
    chipped: content.chipped,
    good_with: content.goodWith,
    words: searchableWords(content),
    breed_terms: breedTermsOf(content.breed),
  }
  return { columns: raw(Object.keys(row).join(', ')), values: join(Object.values(row)) }
}

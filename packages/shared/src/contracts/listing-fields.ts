import { z } from 'zod'
import { coats } from '../rules/coats'
import {
  ageGroups,
  companions,
  contactModes,
  listingKinds,
  listingStatuses,
} from '../rules/listings'
import { cleanPhone, isPhoneNumber } from '../rules/phone'
import { ageMonthsField, breedField, MAX_CAT_NAME_LENGTH, sexField } from './cat-fields'
import { pastDayField } from './day-fields'
import { idField, lineField, optionalText, textField } from './fields'
import { pageInput } from './paging'
import { phoneExplanation } from './phone'
import { photosField } from './photos'
import { areaInput, pointInput } from './places'
import { explain, requiredExplanation } from './validation'

export const MAX_LISTING_LENGTH = 2000
export const MAX_LISTING_PHOTOS = 6
export const MAX_AREA_LABEL_LENGTH = 80
export const MAX_LISTING_SEARCH_LENGTH = 100

const orUnknown = <Field extends z.ZodType>(field: Field) => field.nullable().default(null)

/** What the form and the API have in common. They differ in how they hold photos, pin and age. */
export const listingBasics = z
  .object({
    description: textField({ min: 1, max: MAX_LISTING_LENGTH }),
    areaLabel: lineField({ min: 1, max: MAX_AREA_LABEL_LENGTH }),
    contactMode: z.enum(contactModes),
    phone: z
      .string()
      .overwrite(cleanPhone)
      .nullish()
      .meta({ description: 'Ignored unless `contactMode` is `phone`.' }),
    name: optionalText(lineField({ max: MAX_CAT_NAME_LENGTH })).default(null),
    breed: breedField.default(null),
    coat: orUnknown(z.enum(coats)),
    sex: sexField.default('unknown'),
    neutered: orUnknown(z.boolean()),
    vaccinated: orUnknown(z.boolean()),
    chipped: orUnknown(z.boolean()),
    goodWith: z
      .array(z.enum(companions))
      .overwrite(given => companions.filter(each => given.includes(each)))
      .default([]),
  })
  .refine(
    ({ contactMode, phone }) =>
      contactMode !== 'phone' || (typeof phone === 'string' && isPhoneNumber(phone)),
    {
      ...explain(phoneExplanation, ['phone']),
      // Also while other fields are wrong, so that a form shows all of its faults at once.
      when: () => true,
    }
  )

export const listingInput = listingBasics
  .safeExtend({
    id: idField,
    kind: z.enum(listingKinds),
    photos: photosField({ min: 1, max: MAX_LISTING_PHOTOS }),
    ...pointInput.shape,
    lastSeenOn: orUnknown(pastDayField).meta({ description: 'For a stray, the day it was found.' }),
    ageMonths: orUnknown(ageMonthsField),
  })
  .refine(
    ({ kind, lastSeenOn }) => kind !== 'missing' || lastSeenOn,
    explain(requiredExplanation, ['lastSeenOn'])
  )

/** One value or several, which a query sends with commas between them. */
const severalOf = <const Value extends string>(values: readonly Value[]) =>
  z.preprocess(
    (given: readonly Value[] | string) => (typeof given === 'string' ? given.split(',') : given),
    z.array(z.enum(values)).min(1).max(values.length)
  )

export const listingOrders = ['nearest', 'newest'] as const

export const listingSearchInput = z.object({
  ...areaInput.shape,
  ...pageInput.shape,
  kind: severalOf(listingKinds).default([...listingKinds]),
  status: severalOf(listingStatuses).optional(),
  breed: breedField,
  sex: sexField.optional(),
  age: z.enum(ageGroups).optional(),
  coat: z.enum(coats).optional(),
  goodWith: severalOf(companions).optional(),
  words: optionalText(lineField({ max: MAX_LISTING_SEARCH_LENGTH })),
})

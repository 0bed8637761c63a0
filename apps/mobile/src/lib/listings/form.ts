import {
  describeBreed,
  explain,
  listingBasics,
  listingKinds,
  localPastDayField,
  pinField,
  snapToGrid,
  today,
  toTypedAge,
  typedAgeField,
  type Listing,
  type ListingKind,
} from '@whiskerhood/shared'
import type { UseFormReturn } from 'react-hook-form'
import { z } from 'zod'
import { currentLanguage } from '../../i18n'
import type { AnyPhoto } from '../photos/local-photos'

export const listingFormSchema = listingBasics.safeExtend({
  kind: z.enum(listingKinds),
  photos: z
    .array(z.custom<AnyPhoto>())
    .refine(
      photos => photos.length > 0,
      explain({ en: 'Add at least one photo.', es: 'Añade al menos una foto.' })
    ),
  pin: pinField,
  lastSeenOn: localPastDayField.nullable(),
  age: typedAgeField,
  catId: z.string().nullable(),
  relistedFromId: z.string().nullable(),
})

export type ListingDraft = z.input<typeof listingFormSchema>

type CheckedListing = z.output<typeof listingFormSchema>

export type ListingForm = UseFormReturn<ListingDraft, unknown, CheckedListing>

export const emptyDraft = (kind: ListingKind): ListingDraft => ({
  kind,
  photos: [],
  description: '',
  pin: null,
  areaLabel: '',
  lastSeenOn: kind === 'adoption' ? null : today(),
  contactMode: 'message',
  sex: 'unknown',
  age: toTypedAge(null),
  goodWith: [],
  catId: null,
  relistedFromId: null,
})

export const draftOf = ({
  lat,
  lng,
  ageMonths,
  ...listing
}: Listing | SendableListing): ListingDraft => ({
  relistedFromId: null,
  ...listing,
  breed: listing.breed && describeBreed(listing.breed)[currentLanguage()],
  pin: { lat, lng },
  age: toTypedAge(ageMonths),
})

/** Whether a person has put work into it. The pin, the day and a linked cat's facts come by themselves. */
export function isWorthKeeping(draft: ListingDraft, start: ListingDraft): boolean {
  const { description, phone, name, photos, catId } = draft
  const typed = [description, phone === start.phone ? null : phone, catId ? null : name]
  return typed.some(text => text?.trim()) || photos.length > (catId ? 1 : 0)
}

/** What is queued and sent. The exact pin never leaves the phone. */
export const toSendable = (id: string, { pin, age, ...rest }: CheckedListing) => ({
  ...rest,
  ...snapToGrid(pin),
  id,
  ageMonths: age,
})

export type SendableListing = ReturnType<typeof toSendable>

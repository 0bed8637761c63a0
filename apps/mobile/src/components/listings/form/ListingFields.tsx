import {
  MAX_CAT_NAME_LENGTH,
  MAX_LISTING_LENGTH,
  MAX_LISTING_PHOTOS,
  today,
} from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import type { ListingForm } from '../../../lib/listings/form'
import { PhotosField } from '../../photos/PhotosField'
import { DateField } from '../../ui/DateField'
import { TextField } from '../../ui/TextField'
import { CatFields } from './CatFields'
import { ContactFields } from './ContactFields'
import { PlaceFields } from './PlaceFields'

/** Every field of a listing: first what it cannot do without, then the rest. */
export function ListingFields({ form }: { form: ListingForm }) {
  const { t } = useTranslation()
  const { control } = form
  const kind = form.getValues('kind')

  return (
    <>
      <PhotosField
        control={control}
        name="photos"
        label={t('listingForm.photos')}
        max={MAX_LISTING_PHOTOS}
      />
      {kind !== 'stray' && (
        <TextField
          control={control}
          name="name"
          label={t('listingForm.name')}
          max={MAX_CAT_NAME_LENGTH}
          autoCapitalize="words"
          autoCorrect={false}
        />
      )}
      <TextField
        control={control}
        name="description"
        label={t('listingForm.description')}
        placeholder={t(`listingForm.${kind}.example`)}
        max={MAX_LISTING_LENGTH}
        multiline
      />
      <PlaceFields form={form} />
      {kind !== 'adoption' && (
        <DateField
          control={control}
          name="lastSeenOn"
          label={t(`listingForm.${kind}.day`)}
          max={today()}
        />
      )}
      <ContactFields form={form} />
      <CatFields form={form} />
    </>
  )
}

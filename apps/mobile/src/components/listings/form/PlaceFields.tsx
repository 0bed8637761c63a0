import { GRID_KM, MAX_AREA_LABEL_LENGTH } from '@whiskerhood/shared'
import { useEffect, useRef } from 'react'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { ListingForm } from '../../../lib/listings/form'
import { nameOfPlace } from '../../../lib/places/cities'
import { PinField } from '../../places/PinField'
import { TextField } from '../../ui/TextField'

export function PlaceFields({ form }: { form: ListingForm }) {
  const { t } = useTranslation()
  const { control, getValues, setValue } = form
  const [kind, pin] = useWatch({ control, name: ['kind', 'pin'] })
  const town = pin ? nameOfPlace(pin) : undefined
  const suggested = useRef(town)

  // The area follows the pin, unless the author has named it in words of their own.
  useEffect(() => {
    if (town === suggested.current) return
    if (['', suggested.current].includes(getValues('areaLabel'))) {
      setValue('areaLabel', town ?? '', { shouldValidate: town !== undefined })
    }
    suggested.current = town
  }, [town, getValues, setValue])

  return (
    <>
      <PinField
        control={control}
        name="pin"
        label={t(`listingForm.${kind}.pin`)}
        hint={t('listingForm.pinHint')}
        circleKm={GRID_KM}
        startsHere
      />
      {pin && (
        <TextField
          control={control}
          name="areaLabel"
          label={t('listingForm.area')}
          hint={t('listingForm.areaHint')}
          max={MAX_AREA_LABEL_LENGTH}
          autoCapitalize="words"
        />
      )}
    </>
  )
}

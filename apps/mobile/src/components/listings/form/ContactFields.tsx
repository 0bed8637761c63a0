import { contactModes } from '@whiskerhood/shared'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { ListingForm } from '../../../lib/listings/form'
import { ChoiceField } from '../../ui/ChoiceField'
import { TextField } from '../../ui/TextField'

export function ContactFields({ form: { control } }: { form: ListingForm }) {
  const { t } = useTranslation()
  const mode = useWatch({ control, name: 'contactMode' })
  return (
    <>
      <ChoiceField
        control={control}
        name="contactMode"
        label={t('listingForm.contact')}
        options={contactModes}
        labelOf={each => t(`listingForm.contactModes.${each}`)}
      />
      {mode === 'phone' && (
        <TextField
          control={control}
          name="phone"
          label={t('listingForm.phone')}
          hint={t('listingForm.phoneHint')}
          inputMode="tel"
          autoComplete="tel"
        />
      )}
    </>
  )
}

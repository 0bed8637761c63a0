import {
  clinicInput,
  MAX_ADDRESS_LENGTH,
  MAX_CLINIC_NAME_LENGTH,
  pinField,
} from '@whiskerhood/shared'
import { useFormContext } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import type { z } from 'zod'
import { PinField } from '../places/PinField'
import { TextField } from '../ui/TextField'

export const clinicForm = clinicInput
  .pick({ name: true, address: true, phone: true })
  .extend({ pin: pinField })

/** What a member's request and a moderator's correction both ask for. */
export function ClinicFields() {
  const { t } = useTranslation()
  const { control } = useFormContext<z.input<typeof clinicForm>, unknown, unknown>()
  return (
    <>
      <TextField
        control={control}
        name="name"
        label={t('clinics.name')}
        max={MAX_CLINIC_NAME_LENGTH}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="address"
        label={t('clinics.address')}
        max={MAX_ADDRESS_LENGTH}
        autoCapitalize="words"
      />
      <PinField control={control} name="pin" label={t('editors.pin')} />
      <TextField control={control} name="phone" label={t('clinics.phone')} inputMode="tel" />
    </>
  )
}

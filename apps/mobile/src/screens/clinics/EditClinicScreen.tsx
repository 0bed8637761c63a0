import type { StaticScreenProps } from '@react-navigation/native'
import { clinicInput, MAX_HOURS_LENGTH, reasonField, type Clinic } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { ClinicFields, clinicForm } from '../../components/clinics/ClinicFields'
import { ChangeReasonField } from '../../components/moderation/ChangeReasonField'
import { EditorLoader } from '../../components/ui/EditorLoader'
import { FormScreen } from '../../components/ui/FormScreen'
import { TextField } from '../../components/ui/TextField'
import { useClinic, useCorrectClinic } from '../../hooks/api/use-clinics'
import { useCheckedForm } from '../../hooks/use-form'

const schema = clinicForm.extend({ hours: clinicInput.shape.hours, reason: reasonField })

function ClinicForm({ clinic: { id, name, address, lat, lng, phone, hours } }: { clinic: Clinic }) {
  const { t } = useTranslation()
  const form = useCheckedForm(schema, {
    name,
    address,
    pin: { lat, lng },
    phone,
    hours,
    reason: '',
  })
  const correction = useCorrectClinic()

  return (
    <FormScreen
      title={t('clinics.correct')}
      form={form}
      onSave={({ pin, ...details }) => correction.run({ id, ...details, ...pin })}
    >
      <ClinicFields />
      <TextField
        control={form.control}
        name="hours"
        label={t('clinics.hours')}
        max={MAX_HOURS_LENGTH}
        multiline
      />
      <ChangeReasonField />
    </FormScreen>
  )
}

export function EditClinicScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation()
  return (
    <EditorLoader title={t('clinics.correct')} query={useClinic(route.params.id)}>
      {clinic => <ClinicForm clinic={clinic} />}
    </EditorLoader>
  )
}

import { StackActions, useNavigation } from '@react-navigation/native'
import { randomUUID } from 'expo-crypto'
import { useTranslation } from 'react-i18next'
import { ClinicFields, clinicForm } from '../../components/clinics/ClinicFields'
import { FormScreen } from '../../components/ui/FormScreen'
import { Notice } from '../../components/ui/Notice'
import { sendClinicRequest } from '../../hooks/api/use-clinic-requests'
import { useCheckedForm } from '../../hooks/use-form'

export function RequestClinicScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const form = useCheckedForm(clinicForm, { name: '', address: '', pin: null, phone: '' })

  return (
    <FormScreen
      title={t('clinicRequests.new')}
      form={form}
      submitLabel={t('clinicRequests.send')}
      onSave={({ pin, ...clinic }) => sendClinicRequest({ id: randomUUID(), ...clinic, ...pin })}
      onSaved={() => navigation.dispatch(StackActions.popTo('MyRequests'))}
    >
      <Notice text={t('clinicRequests.intro')} />
      <ClinicFields />
    </FormScreen>
  )
}

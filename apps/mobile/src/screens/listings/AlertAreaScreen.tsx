import { useNavigation } from '@react-navigation/native'
import { pinField, radiiKm, radiusField, type Area } from '@whiskerhood/shared'
import BellOff from 'lucide-react-native/icons/bell-off'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { PushPermissionNotice } from '../../components/alerts/PushPermissionNotice'
import { PinField } from '../../components/places/PinField'
import { Button } from '../../components/ui/Button'
import { ChoiceField } from '../../components/ui/ChoiceField'
import { EditorLoader } from '../../components/ui/EditorLoader'
import { FormScreen } from '../../components/ui/FormScreen'
import { Notice } from '../../components/ui/Notice'
import { Text } from '../../components/ui/Text'
import { useAlertArea, useRemoveAlertArea, useSetAlertArea } from '../../hooks/api/use-alert-area'
import { useAlertToggles } from '../../hooks/use-alert-toggles'
import { useCheckedForm } from '../../hooks/use-form'
import { usePlace } from '../../hooks/use-place'

const schema = z.object({ pin: pinField, radiusKm: radiusField })

function SwitchedOffNotice() {
  const { t } = useTranslation()
  const { isOn, set } = useAlertToggles()
  if (isOn.listingsNearby) return <PushPermissionNotice />
  return (
    <Notice tone="warning" icon={BellOff} text={t('alertArea.switchedOff')}>
      <Button
        isCompact
        variant="link"
        label={t('alertArea.switchOn')}
        onPress={() => set('listingsNearby', true)}
      />
    </Notice>
  )
}

function Editor({ area }: { area: Area | null }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const place = usePlace()
  const form = useCheckedForm(schema, {
    pin: area ?? place,
    radiusKm: area?.radiusKm ?? radiiKm[0],
  })
  const { control } = form
  const circleKm = useWatch({ control, name: 'radiusKm' })
  const setting = useSetAlertArea()
  const removal = useRemoveAlertArea()

  return (
    <FormScreen
      title={t('alertArea.title')}
      form={form}
      submitLabel={area ? undefined : t('alertArea.accept')}
      onSave={({ pin, radiusKm }) => setting.run({ ...pin, radiusKm })}
    >
      <Text variant="small" color="muted">
        {t('alertArea.about')}
      </Text>
      <PinField
        control={control}
        name="pin"
        label={t('alertArea.centre')}
        hint={t('alertArea.centreHint')}
        circleKm={circleKm}
      />
      <ChoiceField
        control={control}
        name="radiusKm"
        label={t('alertArea.radius')}
        options={radiiKm}
        labelOf={value => t('places.km', { value })}
      />
      <SwitchedOffNotice />
      {area && (
        <Button
          variant="outline"
          icon={BellOff}
          label={t('alertArea.remove')}
          isBusy={removal.isBusy}
          onPress={async () => (await removal.run()) && navigation.goBack()}
        />
      )}
    </FormScreen>
  )
}

export function AlertAreaScreen() {
  const { t } = useTranslation()
  return (
    <EditorLoader title={t('alertArea.title')} query={useAlertArea()}>
      {({ area }) => <Editor area={area} />}
    </EditorLoader>
  )
}

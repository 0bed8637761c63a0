import { alertToggleNames, alertToggles } from '@whiskerhood/shared'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { PushPermissionNotice } from '../../components/alerts/PushPermissionNotice'
import { RowGroup } from '../../components/ui/Row'
import { Screen } from '../../components/ui/Screen'
import { SwitchRow } from '../../components/ui/SwitchRow'
import { Text } from '../../components/ui/Text'
import { useAlertToggles } from '../../hooks/use-alert-toggles'
import { useLanguage } from '../../hooks/use-language'

export function NotificationsScreen() {
  const { t } = useTranslation()
  const language = useLanguage()
  const { isOn, set, refresh } = useAlertToggles()
  useEffect(refresh, [refresh])

  return (
    <Screen title={t('notifications.title')} scrolls>
      <PushPermissionNotice />
      <RowGroup>
        {alertToggles.map(toggle => (
          <SwitchRow
            key={toggle}
            label={alertToggleNames[toggle][language]}
            detail={t(`notifications.hints.${toggle}`)}
            isOn={isOn[toggle]}
            onChange={wanted => void set(toggle, wanted)}
          />
        ))}
      </RowGroup>
      <Text variant="small" color="muted">
        {t('notifications.closedApp')}
      </Text>
    </Screen>
  )
}

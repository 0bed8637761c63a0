import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { GuestState } from '../components/accounts/GuestState'
import { Screen } from '../components/ui/Screen'
import { ScreenBoundary } from '../components/ui/ScreenBoundary'
import { useMember } from '../store/session'

/** A link can bring a guest to any screen. They get the way in, and then that screen. */
export function MembersOnly({ children }: PropsWithChildren) {
  const { t } = useTranslation()
  if (useMember()) return <ScreenBoundary>{children}</ScreenBoundary>
  return (
    <Screen title={t('common.appName')} scrolls>
      <GuestState />
    </Screen>
  )
}

import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { GuestState } from '../components/accounts/GuestState'
import { Screen } from '../components/ui/Screen'
import { useMember } from '../store/session'
import { Personal } from './Personal'

/** A link can bring a guest to any screen. They get the way in, and then that screen. */
export function MembersOnly({ children }: PropsWithChildren) {
  const { t } = useTranslation()
  return (
    <Personal>
      {useMember() ? (
        children
      ) : (
        <Screen title={t('common.appName')} scrolls>
          <GuestState />
        </Screen>
      )}
    </Personal>
  )
}

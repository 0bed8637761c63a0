import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '../components/ui/EmptyState'
import { Screen } from '../components/ui/Screen'
import { useMember } from '../store/session'
import { MembersOnly } from './MembersOnly'

export function ModeratorsOnly({ children }: PropsWithChildren) {
  const { t } = useTranslation()
  return (
    <MembersOnly>
      {useMember()?.role === 'moderator' ? (
        children
      ) : (
        <Screen title={t('common.appName')} scrolls>
          <EmptyState
            scene="yarn"
            title={t('trouble.goneTitle')}
            body={t('moderation.notForYou')}
          />
        </Screen>
      )}
    </MembersOnly>
  )
}

import { useTranslation } from 'react-i18next'
import { useAsMember } from '../../hooks/use-as-member'
import { EmptyState } from '../ui/EmptyState'

/** Stands in for what needs an account. */
export function GuestState() {
  const { t } = useTranslation()
  const asMember = useAsMember()
  return (
    <EmptyState
      title={t('signIn.guestTitle')}
      body={t('signIn.guestBody')}
      action={{ label: t('signIn.title'), onPress: asMember }}
    />
  )
}

import { useNavigation } from '@react-navigation/native'
import { hasErrorCode } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { describeError } from '../../i18n'
import { EmptyState } from './EmptyState'

/** Stands in for content that did not load, or is no longer there. */
export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isGone = hasErrorCode(error, 'not_found')
  return (
    <EmptyState
      scene="yarn"
      title={t(isGone ? 'trouble.goneTitle' : 'trouble.loadTitle')}
      body={describeError(error)}
      action={
        isGone
          ? { label: t('common.back'), onPress: () => navigation.goBack() }
          : { label: t('common.retry'), onPress: onRetry }
      }
    />
  )
}

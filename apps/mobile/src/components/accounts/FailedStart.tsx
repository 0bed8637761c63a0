import { hide as hideSplash } from 'expo-splash-screen'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { EmptyState } from '../ui/EmptyState'

/** Shown when the phone's storage cannot be read. Going on without it would overwrite unsent work. */
export function FailedStart({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation()
  useEffect(() => hideSplash(), [])
  return (
    <View className="flex-1 bg-page">
      <EmptyState
        scene="yarn"
        title={t('trouble.loadTitle')}
        body={t('trouble.unreadable')}
        action={{ label: t('common.retry'), onPress: onRetry }}
      />
    </View>
  )
}

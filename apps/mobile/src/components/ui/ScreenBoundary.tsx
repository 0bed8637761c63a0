import type { PropsWithChildren } from 'react'
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { EmptyState } from './EmptyState'
import { Screen } from './Screen'

function Crashed({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation()
  return (
    <Screen title={t('common.appName')} scrolls>
      <EmptyState
        scene="yarn"
        title={t('trouble.crashTitle')}
        body={t('trouble.crashBody')}
        action={{ label: t('common.retry'), onPress: resetErrorBoundary }}
      />
    </Screen>
  )
}

/** Keeps a fault in one screen from taking down the rest. */
export const ScreenBoundary = ({ children }: PropsWithChildren) => (
  <ErrorBoundary FallbackComponent={Crashed}>{children}</ErrorBoundary>
)

import { hasErrorCode } from '@whiskerhood/shared'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { useTakesSightings } from '../../hooks/api/use-sightings'
import { EmptyState } from '../ui/EmptyState'
import { useReportSighting } from './use-report-sighting'

interface Props extends PropsWithChildren {
  id: string
  /** Why the listing did not load, if it did not. */
  error: unknown
}

/**
 * A poster's code opens the app where it is installed, so a missing cat that reports have hidden
 * takes sightings here too. In every other case the children show.
 */
export function UnderReview({ id, error, children }: Props) {
  const { t } = useTranslation()
  const report = useReportSighting(id)
  const isGone = hasErrorCode(error, 'not_found')
  const takesSightings = useTakesSightings(id, isGone)
  if (!isGone || !takesSightings) return children
  return (
    <EmptyState
      title={t('sightings.reviewTitle')}
      body={t('sightings.reviewBody')}
      action={report}
    />
  )
}

import { ApiError } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { useRecordList } from '../../hooks/use-cats'
import { CardBones } from '../ui/CardBones'
import { ErrorState } from '../ui/ErrorState'
import { Screen } from '../ui/Screen'
import { Skeleton } from '../ui/Skeleton'

/** The screen of a cat that this phone does not have: not yet, or no longer. */
export function AbsentCat() {
  const { t } = useTranslation()
  const { isLoaded, error, loadMore } = useRecordList([])
  const reason = isLoaded ? new ApiError('not_found') : error
  return (
    <Screen title={t('cats.title')} scrolls>
      {reason ? (
        <ErrorState error={reason} onRetry={loadMore} />
      ) : (
        <Skeleton>
          <CardBones />
        </Skeleton>
      )}
    </Screen>
  )
}

import type { Review } from '@whiskerhood/shared'
import { useReport } from '../../hooks/api/use-reports'
import { copyItem } from '../../lib/clipboard'
import { keys } from '../../lib/queries/keys'
import { invalidate } from '../../lib/queries/query-client'
import { showMenu } from '../../store/overlays'
import { ReviewCard } from './ReviewCard'

export function OthersReview({ review }: { review: Review }) {
  const report = useReport({
    targetType: 'review',
    targetId: review.id,
    onHidden: () => void invalidate(keys.clinics.all),
  })
  const openMenu = () => showMenu([review.text ? copyItem(review.text) : false, report.menuItem])
  return <ReviewCard review={review} onMenu={openMenu} />
}

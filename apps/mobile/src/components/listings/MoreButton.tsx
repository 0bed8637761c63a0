import { useTranslation } from 'react-i18next'
import type { PagedQuery } from '../../hooks/api/use-paged-query'
import { describeError } from '../../i18n'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'

/** The end of a short list inside a screen: the way to the rest, or why it did not come. */
export function MoreButton({ list }: { list: PagedQuery<unknown> }) {
  const { t } = useTranslation()
  const button = (label: string) => (
    <Button isCompact variant="link" label={label} onPress={list.loadMore} />
  )
  if (list.error)
    return <Notice text={describeError(list.error)}>{button(t('common.retry'))}</Notice>
  return list.hasMore && button(t('common.showMore'))
}

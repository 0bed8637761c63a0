import type { ComponentProps } from 'react'
import { useTranslation } from 'react-i18next'
import type { PagedQuery } from '../../hooks/api/use-paged-query'
import { Row } from '../ui/Row'

/** A row that leads to a queue, and says how much waits in it. */
export function QueueRow({
  queue,
  ...row
}: ComponentProps<typeof Row> & { queue: PagedQuery<unknown> }) {
  const { t } = useTranslation()
  const waiting = t(queue.hasMore ? 'moderation.queue.manyWaiting' : 'moderation.queue.waiting', {
    count: queue.items.length,
  })
  return <Row {...row} detail={queue.isLoaded ? waiting : undefined} />
}

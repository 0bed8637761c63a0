import { useMemo } from 'react'
import type { Queued } from '../../lib/outbox/write'
import { useMember } from '../../store/session'

/**
 * Queued writes dressed as the rows that they will become. One whose reply was lost can already be
 * among the `sent`, and is left out.
 */
export function useUnsentRows<Kind, Payload extends { id: string }>(
  unsent: Queued<Kind, Payload>[],
  sent: { id: string }[]
) {
  const author = useMember()
  return useMemo(() => {
    if (!author) return []
    return unsent
      .filter(({ payload }) => !sent.some(row => row.id === payload.id))
      .map(queued => ({
        ...queued.payload,
        author,
        hidden: false,
        createdAt: queued.queuedAt,
        editedAt: null,
        queued,
      }))
  }, [unsent, sent, author])
}

import { DELETED_MESSAGE_DAYS } from '@whiskerhood/shared'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { useDeleteMessage, useReportMessage } from '../../hooks/api/use-messages'
import type { ShownMessage } from '../../lib/chat/shown-messages'
import { copyItem } from '../../lib/clipboard'
import { showMenu } from '../../store/overlays'
import { showQueuedMenu } from '../outbox/queued-actions'

const REPORTABLE_FOR_MS = DELETED_MESSAGE_DAYS * 24 * 60 * 60 * 1000

/** Gives the function that opens a message's menu, if anything can still be done with it. */
export function useMessageMenu(memberId: string, message: ShownMessage) {
  const { t } = useTranslation()
  const { id, text, status, deletedAt, hidden, queued } = message
  const deletion = useDeleteMessage(memberId)
  const report = useReportMessage(memberId, id)

  return () => {
    if (queued) return showQueuedMenu(queued)
    const isErased = deletedAt !== null && Date.now() - Date.parse(deletedAt) > REPORTABLE_FOR_MS
    const canReport = status === 'received' && !hidden && !isErased
    const canDelete = status !== 'received' && !deletedAt
    const items = [
      text !== '' && copyItem(text),
      canReport && report.menuItem,
      canDelete && {
        label: t('messages.delete'),
        icon: Trash,
        isDestructive: true,
        onPress: () => deletion.run(id),
      },
    ]
    if (items.some(Boolean)) showMenu(items)
  }
}

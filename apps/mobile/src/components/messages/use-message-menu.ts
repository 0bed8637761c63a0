import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { useDeleteMessage, useReportMessage } from '../../hooks/api/use-messages'
import { isReportable, type ShownMessage } from '../../lib/chat/shown-messages'
import { copyItem } from '../../lib/clipboard'
import { showMenu } from '../../store/overlays'
import { showQueuedMenu } from '../outbox/queued-actions'

/** Gives the function that opens a message's menu, if anything can still be done with it. */
export function useMessageMenu(memberId: string, message: ShownMessage) {
  const { t } = useTranslation()
  const { id, text, status, deletedAt, queued } = message
  const deletion = useDeleteMessage(memberId)
  const report = useReportMessage(memberId, id)

  return () => {
    if (queued) return showQueuedMenu(queued)
    const canDelete = status !== 'received' && !deletedAt
    const items = [
      text !== '' && copyItem(text),
      isReportable(message) && report.menuItem,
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

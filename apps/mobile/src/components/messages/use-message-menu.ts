import ExternalLink from 'lucide-react-native/icons/external-link'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { useDeleteMessage, useReportMessage } from '../../hooks/api/use-messages'
import { isReportable, type ShownMessage } from '../../lib/chat/shown-messages'
import { copyItem } from '../../lib/clipboard'
import { splitLinks } from '../../lib/links'
import { openLink } from '../../lib/open-link'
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
    // VoiceOver cannot reach a link inside the bubble's button.
    const urls = new Set(splitLinks(text).flatMap(({ url }) => url ?? []))
    const items = [
      text !== '' && copyItem(text),
      isReportable(message) && report.menuItem,
      canDelete && {
        label: t('messages.delete'),
        icon: Trash,
        isDestructive: true,
        onPress: () => deletion.run(id),
      },
      ...[...urls].map(url => ({
        label: t('messages.openLink', { url }),
        icon: ExternalLink,
        onPress: () => openLink(url),
      })),
    ]
    if (items.some(Boolean)) showMenu(items)
  }
}

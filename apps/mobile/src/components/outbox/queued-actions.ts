import Trash from 'lucide-react-native/icons/trash'
import type { QueuedWrite } from '../../hooks/use-outbox'
import { i18n } from '../../i18n'
import { copyItem } from '../../lib/clipboard'
import { confirm, showError, showMenu } from '../../store/overlays'
import { currentAccount } from '../../store/session'

export function describeQueued<Kind extends QueuedWrite['kind']>(queued: QueuedWrite<Kind>) {
  const write = currentAccount().outbox.writes[queued.kind]
  return { label: write.label, text: write.text?.(queued.payload) }
}

export const retryQueued = ({ order }: QueuedWrite) =>
  currentAccount().outbox.retry(order).catch(showError)

export async function discardQueued({ order }: QueuedWrite): Promise<void> {
  const { outbox } = currentAccount()
  const isSure = await confirm({
    title: i18n.t('outbox.discardTitle'),
    body: i18n.t('outbox.discardBody'),
    confirmLabel: i18n.t('common.discard'),
    isDestructive: true,
  })
  if (isSure) await outbox.discard(order).catch(showError)
}

/** The menu of something that is not sent yet. */
export function showQueuedMenu(queued: QueuedWrite): void {
  const { text } = describeQueued(queued)
  showMenu([
    text ? copyItem(text) : false,
    {
      label: i18n.t('common.discard'),
      icon: Trash,
      isDestructive: true,
      onPress: () => discardQueued(queued),
    },
  ])
}

import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import { useTranslation } from 'react-i18next'
import type { QueuedWrite } from '../../hooks/use-outbox'
import { describeCode } from '../../i18n'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'
import { Tag } from '../ui/Tag'
import { discardQueued, retryQueued } from './queued-actions'

/** "Waiting", or why the server refused a write, with Retry and Discard. */
export function QueuedStatus({ queued }: { queued: QueuedWrite }) {
  const { t } = useTranslation()
  if (!queued.refusal) {
    return (
      <Tag
        isPill
        tone="highlight"
        icon={Clock}
        label={t('outbox.waiting')}
        className="self-start"
      />
    )
  }
  return (
    <Notice
      tone="danger"
      icon={CircleAlert}
      text={t('outbox.notSent', { reason: describeCode(queued.refusal) })}
    >
      <Button
        isCompact
        variant="link"
        label={t('common.retry')}
        onPress={() => retryQueued(queued)}
      />
      <Button
        isCompact
        variant="link"
        label={t('common.discard')}
        onPress={() => discardQueued(queued)}
      />
    </Notice>
  )
}

import type { Conversation } from '@whiskerhood/shared'
import Ban from 'lucide-react-native/icons/ban'
import { useTranslation } from 'react-i18next'
import { useUnblock } from '../../hooks/api/use-blocks'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'

/** Takes the composer's place. */
export function BlockedNotice({ conversation }: { conversation: Conversation }) {
  const { t } = useTranslation()
  const { member, blockedBy } = conversation
  const unblock = useUnblock(member)
  if (blockedBy !== 'you') return <Notice icon={Ban} text={t('conversations.closed')} />
  return (
    <Notice icon={Ban} text={t('conversations.blocked', { name: member.displayName })}>
      <Button
        isCompact
        variant="link"
        label={t('blocks.unblock')}
        isBusy={unblock.isBusy}
        onPress={unblock.run}
      />
    </Notice>
  )
}

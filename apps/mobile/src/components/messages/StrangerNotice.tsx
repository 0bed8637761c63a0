import type { MemberSummary } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useBlock } from '../../hooks/api/use-blocks'
import { useReportMessage } from '../../hooks/api/use-messages'
import { isReportable, type ShownMessage } from '../../lib/chat/shown-messages'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'

interface Props {
  member: MemberSummary
  /** The message that Report sends to the moderators. */
  message: ShownMessage
}

/** Stands above the first messages from someone whom the reader does not follow. */
export function StrangerNotice({ member, message }: Props) {
  const { t } = useTranslation()
  const block = useBlock(member)
  const report = useReportMessage(member.id, message.id)
  return (
    <View className="border-b border-divider bg-tint px-1 pb-1">
      <Notice text={t('conversations.stranger')}>
        <Button isCompact variant="link" label={t('blocks.block')} onPress={block.run} />
        {isReportable(message) && (
          <Button
            isCompact
            variant="link"
            label={t('conversations.report')}
            onPress={report.open}
          />
        )}
      </Notice>
    </View>
  )
}

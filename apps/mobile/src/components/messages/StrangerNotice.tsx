import type { MemberSummary } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useBlock } from '../../hooks/api/use-blocks'
import { useReportMessage } from '../../hooks/api/use-messages'
import { Button } from '../ui/Button'
import { Notice } from '../ui/Notice'

interface Props {
  member: MemberSummary
  /** The message that Report sends to the moderators. */
  messageId: string
}

/** Stands above the first messages from someone whom the reader does not follow. */
export function StrangerNotice({ member, messageId }: Props) {
  const { t } = useTranslation()
  const block = useBlock(member)
  const report = useReportMessage(member.id, messageId)
  return (
    <View className="border-b border-divider bg-tint px-1 pb-1">
      <Notice text={t('conversations.stranger')}>
        <Button isCompact variant="link" label={t('blocks.block')} onPress={block.run} />
        <Button isCompact variant="link" label={t('conversations.report')} onPress={report.open} />
      </Notice>
    </View>
  )
}

import { daysBetween, today, type Day } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../hooks/use-format'
import type { MessageRow } from '../../lib/chat/shown-messages'
import { QueuedStatus } from '../outbox/QueuedStatus'
import { Text } from '../ui/Text'
import { MessageBubble } from './MessageBubble'
import { ScamCaution } from './ScamCaution'

const nearDays = ['messages.today', 'messages.yesterday'] as const

function DayLabel({ day }: { day: Day }) {
  const { t } = useTranslation()
  const format = useFormat()
  const nearDay = nearDays[daysBetween(day, today())]
  return (
    <Text variant="caption" color="muted" className="pb-1 pt-3 text-center">
      {nearDay ? t(nearDay) : format.day(day)}
    </Text>
  )
}

function NewMessagesLine() {
  const { t } = useTranslation()
  return (
    <View className="flex-row items-center gap-3 py-1">
      <View className="h-px flex-1 bg-primary" />
      <Text variant="captionStrong" color="link">
        {t('messages.new')}
      </Text>
      <View className="h-px flex-1 bg-primary" />
    </View>
  )
}

interface Props {
  memberId: string
  row: MessageRow
  /** Whether the other member is someone whom the reader does not follow. */
  isStranger: boolean
}

export const MessageItem = ({ memberId, row, isStranger }: Props) => (
  <View className="gap-1.5 px-4 pb-2">
    {row.startsDay && <DayLabel day={row.startsDay} />}
    {row.isFirstNew && <NewMessagesLine />}
    <View role="article" className="gap-1.5">
      <MessageBubble memberId={memberId} message={row} />
      {row.queued?.refusal && <QueuedStatus queued={row.queued} />}
      {isStranger && row.status === 'received' && <ScamCaution text={row.text} />}
    </View>
  </View>
)

import { isEventOver, type VolunteerEvent } from '@whiskerhood/shared'
import Check from 'lucide-react-native/icons/check'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Tag } from '../ui/Tag'

const tones = { started: 'info', past: 'neutral', cancelled: 'danger' } as const

/** Whether an event is on, whether it has room, and the member's part in it. */
export function EventTags({ event }: { event: VolunteerEvent }) {
  const { t } = useTranslation()
  const { status, capacity, joinedCount, joined, attended } = event
  const count = capacity - joinedCount
  const isOn = !isEventOver(event)

  return (
    <View className="flex-row flex-wrap gap-2">
      {status !== 'upcoming' && (
        <Tag isPill tone={tones[status]} label={t(`events.statuses.${status}`)} />
      )}
      {isOn && (
        <Tag
          isPill
          tone={count > 0 ? 'highlight' : 'warning'}
          label={count > 0 ? t('events.spotsLeft', { count }) : t('events.noSpots')}
        />
      )}
      {(attended || (joined && isOn)) && (
        <Tag
          isPill
          tone="success"
          icon={Check}
          label={t(attended ? 'events.youCame' : 'events.youJoined')}
        />
      )}
    </View>
  )
}

import type { StaticScreenProps } from '@react-navigation/native'
import { isEventOver, type VolunteerEvent } from '@whiskerhood/shared'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import MapPin from 'lucide-react-native/icons/map-pin'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { EventTags } from '../../components/events/EventTags'
import { EventTools } from '../../components/events/EventTools'
import { JoinButton } from '../../components/events/JoinButton'
import { MapPreview } from '../../components/places/MapPreview'
import { Card } from '../../components/ui/Card'
import { CardBones } from '../../components/ui/CardBones'
import { IconLine } from '../../components/ui/IconLine'
import { LinkedText } from '../../components/ui/LinkedText'
import { Notice } from '../../components/ui/Notice'
import { QueryView, shownData } from '../../components/ui/QueryView'
import { Screen } from '../../components/ui/Screen'
import { Text } from '../../components/ui/Text'
import { useEvent } from '../../hooks/api/use-events'
import { useEventTime } from '../../hooks/use-event-time'
import { useDistanceTo } from '../../hooks/use-place'
import { useMember } from '../../store/session'

function EventDetails({ event }: { event: VolunteerEvent }) {
  const { t } = useTranslation()
  const distanceTo = useDistanceTo()
  const time = useEventTime(event)
  const isModerator = useMember()?.role === 'moderator'
  const { title, description, place, cancellationReason, joinedCount, capacity } = event

  return (
    <>
      <View className="gap-2">
        <Text role="heading" aria-level={2} variant="section">
          {title}
        </Text>
        <EventTags event={event} />
      </View>
      {cancellationReason && <Notice tone="danger" text={cancellationReason} />}
      <LinkedText text={description} />
      <Card>
        <MapPreview point={event} />
        <View className="gap-2.5 p-3.5">
          <IconLine icon={CalendarDays} parts={[time]} />
          <IconLine icon={MapPin} parts={[place, distanceTo(event)]} />
          <IconLine icon={Users} parts={[t('events.spotsTaken', { joinedCount, capacity })]} />
        </View>
      </Card>
      {isModerator && <EventTools event={event} />}
    </>
  )
}

export function EventScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation()
  const query = useEvent(route.params.id)
  const shown = shownData(query)
  return (
    <Screen
      title={t('events.one')}
      scrolls
      footer={shown && !isEventOver(shown) && <JoinButton event={shown} />}
    >
      <QueryView query={query} bones={<CardBones />}>
        {event => <EventDetails event={event} />}
      </QueryView>
    </Screen>
  )
}

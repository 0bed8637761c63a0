import { useNavigation } from '@react-navigation/native'
import type { VolunteerEvent } from '@whiskerhood/shared'
import CalendarDays from 'lucide-react-native/icons/calendar-days'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useTranslation } from 'react-i18next'
import type { PagedQuery } from '../../hooks/api/use-paged-query'
import { useEventTime } from '../../hooks/use-event-time'
import { useDistanceTo } from '../../hooks/use-place'
import type { ButtonProps } from '../ui/Button'
import { CardBones } from '../ui/CardBones'
import { CardLink } from '../ui/CardLink'
import { EmptyState } from '../ui/EmptyState'
import { IconLine } from '../ui/IconLine'
import { PagedList } from '../ui/PagedList'
import { Text } from '../ui/Text'
import { EventTags } from './EventTags'

function EventCard({ event }: { event: VolunteerEvent }) {
  const navigation = useNavigation()
  const distanceTo = useDistanceTo()
  return (
    <CardLink
      className="gap-2 p-3.5"
      onPress={() => navigation.navigate('Event', { id: event.id })}
    >
      <Text variant="header">{event.title}</Text>
      <IconLine isSmall icon={CalendarDays} parts={[useEventTime(event)]} />
      <IconLine isSmall icon={MapPin} parts={[event.place, distanceTo(event)]} />
      <EventTags event={event} />
    </CardLink>
  )
}

interface Props {
  list: PagedQuery<VolunteerEvent>
  /** Chooses what an empty list says. */
  scope: 'nearby' | 'upcoming' | 'past' | 'all'
  emptyAction?: ButtonProps
}

export function EventList({ list, scope, emptyAction }: Props) {
  const { t } = useTranslation()
  return (
    <PagedList
      list={list}
      bones={<CardBones />}
      renderItem={event => <EventCard event={event} />}
      empty={
        <EmptyState
          scene="nap"
          title={t(`events.empty.${scope}.title`)}
          body={t(`events.empty.${scope}.body`)}
          action={emptyAction}
        />
      }
    />
  )
}

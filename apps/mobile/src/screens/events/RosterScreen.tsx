import type { StaticScreenProps } from '@react-navigation/native'
import { takesAttendance, type Volunteer } from '@whiskerhood/shared'
import Check from 'lucide-react-native/icons/check'
import Square from 'lucide-react-native/icons/square'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { MemberLine } from '../../components/members/MemberLine'
import { CardBones } from '../../components/ui/CardBones'
import { Chip } from '../../components/ui/Chip'
import { EmptyState } from '../../components/ui/EmptyState'
import { Notice } from '../../components/ui/Notice'
import { PagedList } from '../../components/ui/PagedList'
import { QueryView } from '../../components/ui/QueryView'
import { Screen } from '../../components/ui/Screen'
import { Text } from '../../components/ui/Text'
import { useEvent, useMarkAttendance, useRoster } from '../../hooks/api/use-events'

function AttendanceChip({ eventId, volunteer }: { eventId: string; volunteer: Volunteer }) {
  const { t } = useTranslation()
  const { attended, displayName } = volunteer
  const marking = useMarkAttendance(eventId, volunteer)
  return (
    <Chip
      role="checkbox"
      icon={attended ? Check : Square}
      label={t('roster.attended')}
      aria-label={`${t('roster.attended')}: ${displayName}`}
      isOn={attended}
      onPress={() => void marking.run(!attended)}
    />
  )
}

export function RosterScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation()
  const { id } = route.params
  const roster = useRoster(id)

  return (
    <Screen title={t('roster.title')}>
      <QueryView query={useEvent(id)} bones={<CardBones isAlone />}>
        {event => (
          <PagedList
            list={roster}
            header={
              <View className="gap-2 pb-2">
                <Text variant="title">{event.title}</Text>
                <Notice text={t(takesAttendance(event) ? 'roster.hint' : 'roster.notYet')} />
              </View>
            }
            renderItem={volunteer => (
              <View className="py-1.5">
                <MemberLine member={volunteer}>
                  {takesAttendance(event) && <AttendanceChip eventId={id} volunteer={volunteer} />}
                </MemberLine>
              </View>
            )}
            empty={
              <EmptyState scene="nap" title={t('roster.emptyTitle')} body={t('roster.emptyBody')} />
            }
          />
        )}
      </QueryView>
    </Screen>
  )
}

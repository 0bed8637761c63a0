import { useNavigation } from '@react-navigation/native'
import { isEventOver, type VolunteerEvent } from '@whiskerhood/shared'
import CalendarX from 'lucide-react-native/icons/calendar-x'
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check'
import Pencil from 'lucide-react-native/icons/pencil'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useCancelEvent } from '../../hooks/api/use-events'
import { ReasonSheet } from '../moderation/ReasonSheet'
import { Row, RowGroup } from '../ui/Row'

/** What a moderator can do to an event. */
export function EventTools({ event }: { event: VolunteerEvent }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id } = event
  const [isCancelling, setIsCancelling] = useState(false)
  const cancellation = useCancelEvent(id)
  const isOn = !isEventOver(event)

  return (
    <>
      <RowGroup>
        <Row
          icon={ClipboardCheck}
          label={t('roster.title')}
          onPress={() => navigation.navigate('Roster', { id })}
        />
        {isOn && (
          <Row
            icon={Pencil}
            label={t('eventEditor.edit')}
            onPress={() => navigation.navigate('EventEditor', { id })}
          />
        )}
        {isOn && (
          <Row
            icon={CalendarX}
            label={t('eventEditor.cancel')}
            isDestructive
            end={null}
            onPress={() => setIsCancelling(true)}
          />
        )}
      </RowGroup>
      {isCancelling && (
        <ReasonSheet
          subjectId={id}
          title={t('eventEditor.cancelTitle')}
          hint={t('eventEditor.cancelHint')}
          confirmLabel={t('eventEditor.cancel')}
          isDestructive
          onSubmit={cancellation.run}
          onClose={() => setIsCancelling(false)}
        />
      )}
    </>
  )
}

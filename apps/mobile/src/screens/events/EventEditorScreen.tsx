import type { StaticScreenProps } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { EventForm } from '../../components/events/EventForm'
import { EditorLoader } from '../../components/ui/EditorLoader'
import { useEvent } from '../../hooks/api/use-events'

function SavedEventForm({ id }: { id: string }) {
  const { t } = useTranslation()
  return (
    <EditorLoader title={t('eventEditor.edit')} query={useEvent(id)}>
      {event => <EventForm event={event} />}
    </EditorLoader>
  )
}

export const EventEditorScreen = ({ route }: StaticScreenProps<{ id: string } | undefined>) =>
  route.params?.id ? <SavedEventForm id={route.params.id} /> : <EventForm />

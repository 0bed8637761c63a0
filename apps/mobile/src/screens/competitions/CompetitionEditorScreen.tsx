import type { StaticScreenProps } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { CompetitionForm } from '../../components/competitions/CompetitionForm'
import { EditorLoader } from '../../components/ui/EditorLoader'
import { useCompetition } from '../../hooks/api/use-competitions'

function SavedCompetitionForm({ id }: { id: string }) {
  const { t } = useTranslation()
  return (
    <EditorLoader title={t('competitionEditor.edit')} query={useCompetition(id)}>
      {competition => <CompetitionForm competition={competition} />}
    </EditorLoader>
  )
}

export const CompetitionEditorScreen = ({
  route,
}: StaticScreenProps<{ id: string } | undefined>) =>
  route.params?.id ? <SavedCompetitionForm id={route.params.id} /> : <CompetitionForm />

import type { StaticScreenProps } from '@react-navigation/native'
import { reportTargetNames } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { CaseDetails } from '../../components/moderation/CaseDetails'
import { DecisionBar } from '../../components/moderation/DecisionBar'
import { PostBones } from '../../components/posts/PostBones'
import { QueryView, shownData } from '../../components/ui/QueryView'
import { Screen } from '../../components/ui/Screen'
import { useCase } from '../../hooks/api/use-moderation'
import { useLanguage } from '../../hooks/use-language'

export function CaseScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation()
  const language = useLanguage()
  const query = useCase(route.params.id)
  const shown = shownData(query)
  return (
    <Screen
      title={shown ? reportTargetNames[shown.targetType][language] : t('moderation.queue.title')}
      footer={shown && <DecisionBar reportCase={shown} />}
      scrolls
    >
      <QueryView query={query} bones={<PostBones />}>
        {reportCase => <CaseDetails reportCase={reportCase} />}
      </QueryView>
    </Screen>
  )
}

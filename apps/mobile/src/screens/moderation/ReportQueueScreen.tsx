import { useTranslation } from 'react-i18next'
import { CaseList } from '../../components/moderation/CaseList'
import { NothingToModerate } from '../../components/moderation/NothingToModerate'
import { Screen } from '../../components/ui/Screen'
import { useOpenCases } from '../../hooks/api/use-moderation'

export function ReportQueueScreen() {
  const { t } = useTranslation()
  return (
    <Screen title={t('moderation.queue.title')}>
      <CaseList list={useOpenCases()} empty={<NothingToModerate list="queue" />} />
    </Screen>
  )
}

import { useTranslation } from 'react-i18next'
import { CaseList } from '../../components/moderation/CaseList'
import { NothingToModerate } from '../../components/moderation/NothingToModerate'
import { Screen } from '../../components/ui/Screen'
import { useHiddenCases } from '../../hooks/api/use-moderation'

export function HiddenItemsScreen() {
  const { t } = useTranslation()
  return (
    <Screen title={t('moderation.hidden.title')}>
      <CaseList list={useHiddenCases()} empty={<NothingToModerate list="hidden" />} />
    </Screen>
  )
}

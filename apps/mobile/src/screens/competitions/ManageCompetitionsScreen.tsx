import { useNavigation } from '@react-navigation/native'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { CompetitionList } from '../../components/competitions/CompetitionList'
import { Button } from '../../components/ui/Button'
import { Screen } from '../../components/ui/Screen'

export function ManageCompetitionsScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const create = () => navigation.navigate('CompetitionEditor')
  return (
    <Screen
      title={t('competitionEditor.manage')}
      footer={<Button icon={Plus} label={t('competitionEditor.new')} onPress={create} />}
    >
      <CompetitionList scope="all" />
    </Screen>
  )
}

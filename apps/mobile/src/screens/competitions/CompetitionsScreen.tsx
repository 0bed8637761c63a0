import { competitionScopes, type CompetitionScope } from '@whiskerhood/shared'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CompetitionList } from '../../components/competitions/CompetitionList'
import { Screen } from '../../components/ui/Screen'
import { Segmented } from '../../components/ui/Segmented'

export function CompetitionsScreen() {
  const { t } = useTranslation()
  const [scope, setScope] = useState<CompetitionScope>('open')
  return (
    <Screen title={t('competitions.title')}>
      <View className="px-4 pb-1 pt-3">
        <Segmented
          label={t('competitions.title')}
          options={competitionScopes}
          value={scope}
          labelOf={each => t(`competitions.scopes.${each}`)}
          onChange={setScope}
        />
      </View>
      <CompetitionList key={scope} scope={scope} />
    </Screen>
  )
}

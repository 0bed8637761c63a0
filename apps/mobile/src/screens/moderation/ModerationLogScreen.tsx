import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { LogEntryCard } from '../../components/moderation/LogEntryCard'
import { NothingToModerate } from '../../components/moderation/NothingToModerate'
import { CardBones } from '../../components/ui/CardBones'
import { PagedList } from '../../components/ui/PagedList'
import { Screen } from '../../components/ui/Screen'
import { useModerationLog } from '../../hooks/api/use-moderation'

export function ModerationLogScreen() {
  const { t } = useTranslation()
  return (
    <Screen title={t('moderation.log.title')}>
      <PagedList
        list={useModerationLog()}
        renderItem={entry => (
          <View className="pb-3">
            <LogEntryCard entry={entry} />
          </View>
        )}
        bones={<CardBones />}
        empty={<NothingToModerate list="log" />}
      />
    </Screen>
  )
}

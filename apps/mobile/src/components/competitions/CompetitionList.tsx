import { useNavigation } from '@react-navigation/native'
import type { CompetitionScope } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useCompetitions } from '../../hooks/api/use-competitions'
import { PhotoImage } from '../photos/PhotoImage'
import { CardBones } from '../ui/CardBones'
import { CardLink } from '../ui/CardLink'
import { EmptyState } from '../ui/EmptyState'
import { PagedList } from '../ui/PagedList'
import { Text } from '../ui/Text'
import { CompetitionStage } from './CompetitionStage'

export function CompetitionList({ scope }: { scope: CompetitionScope | 'all' }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <PagedList
      list={useCompetitions(scope)}
      bones={<CardBones />}
      renderItem={competition => (
        <CardLink onPress={() => navigation.navigate('Competition', { id: competition.id })}>
          {scope !== 'all' && competition.cover && (
            <View className="aspect-video bg-track">
              <PhotoImage photo={competition.cover} />
            </View>
          )}
          <View className="gap-1 p-3.5">
            <Text variant="title">{competition.title}</Text>
            <Text variant="small" color="muted" numberOfLines={2} className="mb-1">
              {competition.theme}
            </Text>
            <CompetitionStage competition={competition} />
          </View>
        </CardLink>
      )}
      empty={
        <EmptyState
          scene="nap"
          title={t(`competitions.empty.${scope}.title`)}
          body={t(`competitions.empty.${scope}.body`)}
        />
      }
    />
  )
}

import type { StaticScreenProps } from '@react-navigation/native'
import type { CompetitionDetail } from '@whiskerhood/shared'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CompetitionMenuButton } from '../../components/competitions/CompetitionMenuButton'
import { CompetitionStage } from '../../components/competitions/CompetitionStage'
import { EnterButton } from '../../components/competitions/EnterButton'
import { Gallery, Leaderboard } from '../../components/competitions/EntryLists'
import { QueuedStatus } from '../../components/outbox/QueuedStatus'
import { Card } from '../../components/ui/Card'
import { CardBones } from '../../components/ui/CardBones'
import { QueryView, shownData } from '../../components/ui/QueryView'
import { Screen } from '../../components/ui/Screen'
import { Segmented } from '../../components/ui/Segmented'
import { Text } from '../../components/ui/Text'
import { useCompetition } from '../../hooks/api/use-competitions'
import { useUnsentEntries } from '../../hooks/api/use-entries'
import type { Refetchable } from '../../hooks/api/use-paged-query'
import { useMember } from '../../store/session'

const views = ['gallery', 'leaderboard'] as const

function Entries({ competition, query }: { competition: CompetitionDetail; query: Refetchable }) {
  const { t } = useTranslation()
  const { id, title, theme, status } = competition
  const [view, setView] = useState<(typeof views)[number]>(
    status === 'closed' ? 'leaderboard' : 'gallery'
  )
  const unsent = useUnsentEntries(id)
  const List = view === 'gallery' ? Gallery : Leaderboard

  const header = (
    <View className="gap-3 pb-3 pt-1">
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant="section">
          {title}
        </Text>
        <Text>{theme}</Text>
      </View>
      <CompetitionStage competition={competition} />
      {(status === 'voting' || status === 'closed') && (
        <Segmented
          label={title}
          options={views}
          value={view}
          labelOf={each => t(`entries.views.${each}`)}
          onChange={setView}
        />
      )}
      {status === 'voting' && (
        <Text variant="small" color="muted">
          {t(`entries.rules.${view}`)}
        </Text>
      )}
      {unsent.map(queued => (
        <Card key={queued.order} className="gap-2 p-3.5">
          <Text variant="bodyStrong">{queued.payload.catName}</Text>
          <QueuedStatus queued={queued} />
        </Card>
      ))}
    </View>
  )
  return <List competition={competition} query={query} header={header} />
}

export function CompetitionScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation()
  const isModerator = useMember()?.role === 'moderator'
  const query = useCompetition(route.params.id)
  const shown = shownData(query)

  return (
    <Screen
      title={t('competitions.one')}
      actions={shown && isModerator && <CompetitionMenuButton competition={shown} />}
      footer={shown?.status === 'entries' && <EnterButton competition={shown} />}
    >
      <QueryView query={query} bones={<CardBones isAlone />}>
        {competition => (
          <Entries key={competition.status} competition={competition} query={query} />
        )}
      </QueryView>
    </Screen>
  )
}

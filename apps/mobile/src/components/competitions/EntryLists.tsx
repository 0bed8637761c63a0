import type { CompetitionDetail } from '@whiskerhood/shared'
import { clsx } from 'clsx'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useGallery, useLeaderboard } from '../../hooks/api/use-entries'
import { refreshingAlso, type Refetchable } from '../../hooks/api/use-paged-query'
import { EmptyState } from '../ui/EmptyState'
import { PagedList } from '../ui/PagedList'
import { Bone } from '../ui/Skeleton'
import { EntryTile } from './EntryTile'
import { LeaderboardRow } from './LeaderboardRow'

interface Props {
  competition: CompetitionDetail
  /** The competition's own query, which a pull refreshes too. */
  query: Refetchable
  header: ReactElement
}

function NoEntries({ competition: { status } }: Pick<Props, 'competition'>) {
  const { t } = useTranslation()
  const isLate = status === 'voting' || status === 'closed'
  return (
    <EmptyState
      title={t('entries.emptyTitle')}
      body={t(isLate ? 'entries.emptyLateBody' : 'entries.emptyBody')}
    />
  )
}

export const Gallery = ({ competition, query, header }: Props) => (
  <PagedList
    list={refreshingAlso(useGallery(competition.id), query)}
    numColumns={2}
    header={header}
    bones={
      <View className="flex-row gap-3 pb-3">
        <Bone className="h-56 flex-1 rounded-card" />
        <Bone className="h-56 flex-1 rounded-card" />
      </View>
    }
    renderItem={(entry, index) => (
      <View className={clsx('pb-3', index % 2 ? 'pl-1.5' : 'pr-1.5')}>
        <EntryTile competition={competition} entry={entry} />
      </View>
    )}
    empty={<NoEntries competition={competition} />}
  />
)

export const Leaderboard = ({ competition, query, header }: Props) => (
  <PagedList
    list={refreshingAlso(useLeaderboard(competition.id), query)}
    header={header}
    renderItem={entry => <LeaderboardRow entry={entry} isFinal={competition.status === 'closed'} />}
    empty={<NoEntries competition={competition} />}
  />
)

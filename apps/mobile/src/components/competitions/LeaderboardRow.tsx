import type { RankedEntry } from '@whiskerhood/shared'
import { clsx } from 'clsx'
import Trophy from 'lucide-react-native/icons/trophy'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Card } from '../ui/Card'
import { Tag } from '../ui/Tag'
import { Text } from '../ui/Text'
import { EntryPhoto } from './EntryPhoto'

export function LeaderboardRow({ entry, isFinal }: { entry: RankedEntry; isFinal: boolean }) {
  const { t } = useTranslation()
  const { rank, catName, owner, votes } = entry
  const isFirst = rank === 1
  return (
    <Card role="article" className="mb-2 flex-row items-center gap-3 p-2.5">
      <View
        className={clsx(
          'min-h-8 min-w-8 items-center justify-center rounded-full px-1',
          isFirst ? 'bg-highlight' : 'bg-tint'
        )}
      >
        <Text variant="smallStrong" color={isFirst ? 'on-highlight' : 'ink'}>
          {rank}
        </Text>
      </View>
      <EntryPhoto entry={entry} className="w-14 rounded-control" />
      <View className="flex-1 items-start">
        {isFirst && isFinal && (
          <Tag isPill tone="accent" icon={Trophy} label={t('entries.winner')} />
        )}
        <Text variant="bodyStrong" numberOfLines={1} className="max-w-full">
          {catName}
        </Text>
        <Text variant="small" color="muted" numberOfLines={1} className="max-w-full">
          {owner.displayName}
        </Text>
      </View>
      <Text variant="smallStrong">{t('entries.votes', { count: votes })}</Text>
    </Card>
  )
}

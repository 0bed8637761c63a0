import type { CompetitionDetail, Entry } from '@whiskerhood/shared'
import Check from 'lucide-react-native/icons/check'
import Clock from 'lucide-react-native/icons/clock'
import Heart from 'lucide-react-native/icons/heart'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useVote } from '../../hooks/api/use-entries'
import { useMember } from '../../store/session'
import { Button } from '../ui/Button'
import { Card } from '../ui/Card'
import { Tag } from '../ui/Tag'
import { Text } from '../ui/Text'
import { EntryMenuButton } from './EntryMenuButton'
import { EntryPhoto } from './EntryPhoto'

interface Props {
  competition: CompetitionDetail
  entry: Entry
}

const voteLooks = {
  open: { icon: Heart, label: 'entries.vote', variant: 'outline' },
  waiting: { icon: Clock, label: 'outbox.waiting', variant: 'outline' },
  cast: { icon: Check, label: 'entries.yourVote', variant: 'primary' },
} as const

function VoteButton({ competition, entry }: Props) {
  const { t } = useTranslation()
  const { isVoted, isWaiting, toggle } = useVote(competition, entry)
  const { label, ...look } = voteLooks[isWaiting ? 'waiting' : isVoted ? 'cast' : 'open']
  return (
    <Button
      {...look}
      isCompact
      label={t(label)}
      aria-label={`${t(label)}: ${entry.catName}`}
      className="mx-2 mb-2 !px-1"
      onPress={toggle}
    />
  )
}

export function EntryTile({ competition, entry }: Props) {
  const { t } = useTranslation()
  const isOwn = useMember()?.id === entry.owner.id
  return (
    <Card role="article">
      <EntryPhoto entry={entry} />
      {competition.status !== 'entries' && (
        <Tag
          isPill
          tone="highlight"
          label={t('entries.votes', { count: entry.votes })}
          className="absolute left-2 top-2"
        />
      )}
      <Text variant="bodyStrong" numberOfLines={1} className="px-3 pt-2">
        {entry.catName}
      </Text>
      <View className="-mt-2.5 flex-row items-center pl-3">
        <Text variant="small" color={isOwn ? 'link' : 'muted'} numberOfLines={1} className="flex-1">
          {isOwn ? t('entries.yours') : entry.owner.displayName}
        </Text>
        <EntryMenuButton key={entry.id} entry={entry} />
      </View>
      {competition.status === 'voting' && <VoteButton competition={competition} entry={entry} />}
    </Card>
  )
}

import type { Competition } from '@whiskerhood/shared'
import Cat from 'lucide-react-native/icons/cat'
import Clock from 'lucide-react-native/icons/clock'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../hooks/use-format'
import { IconLine } from '../ui/IconLine'
import { Tag } from '../ui/Tag'

const stages = {
  draft: { tone: 'info', deadline: 'entryOpensAt' },
  entries: { tone: 'success', deadline: 'votingOpensAt' },
  voting: { tone: 'highlight', deadline: 'votingEndsAt' },
  closed: { tone: 'neutral', deadline: 'votingEndsAt' },
} as const

/** Where a competition stands, until when, and how many cats are in it. */
export function CompetitionStage({ competition }: { competition: Competition }) {
  const { t } = useTranslation()
  const format = useFormat()
  const { status, published, entryCount } = competition
  const { tone, deadline } = stages[status]
  const stage = published && status === 'draft' ? 'scheduled' : status
  const when = (status === 'closed' ? format.date : format.dateAndTime)(competition[deadline])

  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <Tag isPill tone={tone} label={t(`competitions.stages.${stage}`)} />
        {status !== 'draft' && (
          <Tag isPill icon={Cat} label={t('entries.count', { count: entryCount })} />
        )}
      </View>
      <IconLine isSmall icon={Clock} parts={[t(`competitions.deadlines.${stage}`, { when })]} />
    </View>
  )
}

import { clsx } from 'clsx'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { Pressable, View } from 'react-native'
import type { HealthEntry } from '../../lib/cats/records'
import { UnsentTag } from '../cats/UnsentTag'
import { Icon } from '../ui/Icon'
import { EntryFacts } from './EntryFacts'

interface Props {
  entry: HealthEntry
  isFirst: boolean
  isLast: boolean
  onPress: () => void
}

/** The rows are recycled one by one, so each draws its own part of the card that they share. */
export const EntryRow = ({ entry, isFirst, isLast, onPress }: Props) => (
  <Pressable
    role="button"
    onPress={onPress}
    className={clsx(
      'min-h-14 flex-row items-center gap-2 border-x border-b border-divider bg-card py-3 pl-4 pr-3 active:bg-tint',
      isFirst && 'rounded-t-card border-t',
      isLast && 'rounded-b-card'
    )}
  >
    <View className="flex-1 gap-1">
      <EntryFacts entry={entry} />
      <UnsentTag recordId={entry.id} />
    </View>
    <Icon of={ChevronRight} color="muted" />
  </Pressable>
)

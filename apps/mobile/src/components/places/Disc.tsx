import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'
import { Icon } from '../ui/Icon'
import { Text } from '../ui/Text'

export interface DiscProps {
  shows: number | LucideIcon
  isSelected?: boolean
}

/** A round marker, on a map or beside what it stands for. */
export function Disc({ shows, isSelected }: DiscProps) {
  const color = isSelected ? 'card' : 'on-primary'
  return (
    <View
      className={clsx(
        'h-10 min-w-10 items-center justify-center rounded-full border-2 border-card px-1',
        isSelected ? 'bg-ink' : 'bg-primary'
      )}
    >
      {typeof shows === 'number' ? (
        <Text variant="smallStrong" color={color} allowFontScaling={false}>
          {shows}
        </Text>
      ) : (
        <Icon of={shows} color={color} />
      )}
    </View>
  )
}

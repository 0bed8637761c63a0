import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'
import { Icon } from './Icon'
import { Text } from './Text'
import { tones, type Tone } from './tones'

interface Props {
  label: string
  tone?: Tone
  icon?: LucideIcon
  /** A status is a pill; a fact has squarer corners. */
  isPill?: boolean
  className?: string
}

export function Tag({ label, tone = 'neutral', icon, isPill, className }: Props) {
  const { ground, color } = tones[tone]
  return (
    <View
      className={clsx(
        'max-w-full flex-row items-center gap-1 py-1',
        isPill ? 'rounded-sheet px-2.5' : 'rounded-tag px-2',
        ground,
        className
      )}
    >
      {icon && <Icon of={icon} size={14} color={color} />}
      <Text variant="captionStrong" color={color} className="shrink">
        {label}
      </Text>
    </View>
  )
}

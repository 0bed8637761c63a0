import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import { Pressable } from 'react-native'
import type { ColorRole } from '../../theme/tokens'
import { CountBadge } from './CountBadge'
import { Icon } from './Icon'

interface Props {
  icon: LucideIcon
  label: string
  onPress: () => unknown
  color?: ColorRole
  /** How many things are waiting behind it. Say so in the label too. */
  count?: number
  isDisabled?: boolean
  isFilled?: boolean
  className?: string
}

export const IconButton = ({
  icon,
  label,
  onPress,
  color,
  count = 0,
  isDisabled,
  isFilled,
  className,
}: Props) => (
  <Pressable
    role="button"
    aria-label={label}
    disabled={isDisabled}
    onPress={() => onPress()}
    className={clsx(
      'h-11 w-11 items-center justify-center rounded-full active:opacity-50',
      isDisabled && 'opacity-40',
      className
    )}
  >
    <Icon of={icon} size={22} color={color} isFilled={isFilled} />
    <CountBadge count={count} className="absolute right-0.5 top-1" />
  </Pressable>
)

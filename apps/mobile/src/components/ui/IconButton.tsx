import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import { Pressable } from 'react-native'
import type { ColorRole } from '../../theme/tokens'
import { Icon } from './Icon'

interface Props {
  icon: LucideIcon
  label: string
  onPress: () => unknown
  color?: ColorRole
  isDisabled?: boolean
  className?: string
}

export const IconButton = ({ icon, label, onPress, color, isDisabled, className }: Props) => (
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
    <Icon of={icon} size={22} color={color} />
  </Pressable>
)

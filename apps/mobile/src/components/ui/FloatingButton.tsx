import type { LucideIcon } from 'lucide-react-native'
import { Pressable } from 'react-native'
import { shadows } from '../../theme/tokens'
import { Icon } from './Icon'

interface Props {
  icon: LucideIcon
  label: string
  onPress: () => void
}

export const FloatingButton = ({ icon, label, onPress }: Props) => (
  <Pressable
    role="button"
    aria-label={label}
    onPress={onPress}
    style={shadows.floating}
    className="absolute bottom-5 right-5 h-14 w-14 items-center justify-center rounded-full bg-primary active:opacity-80"
  >
    <Icon of={icon} size={26} color="on-primary" />
  </Pressable>
)

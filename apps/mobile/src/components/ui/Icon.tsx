import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'
import { useColors } from '../../hooks/use-theme'
import type { ColorRole } from '../../theme/tokens'

interface Props {
  of: LucideIcon
  size?: number
  color?: ColorRole
  isFilled?: boolean
}

/** Decoration only: the control around it carries the label. */
export function Icon({ of: Glyph, size = 20, color = 'ink', isFilled }: Props) {
  const value = useColors()[color]
  return (
    <View aria-hidden>
      <Glyph size={size} color={value} fill={isFilled ? value : 'none'} />
    </View>
  )
}

import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'
import { Icon } from './Icon'
import { Text } from './Text'

interface Props {
  icon: LucideIcon
  /** Empty parts are left out, and the rest are joined with dots. */
  parts: (string | null | undefined)[]
  /** Quieter, for a card in a list. */
  isSmall?: boolean
}

/** One fact, such as a place or a time, beside its icon. */
export const IconLine = ({ icon, parts, isSmall }: Props) => (
  <View className="flex-row gap-2">
    <View className="pt-0.5">
      <Icon of={icon} size={isSmall ? 16 : 20} color="muted" />
    </View>
    <Text variant={isSmall ? 'small' : 'body'} color={isSmall ? 'muted' : 'ink'} className="flex-1">
      {parts.filter(Boolean).join(' · ')}
    </Text>
  </View>
)

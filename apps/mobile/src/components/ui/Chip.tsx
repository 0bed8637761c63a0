import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { Pressable, View } from 'react-native'
import { Icon } from './Icon'
import { Text } from './Text'

interface Props {
  label: string
  onPress: () => void
  isOn?: boolean
  icon?: LucideIcon
  /** Shows that it opens a list of choices. */
  hasMenu?: boolean
  /** Without an outline, for a choice that matters less than those around it. */
  isPlain?: boolean
  role?: 'button' | 'radio' | 'checkbox'
  'aria-label'?: string
}

export function Chip(props: Props) {
  const { label, onPress, isOn, icon, hasMenu, isPlain, role = 'button', ...aria } = props
  const color = isOn ? 'link' : isPlain ? 'muted' : 'ink'
  return (
    <Pressable
      {...aria}
      role={role}
      aria-checked={role === 'button' ? undefined : Boolean(isOn)}
      onPress={() => onPress()}
      className="min-h-11 max-w-full justify-center active:opacity-60"
    >
      <View
        className={clsx(
          'flex-row items-center gap-1.5',
          !isPlain && [
            'rounded-sheet border px-3 py-[7px]',
            isOn ? 'border-primary bg-primary/15' : 'border-divider bg-card',
          ]
        )}
      >
        {icon && <Icon of={icon} size={15} color={color} />}
        <Text variant="smallStrong" color={color} className="shrink">
          {label}
        </Text>
        {hasMenu && <Icon of={ChevronDown} size={15} color={color} />}
      </View>
    </Pressable>
  )
}

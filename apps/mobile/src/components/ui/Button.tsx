import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import { ActivityIndicator, Pressable } from 'react-native'
import { useColors } from '../../hooks/use-theme'
import { Icon } from './Icon'
import { Text } from './Text'

const variants = {
  primary: { box: 'min-h-12 bg-primary px-5', color: 'on-primary' },
  outline: { box: 'min-h-12 border border-outline bg-card px-4', color: 'ink' },
  danger: { box: 'min-h-12 bg-danger px-5', color: 'card' },
  link: { box: 'min-h-11 px-2', color: 'link' },
} as const

export interface ButtonProps {
  label: string
  onPress: () => unknown
  variant?: keyof typeof variants
  icon?: LucideIcon
  /** Smaller type, for an action inside a row or a card. */
  isCompact?: boolean
  isBusy?: boolean
  isDisabled?: boolean
  className?: string
  'aria-label'?: string
}

export function Button(props: ButtonProps) {
  const { label, onPress, variant = 'primary', icon, isCompact, isBusy, isDisabled } = props
  const { box, color } = variants[variant]
  const colors = useColors()
  return (
    <Pressable
      role="button"
      aria-label={props['aria-label']}
      aria-busy={isBusy}
      disabled={isBusy || isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'max-w-full flex-row items-center justify-center gap-2 rounded-control py-2 active:opacity-70',
        box,
        isDisabled && 'opacity-40',
        props.className
      )}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon of={icon} color={color} size={isCompact ? 16 : 20} />
      )}
      <Text
        variant={isCompact ? 'smallStrong' : 'bodyStrong'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </Text>
    </Pressable>
  )
}

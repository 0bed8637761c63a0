import type { ComponentProps } from 'react'
import { Switch } from 'react-native'
import { useColors } from '../../hooks/use-theme'
import { Row } from './Row'

interface Props extends Pick<ComponentProps<typeof Row>, 'label' | 'detail' | 'icon'> {
  isOn: boolean
  onChange: (isOn: boolean) => void
}

export function SwitchRow({ isOn, onChange, ...row }: Props) {
  const colors = useColors()
  return (
    <Row
      {...row}
      end={
        <Switch
          // A phone's Switch ignores `aria-label`.
          accessibilityLabel={row.label}
          value={isOn}
          onValueChange={onChange}
          trackColor={{ true: colors.primary, false: colors.outline }}
          thumbColor={colors['on-scrim']}
        />
      }
    />
  )
}

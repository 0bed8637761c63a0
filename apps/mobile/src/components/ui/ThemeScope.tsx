import { vars } from 'nativewind'
import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { useScheme } from '../../hooks/use-theme'
import { palettes } from '../../theme/tokens'

const channelsOf = (hex: string) =>
  [1, 3, 5].map(start => parseInt(hex.slice(start, start + 2), 16)).join(' ')

const variablesOf = (palette: Record<string, string>) =>
  vars(Object.fromEntries(Object.entries(palette).map(([role, hex]) => [role, channelsOf(hex)])))

const variables = { light: variablesOf(palettes.light), dark: variablesOf(palettes.dark) }

/** Gives the colour classes their values. A `Modal` needs one of its own inside it. */
export const ThemeScope = ({ children }: PropsWithChildren) => (
  <View className="flex-1" style={variables[useScheme()]}>
    {children}
  </View>
)

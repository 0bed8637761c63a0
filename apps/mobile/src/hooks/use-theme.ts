import { useColorScheme } from 'react-native'
import { useSettings } from '../store/settings'
import { palettes } from '../theme/tokens'

export function useScheme(): 'light' | 'dark' {
  const theme = useSettings(state => state.theme)
  const system = useColorScheme() === 'dark' ? 'dark' : 'light'
  return theme === 'system' ? system : theme
}

/** For what cannot take a class name, such as an icon or a library's component. */
export const useColors = () => palettes[useScheme()]

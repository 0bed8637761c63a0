import { createStaticNavigation, DefaultTheme } from '@react-navigation/native'
import { getLinkingURL } from 'expo-linking'
import { hide as hideSplash } from 'expo-splash-screen'
import { useDevice } from '../device/device'
import { useColors, useScheme } from '../hooks/use-theme'
import { rootStack } from './root-stack'

const Container = createStaticNavigation(rootStack)

export function Navigation() {
  const { serverUrl } = useDevice()
  const colors = useColors()
  const theme = {
    ...DefaultTheme,
    dark: useScheme() === 'dark',
    colors: {
      primary: colors.link,
      background: colors.page,
      card: colors.card,
      text: colors.ink,
      border: colors.divider,
      notification: colors.danger,
    },
  }
  return (
    <Container
      theme={theme}
      onReady={hideSplash}
      documentTitle={{ enabled: false }}
      linking={{
        enabled: true,
        prefixes: ['whiskerhood://', `${serverUrl}/open`, serverUrl],
        // The library's own way drops the link that started the app if reading it takes 150 ms.
        getInitialURL: getLinkingURL,
        // A linked screen opens on top of the tabs, so that Back has somewhere to go.
        config: { initialRouteName: 'Tabs' },
      }}
    />
  )
}

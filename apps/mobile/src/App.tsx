import { QueryClientProvider } from '@tanstack/react-query'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { KeyboardProvider } from 'react-native-keyboard-controller'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { DeviceContext, type Device } from './device/device'
import { queryClient } from './lib/queries/query-client'
import { Navigation } from './navigation/Navigation'
import { SessionProvider } from './providers/SessionProvider'
import { SettingsProvider } from './providers/SettingsProvider'

export const App = ({ device }: { device: Device }) => (
  <DeviceContext value={device}>
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <SettingsProvider>
              <SessionProvider>
                <Navigation />
              </SessionProvider>
            </SettingsProvider>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  </DeviceContext>
)

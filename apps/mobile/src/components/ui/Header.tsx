import type { PropsWithChildren } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { StatusStrip } from '../outbox/StatusStrip'

/** The bar at the top of every screen, and under it any news of the connection. */
export const Header = ({ children }: PropsWithChildren) => (
  <>
    <View
      className="border-b border-divider bg-card"
      style={{ paddingTop: useSafeAreaInsets().top }}
    >
      <View className="min-h-14 flex-row items-center px-1">{children}</View>
    </View>
    <StatusStrip />
  </>
)

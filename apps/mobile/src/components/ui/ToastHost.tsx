import { useEffect } from 'react'
import { View } from 'react-native'
import { KeyboardStickyView } from 'react-native-keyboard-controller'
import Animated, { FadeIn } from 'react-native-reanimated'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDevice } from '../../device/device'
import { dismiss, useOverlays } from '../../store/overlays'
import { motion, shadows } from '../../theme/tokens'
import { Text } from './Text'

/** Clears the tab bar, or a screen's footer. */
const BAR_CLEARANCE = 88

const readingTimeOf = (text: string) => 2500 + text.length * 40

export function ToastHost() {
  const { announce } = useDevice()
  const toast = useOverlays(state => state.toast)
  const { bottom } = useSafeAreaInsets()

  useEffect(() => {
    if (!toast) return
    announce(toast.text)
    const timer = setTimeout(() => dismiss('toast'), readingTimeOf(toast.text))
    return () => clearTimeout(timer)
  }, [announce, toast])

  if (!toast) return null
  return (
    <View
      className="pointer-events-none absolute inset-x-4"
      style={{ bottom: bottom + BAR_CLEARANCE }}
    >
      <KeyboardStickyView>
        <Animated.View key={toast.key} entering={FadeIn.duration(motion.quick)}>
          <View
            role="status"
            style={shadows.floating}
            className="self-center rounded-control bg-ink px-4 py-3"
          >
            <Text variant="smallStrong" color="page">
              {toast.text}
            </Text>
          </View>
        </Animated.View>
      </KeyboardStickyView>
    </View>
  )
}

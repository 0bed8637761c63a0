import { clsx } from 'clsx'
import { useEffect, type PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import Animated, { useSharedValue, withRepeat, withTiming } from 'react-native-reanimated'

const PULSE_MS = 700

/** One grey shape of a skeleton. Its class names give its size and corners. */
export const Bone = ({ className }: { className: string }) => (
  <View className={clsx('bg-track', className)} />
)

/** The bones of an avatar with two lines beside it. */
export const PersonBones = () => (
  <View className="flex-row items-center gap-3 py-2">
    <Bone className="h-10 w-10 rounded-full" />
    <View className="flex-1 gap-2">
      <Bone className="h-3.5 w-2/5 rounded-tag" />
      <Bone className="h-3 w-3/5 rounded-tag" />
    </View>
  </View>
)

/** Pulses its bones, and tells a screen reader that something is loading. */
export function Skeleton({ children }: PropsWithChildren) {
  const { t } = useTranslation()
  const opacity = useSharedValue(1)
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: PULSE_MS }), -1, true))
  }, [opacity])

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity }}
    >
      {children}
    </Animated.View>
  )
}

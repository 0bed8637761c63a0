import { useIsFocused } from '@react-navigation/native'
import { CameraView } from 'expo-camera'
import type { Ref } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useColors } from '../../hooks/use-theme'
import { Text } from '../ui/Text'

const CORNERS = 'M6 18V10q0-4 4-4h8M82 6h8q4 0 4 4v8M94 82v8q0 4-4 4h-8M18 94h-8q-4 0-4-4v-8'

interface Props {
  ref: Ref<CameraView>
  isAllowed: boolean
  onReady: () => void
  onBroken: () => void
}

/** A square, because the model sees the centre square of a photo. */
export function Viewfinder({ ref, isAllowed, onReady, onBroken }: Props) {
  const { t } = useTranslation()
  const colors = useColors()
  const isFocused = useIsFocused()
  return (
    <View className="gap-3">
      <View
        accessible
        role="img"
        aria-label={t('detector.viewfinder')}
        className="aspect-square overflow-hidden rounded-card bg-scrim/90"
      >
        {isAllowed && isFocused && (
          <CameraView
            ref={ref}
            style={StyleSheet.absoluteFill}
            onCameraReady={onReady}
            onMountError={onBroken}
          />
        )}
        <Svg viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Path d={CORNERS} fill="none" stroke={colors['on-scrim']} strokeLinecap="round" />
        </Svg>
      </View>
      <Text variant="small" color="muted" className="text-center">
        {t('detector.hint')}
      </Text>
    </View>
  )
}

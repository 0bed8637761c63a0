import { useDevice } from '../../device/device'
import type { MapProps } from '../../device/map'
import { useColors, useScheme } from '../../hooks/use-theme'

/** The device's map in the app's colours. A build without a map draws nothing. */
export function ThemedMap(props: Omit<MapProps, 'scheme' | 'tint'>) {
  const { MapView } = useDevice()
  const scheme = useScheme()
  const { primary } = useColors()
  return MapView && <MapView {...props} scheme={scheme} tint={primary} />
}

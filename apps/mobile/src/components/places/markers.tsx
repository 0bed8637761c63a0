import { snapToGrid, type Area, type Point } from '@whiskerhood/shared'
import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'
import type { MapMarker } from '../../device/map'
import { i18n } from '../../i18n'
import { Icon } from '../ui/Icon'
import { Mark } from '../ui/Mark'
import { Text } from '../ui/Text'

/** The circle that others see in place of a pin. */
export const circleAround = (pin: Point | null, radiusKm?: number): Area | undefined =>
  pin && radiusKm ? { ...snapToGrid(pin), radiusKm } : undefined

export const pinMarker = (point: Point): MapMarker => ({
  key: 'pin',
  point,
  label: i18n.t('places.pin'),
  anchor: 'bottom',
  view: <Mark size={40} />,
})

interface Disc extends Omit<MapMarker, 'view' | 'anchor'> {
  shows: number | LucideIcon
  isSelected?: boolean
}

/** A round marker that holds a number or an icon. */
export function discMarker({ key, shows, isSelected = false, ...marker }: Disc): MapMarker {
  const color = isSelected ? 'card' : 'on-primary'
  const isNumber = typeof shows === 'number'
  return {
    ...marker,
    key: [key, isNumber && shows, isSelected].join(),
    anchor: 'centre',
    view: (
      <View
        className={clsx(
          'h-10 min-w-10 items-center justify-center rounded-full border-2 border-card px-1',
          isSelected ? 'bg-ink' : 'bg-primary'
        )}
      >
        {isNumber ? (
          <Text variant="smallStrong" color={color} allowFontScaling={false}>
            {shows}
          </Text>
        ) : (
          <Icon of={shows} color={color} />
        )}
      </View>
    ),
  }
}

import { snapToGrid, type Area, type Point } from '@whiskerhood/shared'
import type { MapMarker } from '../../device/map'
import { i18n } from '../../i18n'
import { Mark } from '../ui/Mark'
import { Disc, type DiscProps } from './Disc'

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

type DiscMarker = DiscProps & Omit<MapMarker, 'view' | 'anchor'>

export const discMarker = ({ key, shows, isSelected, ...marker }: DiscMarker): MapMarker => ({
  ...marker,
  key: [key, marker.label, isSelected].join(),
  anchor: 'centre',
  view: <Disc shows={shows} isSelected={isSelected} />,
})

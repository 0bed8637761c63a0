import { currentLanguage } from '@whiskerhood/mobile/src/i18n'
import { cityList } from '@whiskerhood/mobile/src/lib/places/cities'
import { pointAt, toScreen, type Camera, type Pair } from './camera'
import type { MapColors } from './colors'

const CLEARANCE = { across: 110, down: 48 }

/** Writes real towns where they lie, the largest first, for as long as there is room. */
export function drawPlaceNames(pen: CanvasRenderingContext2D, camera: Camera, colors: MapColors) {
  Object.assign(pen, {
    font: '13px Inter_600SemiBold',
    textAlign: 'center',
    lineJoin: 'round',
    lineWidth: 4,
    strokeStyle: colors.land,
    fillStyle: colors.name,
  })
  const north = pointAt(camera, [0, 0]).lat
  const south = pointAt(camera, [0, camera.height]).lat
  const taken: Pair[] = []

  for (const city of cityList().all) {
    if (city.lat > north || city.lat < south) continue
    const [x, y] = toScreen(camera, city)
    const crowds = ([left, top]: Pair) =>
      Math.abs(left - x) < CLEARANCE.across && Math.abs(top - y) < CLEARANCE.down
    if (x < 0 || x > camera.width || taken.some(crowds)) continue
    taken.push([x, y])
    pen.strokeText(city.name[currentLanguage()], x, y)
    pen.fillText(city.name[currentLanguage()], x, y)
  }
}

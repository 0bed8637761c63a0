import type { Locator } from '@whiskerhood/mobile/src/device/locator'
import type { Point } from '@whiskerhood/shared'

declare global {
  /** Set by a browser test, to stand elsewhere, refuse the permission or never get a fix. */
  var whiskerhoodLocation: Point | 'denied' | 'slow' | undefined
}

/** In Bristol, the demo town. */
const QUEEN_SQUARE = { lat: 51.4504, lng: -2.5947 }

const PERMISSION = 'permission/location'

/** Stands in the demo town, wherever the browser is, and allows location when first asked. */
export const locator: Locator = {
  hasPermission: () =>
    Promise.resolve(globalThis.whiskerhoodLocation !== 'denied' && PERMISSION in localStorage),
  askPermission() {
    localStorage.setItem(PERMISSION, 'asked')
    return locator.hasPermission()
  },
  position: () =>
    new Promise(resolve => {
      const location = globalThis.whiskerhoodLocation ?? QUEEN_SQUARE
      if (typeof location !== 'string') resolve(location)
    }),
}

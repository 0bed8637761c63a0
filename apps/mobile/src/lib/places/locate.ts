import type { Point } from '@whiskerhood/shared'
import type { Locator } from '../../device/locator'

const PATIENCE_MS = 8000

export type LocationFault = 'denied' | 'unavailable'

/** Where the phone is. With `mayAsk`, the system's permission dialog shows if it is needed. */
export async function locate(
  locator: Locator,
  { mayAsk }: { mayAsk: boolean }
): Promise<Point | LocationFault> {
  let timer: ReturnType<typeof setTimeout> | undefined
  try {
    if (!(await (mayAsk ? locator.askPermission() : locator.hasPermission()))) return 'denied'
    return await Promise.race([
      locator.position(),
      new Promise<LocationFault>(resolve => {
        timer = setTimeout(() => resolve('unavailable'), PATIENCE_MS)
      }),
    ])
  } catch {
    return 'unavailable'
  } finally {
    clearTimeout(timer)
  }
}

import type { Point } from '@whiskerhood/shared'

export interface Locator {
  hasPermission(): Promise<boolean>
  /** Shows the system's dialog, unless the person has already answered it for good. */
  askPermission(): Promise<boolean>
  /** May take very long indoors, and rejects when location is switched off. */
  position(): Promise<Point>
}

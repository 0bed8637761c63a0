import { onTestFinished, vi } from 'vitest'

/** Moves this process to a time zone until the test ends. */
export function travelTo(zone: string) {
  vi.stubEnv('TZ', zone)
  onTestFinished(() => void vi.unstubAllEnvs())
}

import type { Session } from '@whiskerhood/shared'
import type { Device } from '../device/device'
import { openAccountParts } from './account-parts'
import { keepInSync } from './keep-in-sync'

export type Account = Awaited<ReturnType<typeof openAccount>>

/** Everything that belongs to one member, or to the guest, and must never reach the next. */
export async function openAccount(
  device: Device,
  session: Session | null,
  onTokenRefused: () => void
) {
  const lifetime = new AbortController()
  const { signal } = lifetime
  const parts = await openAccountParts(device, { session, signal, onTokenRefused })

  return {
    ...parts,

    /** Called once this is the current account. */
    start() {
      parts.savedQueries.start()
      if (session) keepInSync(parts, device.push, signal)
    },

    /** Stops all of its work. What it saved stays for its next sign-in. */
    close: () => lifetime.abort(),

    /** Closes it, and removes every trace of it from the phone. */
    async erase() {
      lifetime.abort()
      parts.photos.removeAllFiles()
      parts.photoCopies.removeAllFiles()
      await Promise.all([
        parts.storage.wipe(),
        device.push.cancelAll(),
        device.clearPhotoCaches?.(),
      ])
    },
  }
}

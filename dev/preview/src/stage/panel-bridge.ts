import type { Device } from '@whiskerhood/mobile/src/device/device'
import { signIn } from '@whiskerhood/mobile/src/lib/session'
import { sessionSchema, type Session } from '@whiskerhood/shared'

/** From the panel: hands the framed app a session that the panel got by the real code flow. */
export const sendSessionToApp = (session: Session) => window.frames[0]?.postMessage(session)

/** In the framed app: takes it. */
export function acceptSessionsFromPanel(device: Device): void {
  window.addEventListener('message', ({ origin, data }) => {
    const session = origin === window.origin && sessionSchema.safeParse(data).data
    if (session) void signIn(device, session)
  })
}

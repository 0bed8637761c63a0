import type { Page } from '@playwright/test'
import type { PushMessage, PushPermission } from '@whiskerhood/mobile/src/device/push-channel'

interface Recording {
  /** Each call that changes something, in order, as in `cancel reminder/1`. */
  calls: string[]
  /** Messages that wait for their time, and those that showed at once, less any cancelled. */
  scheduled: PushMessage[]
  shown: PushMessage[]
  /** A tap that the app has not heard yet. */
  tapped?: PushMessage
}

/**
 * Runs in the page, so it uses nothing outside itself. `answer` is what the person says when
 * asked. Like a phone's notifications, the recording outlives a restart of the app.
 */
export function installPushRecorder(answer: PushPermission) {
  const read = (): Recording =>
    JSON.parse(sessionStorage.getItem('push') ?? '{"calls": [], "scheduled": [], "shown": []}')
  const save = (change: Partial<Recording>) =>
    sessionStorage.setItem('push', JSON.stringify({ ...read(), ...change }))
  const record = (call: string, isKept: (message: PushMessage) => boolean) => {
    const { calls, scheduled, shown } = read()
    save({
      calls: [...calls, call],
      scheduled: scheduled.filter(isKept),
      shown: shown.filter(isKept),
    })
  }
  if (location.protocol === 'about:') return
  save({})

  globalThis.whiskerhoodPush = {
    async register() {
      record('register', () => true)
      return answer
    },
    permission: async () => (read().calls.includes('register') ? answer : 'undetermined'),
    onMessage(listener) {
      const hear = () => {
        const { tapped } = read()
        save({ tapped: undefined })
        if (tapped) listener(tapped)
      }
      hear()
      addEventListener('push-tapped', hear)
      return () => removeEventListener('push-tapped', hear)
    },
    async schedule(message) {
      record(`schedule ${message.id}`, other => other.id !== message.id)
      const list = message.at ? 'scheduled' : 'shown'
      save({ [list]: [...read()[list], message] })
    },
    scheduled: async () => read().scheduled,
    cancel: async id => record(`cancel ${id}`, message => message.id !== id),
    cancelAll: async () => record('cancelAll', () => false),
  }
}

export const recordedPush = (page: Page): Promise<Recording> =>
  page.evaluate(() => JSON.parse(sessionStorage.push))

/** Taps a notification, while the app runs or so that the tap starts it. */
export async function tapNotification(page: Page, tapped: PushMessage, { isCold = false } = {}) {
  const recording = JSON.stringify({ ...(await recordedPush(page)), tapped })
  await page.evaluate(text => sessionStorage.setItem('push', text), recording)
  if (isCold) await page.goto('/')
  else await page.evaluate(() => dispatchEvent(new Event('push-tapped')))
}

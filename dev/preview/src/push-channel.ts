import type { PushChannel, PushMessage } from '@whiskerhood/mobile/src/device/push-channel'
import './push-banner.css'

const STORAGE_KEY = 'push/scheduled'
const CHECK_INTERVAL_MS = 5000
const BANNER_MS = 6000

const waiting = () => JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]') as PushMessage[]
const keep = (messages: PushMessage[]) =>
  localStorage.setItem(STORAGE_KEY, JSON.stringify(messages))
const isDue = ({ at }: PushMessage) => !at || Date.parse(at) <= Date.now()

const line = (tag: 'strong' | 'span', textContent = '') =>
  Object.assign(document.createElement(tag), { textContent })

/** Raises each message as a banner inside the page, where a phone would show a notification. */
export function createInAppPush(): PushChannel {
  const listeners = new Set<(message: PushMessage) => void>()
  const banner = Object.assign(document.createElement('button'), { className: 'push-banner' })
  let hiding: number | undefined

  function show(message: PushMessage): void {
    banner.value = message.id
    banner.replaceChildren(line('strong', message.title), line('span', message.body))
    banner.onclick = () => {
      banner.remove()
      for (const listener of listeners) listener(message)
    }
    document.body.append(banner)
    window.clearTimeout(hiding)
    hiding = window.setTimeout(() => banner.remove(), BANNER_MS)
  }

  function settle(messages: PushMessage[]): Promise<void> {
    const due = messages.filter(isDue)
    due.forEach(show)
    keep(messages.filter(message => !due.includes(message)))
    return Promise.resolve()
  }
  window.setInterval(() => void settle(waiting()), CHECK_INTERVAL_MS)

  const allBut = (id: string) => waiting().filter(message => message.id !== id)
  const granted = () => Promise.resolve('granted' as const)

  return {
    register: granted,
    permission: granted,
    onMessage(listener) {
      listeners.add(listener)
      return () => listeners.delete(listener)
    },
    schedule: message => settle([...allBut(message.id), message]),
    scheduled: () => Promise.resolve(waiting()),
    cancel(id) {
      if (banner.value === id) banner.remove()
      return settle(allBut(id))
    },
    cancelAll() {
      banner.remove()
      return settle([])
    },
  }
}

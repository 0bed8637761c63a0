import type { AccountSocket } from '../socket'
import type { ChatStore } from './chat-store'

const SIGNAL_EVERY_MS = 3000
const SHOWN_FOR_MS = 5000

/** Nothing says "stopped typing", since that word could be lost: the sign simply runs out. */
export function trackTyping(store: ChatStore, socket: Pick<AccountSocket, 'on' | 'ask'>) {
  const timers = new Map<string, ReturnType<typeof setTimeout>>()
  const signalledAt = new Map<string, number>()

  function setTyping(memberId: string, isOn: boolean): void {
    clearTimeout(timers.get(memberId))
    if (isOn)
      timers.set(
        memberId,
        setTimeout(() => setTyping(memberId, false), SHOWN_FOR_MS)
      )
    store.setState(({ typing }) => ({ typing: { ...typing, [memberId]: isOn } }))
  }

  socket.on('typing', ({ memberId }) => setTyping(memberId, true))
  socket.on('message:new', ({ senderId, conversationId }) => {
    setTyping(senderId, false)
    signalledAt.delete(conversationId)
  })

  /** Call it on every keystroke. */
  return function signalTyping(conversationId: string): void {
    const now = performance.now()
    if (now - (signalledAt.get(conversationId) ?? -Infinity) < SIGNAL_EVERY_MS) return
    signalledAt.set(conversationId, now)
    socket.ask('typing', { conversationId }).catch(() => undefined)
  }
}

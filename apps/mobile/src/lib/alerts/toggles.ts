import {
  alertToggles,
  type AlertToggle,
  type Client,
  type Sent,
  type ToggleStates,
} from '@whiskerhood/shared'
import { createStore } from 'zustand'
import type { OutboxStore } from '../outbox/write'
import type { Shelf } from '../storage'

export type ToggleWish = Sent<'setAlertToggle'>

type ToggleState = ToggleStates[AlertToggle]
type ToggleApi = Pick<Client, 'getAlertToggles' | 'setAlertToggle'>

export type AlertToggles = Awaited<ReturnType<typeof openAlertToggles>>

/** The toggles on this phone: what the server last said, under any wish that is still unsent. */
export async function openAlertToggles(shelf: Shelf<ToggleState>, api: ToggleApi) {
  const onServer = await shelf.all()
  let unsent: ToggleWish[] = []

  const isOn = (toggle: AlertToggle) =>
    (unsent.filter(wish => wish.toggle === toggle).at(-1) ?? onServer[toggle])?.isOn ?? true
  const current = () =>
    Object.fromEntries(alertToggles.map(each => [each, isOn(each)])) as Record<AlertToggle, boolean>
  const store = createStore(current)

  function publish(): void {
    if (alertToggles.some(each => store.getState()[each] !== isOn(each))) store.setState(current())
  }

  async function remember(states: ToggleStates, toggles: readonly AlertToggle[]): Promise<void> {
    for (const toggle of toggles) onServer[toggle] = states[toggle]
    publish()
    await Promise.all(toggles.map(toggle => shelf.set(toggle, states[toggle])))
  }

  async function fetchStates(): Promise<void> {
    const before = { ...onServer }
    const states = await api.getAlertToggles()
    // A wish that was answered meanwhile may be newer than this reply.
    const untouched = alertToggles.filter(toggle => onServer[toggle] === before[toggle])
    await remember(states, untouched)
  }

  return {
    store,

    /** The write that changes one toggle. It names the last unsubscribe that this phone knows of. */
    wish: (toggle: AlertToggle, isOn: boolean): ToggleWish => ({
      toggle,
      isOn,
      unsubscribedAt: onServer[toggle]?.unsubscribedAt,
    }),

    /** Makes each wish count from the moment that it is queued. */
    watch(outbox: OutboxStore): void {
      function takeUnsent() {
        const queued = outbox.getState().items.filter(item => item.kind === 'alertToggle')
        unsent = queued.map(item => item.payload as ToggleWish)
        publish()
      }
      takeUnsent()
      outbox.subscribe(takeUnsent)
    },

    async send(wish: ToggleWish): Promise<void> {
      const states = await api.setAlertToggle(wish)
      await remember(states, [wish.toggle])
    },

    /** Takes in what another phone, or the link in a mail, has changed. Offline it does nothing. */
    refresh: (): void => void fetchStates().catch(() => undefined),
  }
}

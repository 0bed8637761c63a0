import { alertToggles, type ToggleStates } from '@whiskerhood/shared'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import { openAlertToggles, type ToggleWish } from '../src/lib/alerts/toggles'
import { openOutbox } from '../src/lib/outbox/outbox'
import { openStorage } from '../src/lib/storage'
import { createAlertWrites } from '../src/lib/writes/alert-writes'
import { createMemoryStore } from './support/memory-store'

const everyToggle = <Value>(value: Value) =>
  Object.fromEntries(alertToggles.map(toggle => [toggle, value]))

async function startApp(
  { store }: ReturnType<typeof createMemoryStore>,
  api: Parameters<typeof openAlertToggles>[1]
) {
  const lifetime = new AbortController()
  const { signal } = lifetime
  const { shelf } = openStorage({ store, owner: 'maya', signal, onDamaged: expect.unreachable })
  const toggles = await openAlertToggles(shelf('alert-toggles'), api)
  const outbox = await openOutbox({
    shelf: shelf('outbox'),
    writes: createAlertWrites({ alertToggles: toggles }),
    signal,
    onWishRefused: () => expect.unreachable(),
  })
  toggles.watch(outbox.store)
  outbox.sendNow()
  return { toggles, outbox, kill: () => lifetime.abort() }
}

const settle = () => new Promise(resolve => setImmediate(resolve))

it('shows the last wish throughout, and sends no other toggle, however late replies come', async () => {
  const flip = fc.record({ toggle: fc.constantFrom('messages', 'events'), isOn: fc.boolean() })
  const step = fc.oneof(flip, fc.constantFrom('refresh', 'reply', 'reply', 'restart'))

  await fc.assert(
    fc.asyncProperty(fc.array(step, { size: 'medium' }), fc.scheduler(), async (steps, network) => {
      const onServer = everyToggle({ isOn: true, unsubscribedAt: null }) as ToggleStates
      // Another phone turned this one off.
      onServer.follows = { isOn: false, unsubscribedAt: null }
      const reply = () => network.schedule(Promise.resolve({ ...onServer }))
      const api = {
        getAlertToggles: reply,
        setAlertToggle({ toggle, isOn }: ToggleWish) {
          onServer[toggle] = { isOn, unsubscribedAt: null }
          return reply()
        },
      }

      const phone = createMemoryStore()
      const wanted = { messages: true, events: true }
      let app = await startApp(phone, api)
      for (const each of steps) {
        if (each === 'refresh') app.toggles.refresh()
        else if (each === 'reply') await network.waitNext(Math.min(1, network.count()))
        else if (each === 'restart') {
          app.kill()
          app = await startApp(phone, api)
        } else {
          wanted[each.toggle] = each.isOn
          await app.outbox.add('alertToggle', app.toggles.wish(each.toggle, each.isOn))
        }
        await settle()
        expect(app.toggles.store.getState()).toMatchObject(wanted)
      }

      while (network.count() > 0) await network.waitNext(1).then(settle)
      expect(onServer).toMatchObject({
        messages: { isOn: wanted.messages },
        events: { isOn: wanted.events },
        follows: { isOn: false },
      })
    }),
    { seed: 8, numRuns: 100 }
  )
})

import { expect, it, onTestFinished } from 'vitest'
import { queryClient } from '../src/lib/queries/query-client'
import { openSavedQueries } from '../src/lib/queries/saved-queries'
import { openStorage } from '../src/lib/storage'
import { createMemoryStore } from './support/memory-store'

const { store, values } = createMemoryStore()

async function startApp() {
  const run = new AbortController()
  const { signal } = run
  const { shelf } = openStorage({ store, owner: 'maya', signal, onDamaged: expect.unreachable })
  const saved = await openSavedQueries(shelf('queries'), signal)
  saved.start()
  return () => run.abort()
}

it('shows a saved reply after a quick restart, but asks for it again', async () => {
  const queryKey = ['alertArea']
  const stop = await startApp()
  queryClient.setQueryData(queryKey, 'as it was')
  await expect.poll(() => [...values.values()].join()).toContain('as it was')
  stop()

  onTestFinished(await startApp())
  expect(queryClient.getQueryData(queryKey)).toBe('as it was')
  expect(await queryClient.query({ queryKey, queryFn: async () => 'as it is' })).toBe('as it is')
})

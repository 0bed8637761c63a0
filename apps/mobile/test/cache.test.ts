import { ApiError } from '@whiskerhood/shared'
import { expect, it, onTestFinished } from 'vitest'
import { changeCached } from '../src/lib/queries/cache'
import { queryClient } from '../src/lib/queries/query-client'

it('does not bring back what the server says is gone', async () => {
  onTestFinished(() => queryClient.clear())
  const queryKey = ['post']
  const gone = new ApiError('not_found')
  queryClient.setQueryData(queryKey, { text: 'Deleted since' })
  await expect(
    queryClient.query({ queryKey, queryFn: () => Promise.reject(gone), staleTime: 0 })
  ).rejects.toBe(gone)

  changeCached(queryKey, post => post)
  expect(queryClient.getQueryState(queryKey).error).toBe(gone)
})

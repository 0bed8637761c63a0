import { afterEach, jest } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  cleanupAsync,
  configure,
  fireEventAsync,
  renderAsync,
  screen,
} from '@testing-library/react-native'
import type { Me } from '@whiskerhood/shared'
import { phone } from '../../../native/phone'
import { App } from '../../../src/App'
import * as http from '../../../src/lib/http'
import { queryClient } from '../../../src/lib/queries/query-client'
import { useOverlays } from '../../../src/store/overlays'
import { useSession } from '../../../src/store/session'

configure({ asyncUtilTimeout: 20_000 })

export const maya = {
  id: '5b1f0c1e-0000-4000-8000-000000000001',
  email: 'maya@example.com',
  displayName: 'Maya',
  city: 'Bristol',
  avatarUrl: null,
  role: 'member',
  status: 'active',
  language: 'en',
  createdAt: '2027-01-01T12:00:00.000Z',
} as Me

/**
 * Starts the whole app with the phone's own adapters, signed in. `replies` holds what the server
 * answers, by path; any other list is empty.
 */
export async function startApp(replies: Record<string, unknown> = {}) {
  jest.spyOn(http, 'createTransport').mockReturnValue(async ({ path }) => {
    const reply = {
      '/me': maya,
      '/cats/changes': { records: [], deletedIds: [], revision: 0, hasMore: false },
      ...replies,
    }[path.replace(/^\/api\/v1|\?.*/g, '')]
    return {
      status: 200,
      text: JSON.stringify(reply ?? { items: [], nextCursor: null }),
      retryAfter: null,
    }
  })
  await phone.secrets.set('token', 'token')
  await AsyncStorage.setItem('v1/member', JSON.stringify(maya))
  await renderAsync(<App device={phone} />)
}

export const press = async (role: string, name: string) =>
  fireEventAsync.press(await screen.findByRole(role, { name }))

afterEach(async () => {
  await cleanupAsync()
  useSession.getState().account?.close()
  useSession.setState(useSession.getInitialState(), true)
  useOverlays.setState({}, true)
  queryClient.clear()
  await AsyncStorage.clear()
})

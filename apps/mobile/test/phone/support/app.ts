import { afterEach, expect, jest } from '@jest/globals'
import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  act,
  cleanupAsync,
  configure,
  fireEvent,
  renderAsync,
  screen,
} from '@testing-library/react-native'
import { registerRootComponent } from 'expo'
import { getLinkingURL } from 'expo-linking'
import { createElement } from 'react'
import '../../../index'
import { phone } from '../../../native/phone'
import * as http from '../../../src/lib/http'
import { queryClient } from '../../../src/lib/queries/query-client'
import { useOverlays } from '../../../src/store/overlays'
import { useSession } from '../../../src/store/session'
import { useSettings } from '../../../src/store/settings'
import { maya, pageOf } from './samples'

configure({ asyncUtilTimeout: 20_000 })

const [[Root]] = jest.mocked(registerRootComponent).mock.calls as [[React.ComponentType]]

const usualReplies = {
  '/cats/changes': { records: [], deletedIds: [], revision: 0, hasMore: false },
  '/me': maya,
  '/me/alert-area': { area: null },
  [`/members/${maya.id}`]: maya,
  '/notifications/unread': { count: 0 },
}

interface Options {
  /** What the server answers, by path. Any other list is empty. */
  replies?: Record<string, unknown>
  /** The link that starts the app. */
  link?: string
}

/** Starts what the phone's entry registered, signed in. */
export async function startApp({ replies, link }: Options = {}) {
  const byPath = new Map(Object.entries({ ...usualReplies, ...replies }))
  jest.spyOn(http, 'createTransport').mockReturnValue(async ({ path }) => ({
    status: 200,
    text: JSON.stringify(byPath.get(path.replace(/^\/api\/v1|\?.*/g, '')) ?? pageOf()),
    retryAfter: null,
  }))
  jest.mocked(getLinkingURL).mockReturnValue(link ?? null)
  await phone.secrets.set('token', 'token')
  await AsyncStorage.setItem('v1/member', JSON.stringify(maya))
  await renderAsync(createElement(Root))
}

/** Does not wait for the handler, which may itself be waiting for a dialog's answer. */
export async function press(role: string | RegExp, name: string | RegExp) {
  const control = await screen.findByRole(role, { name })
  await act(async () => void fireEvent.press(control))
}

/** iOS has no role for a tab, and calls it a button. */
export const openTab = (name: string) => press(/^(tab|button)$/, name)

export const expectText = async (text: string | RegExp) =>
  expect(await screen.findByText(text)).toBeOnTheScreen()

const faults: unknown[][] = []
jest.spyOn(console, 'error').mockImplementation((...fault: unknown[]) => {
  // The whole app runs on real timers, which also fire between a test's steps.
  if (!String(fault[0]).includes('not wrapped in act')) faults.push(fault)
})

afterEach(async () => {
  await cleanupAsync()
  useSession.getState().account?.close()
  useSession.setState(useSession.getInitialState(), true)
  useSettings.setState(useSettings.getInitialState(), true)
  useOverlays.setState({}, true)
  queryClient.clear()
  await AsyncStorage.clear()
  // A screen that crashes is caught by its boundary, and shows only here.
  expect(faults.splice(0)).toEqual([])
})

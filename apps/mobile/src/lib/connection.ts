import NetInfo from '@react-native-community/netinfo'
import { focusManager, onlineManager } from '@tanstack/react-query'
import { AppState } from 'react-native'
import { setOnline, useConnection } from '../store/connection'
import { sendRequest } from './http'

const PROBE_INTERVAL_MS = 5000

/** Any answer at all marks the app online. */
export const probeServer = (serverUrl: string) =>
  sendRequest(serverUrl, { method: 'GET', path: '/health', headers: {} }).catch(() => undefined)

/** Keeps the app, and React Query, told whether it is online and in the foreground. */
export function watchConnection(serverUrl: string): () => void {
  const probeIfOffline = () => {
    if (!useConnection.getState().isOnline && focusManager.isFocused()) void probeServer(serverUrl)
  }
  // Left to itself, NetInfo would ask a Google address.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: response => Promise.resolve(response.ok),
  })
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) setOnline(false)
    else probeIfOffline()
  })
  const stopMirroring = useConnection.subscribe(({ isOnline }) => onlineManager.setOnline(isOnline))
  const appState = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active')
  })
  const probing = setInterval(probeIfOffline, PROBE_INTERVAL_MS)

  return () => {
    stopNetInfo()
    stopMirroring()
    appState.remove()
    clearInterval(probing)
  }
}

/** Calls `listener` each time the connection or the app comes back, until `signal` aborts. */
export function onResume(signal: AbortSignal, listener: () => void): void {
  for (const manager of [onlineManager, focusManager]) {
    const stop = manager.subscribe(isBack => {
      if (isBack) listener()
    })
    signal.addEventListener('abort', stop)
  }
}

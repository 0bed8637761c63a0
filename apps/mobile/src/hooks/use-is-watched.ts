import { useIsFocused } from '@react-navigation/native'
import { focusManager } from '@tanstack/react-query'
import { useSyncExternalStore } from 'react'

const subscribe = (onChange: () => void) => focusManager.subscribe(onChange)

/** Whether a person can see this screen: it is the one in front, and so is the app. */
export function useIsWatched(): boolean {
  const isAppInFront = useSyncExternalStore(subscribe, () => focusManager.isFocused())
  return useIsFocused() && isAppInFront
}

import type { AlertToggle } from '@whiskerhood/shared'
import { useStore } from 'zustand'
import { useAccount } from '../store/session'
import { enqueue } from './use-outbox'

export function useAlertToggles() {
  const { alertToggles } = useAccount()
  return {
    isOn: useStore(alertToggles.store),
    set: (toggle: AlertToggle, isOn: boolean) =>
      enqueue('alertToggle', alertToggles.wish(toggle, isOn)),
    refresh: alertToggles.refresh,
  }
}

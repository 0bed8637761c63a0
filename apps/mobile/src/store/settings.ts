import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Language, Point } from '@whiskerhood/shared'
import { create } from 'zustand'
import { createJSONStorage, persist } from 'zustand/middleware'
import { firstBrowsing, type Browsing } from '../lib/listings/browsing'
import type { ThemeChoice } from '../theme/tokens'

export interface Place extends Point {
  source: 'device' | 'city' | 'pin'
  /** The town that it is in or near, if there is one. */
  name?: string
}

interface Settings {
  theme: ThemeChoice
  /** Null until the person chooses one: the app then follows the phone. */
  language: Language | null
  place: Place | null
  browsing: Browsing
}

/** Choices that belong to the phone, whoever is signed in. */
export const useSettings = create<Settings>()(
  persist(
    (): Settings => ({ theme: 'system', language: null, place: null, browsing: firstBrowsing }),
    {
      name: 'settings',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }
  )
)

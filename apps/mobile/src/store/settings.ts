import { languages, pointSchema } from '@whiskerhood/shared'
import { z } from 'zod'
import { create } from 'zustand'
import { browsingSchema, firstBrowsing } from '../lib/listings/browsing'
import { phoneShelf } from '../lib/phone-storage'
import { themeChoices } from '../theme/tokens'
import { showError } from './overlays'

const KEY = 'settings'

const placeSchema = pointSchema.extend({
  source: z.enum(['device', 'city', 'pin']),
  /** The town that it is in or near, if there is one. */
  name: z.string().optional(),
})

const settingsSchema = z.object({
  theme: z.enum(themeChoices),
  /** Null until the person chooses one: the app then follows the phone. */
  language: z.enum(languages).nullable(),
  place: placeSchema.nullable(),
  browsing: browsingSchema,
})

export type Place = z.infer<typeof placeSchema>

type Settings = z.infer<typeof settingsSchema>

const shelf = phoneShelf<Settings>()

/** Choices that belong to the phone, whoever is signed in. */
export const useSettings = create<Settings>(() => ({
  theme: 'system',
  language: null,
  place: null,
  browsing: firstBrowsing,
}))

export async function restoreSettings(): Promise<void> {
  // A setting that is newer than what was saved keeps its default.
  useSettings.setState({ ...(await shelf.get(KEY, settingsSchema.partial())) })
}

export function changeSettings(change: Partial<Settings>): void {
  useSettings.setState(change)
  shelf.set(KEY, useSettings.getState()).catch(showError)
}

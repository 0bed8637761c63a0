import { useStore } from 'zustand'
import type { AnyPhoto } from '../lib/photos/local-photos'
import { useAccount } from '../store/session'

/** The percentage sent of photos that upload together, while any of them is on its way. */
export const useUploadProgress = (photos: AnyPhoto[]) =>
  useStore(useAccount().photos.store, uploads => {
    const states = photos.map(({ id }) => uploads[id])
    if (states.every(state => state?.fraction === undefined)) return undefined
    // All start together, so one without a state has arrived.
    const sent = states.reduce((sum, state) => sum + (state ? (state.fraction ?? 0) : 1), 0)
    return Math.floor((100 * sent) / photos.length)
  })

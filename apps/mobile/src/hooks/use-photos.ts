import { useEffect, useEffectEvent } from 'react'
import { useStore } from 'zustand'
import { useDevice } from '../device/device'
import { isLocal, type AnyPhoto } from '../lib/photos/local-photos'
import { useConnection } from '../store/connection'
import { showError } from '../store/overlays'
import { useAccount, useMember } from '../store/session'

/** Gives the image source of a photo, wherever it is kept. */
export function usePhotoSource() {
  const { photoFiles } = useDevice()
  const { authHeaders, photoCopies } = useAccount()
  return (photo: AnyPhoto, size: 'thumb' | 'display') => {
    if (isLocal(photo)) return { uri: photoFiles.uriOf(photo.id) }
    const copy = size === 'thumb' && photoCopies.uriOf(photo)
    if (copy) return { uri: copy }
    return {
      uri: size === 'thumb' ? photo.thumbUrl : photo.url,
      headers: photo.restricted ? authHeaders : undefined,
    }
  }
}

/** Uploads a form's photo while the rest is still being typed. */
export function useEarlyUpload(photo: AnyPhoto) {
  const { photos } = useAccount()
  const mayWrite = useMember()?.status === 'active'
  const isOnline = useConnection(state => state.isOnline)
  const state = useStore(photos.store, uploads => uploads[photo.id])

  const start = useEffectEvent(() => photos.upload(photo).catch(() => undefined))
  useEffect(() => {
    if (mayWrite && isOnline) void start()
  }, [mayWrite, isOnline, photo.id])

  return {
    fraction: state?.fraction,
    hasFailed: isOnline && state?.error !== undefined,
    retry: () => void photos.upload(photo).catch(showError),
  }
}

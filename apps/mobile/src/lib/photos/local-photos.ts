import {
  ApiError,
  hasErrorCode,
  type Client,
  type Photo,
  type PhotoReference,
  type PhotoVisibility,
} from '@whiskerhood/shared'
import { randomUUID } from 'expo-crypto'
import { createStore } from 'zustand'
import type { PhotoFiles } from '../../device/photo-files'
import type { Shelf } from '../storage'

/** Android runs five calls to a server at once. More uploads would make the rest time out. */
const UPLOADS_AT_ONCE = 3

/** A photo on the phone, in a draft or a queued write. Its `id` is its file's name. */
export interface LocalPhoto extends Pick<Photo, 'id' | 'width' | 'height' | 'alt'> {
  visibility: PhotoVisibility
}

/** A form can hold photos that the server already has beside new ones. */
export type AnyPhoto = LocalPhoto | Photo

export const isLocal = (photo: AnyPhoto): photo is LocalPhoto => 'visibility' in photo

/** An upload in progress, from 0 to 1, or why the last one failed. */
type UploadState = { fraction: number; error?: never } | { fraction?: never; error: unknown }

interface Options {
  /** Lists every file kept, with the server's id once it is uploaded. */
  shelf: Shelf<{ uploadedId?: string }>
  files: PhotoFiles
  api: Client
}

export type LocalPhotos = Awaited<ReturnType<typeof openLocalPhotos>>

/** Keeps one account's picked photos until the server has acknowledged what they belong to. */
export async function openLocalPhotos({ shelf, files, api }: Options) {
  const kept = new Map(Object.entries(await shelf.all()))
  const removed = new Set<string>()
  const inFlight = new Map<string, Promise<string>>()
  const turns: Promise<unknown>[] = []
  const store = createStore<Record<string, UploadState | undefined>>()(() => ({}))

  async function record(name: string, uploadedId?: string): Promise<void> {
    kept.set(name, { uploadedId })
    await shelf.set(name, { uploadedId })
  }

  async function transfer(
    { id: name, visibility }: LocalPhoto,
    turn?: Promise<unknown>
  ): Promise<string> {
    const onProgress = (fraction: number) => store.setState({ [name]: { fraction } })
    onProgress(0)
    await turn
    try {
      const part = files.formPartOf(name)
      if (!part) throw new ApiError('photo_unreadable')
      const form = new FormData()
      form.append('photo', part)
      const { id } = await api.uploadPhoto({ visibility }, { form, onProgress })
      // Failing to note it down costs only a second upload after a restart.
      if (kept.has(name)) await record(name, id).catch(() => undefined)
      store.setState({ [name]: undefined })
      return id
    } catch (error) {
      store.setState({ [name]: { error } })
      throw error
    }
  }

  function transferInTurn(photo: LocalPhoto): Promise<string> {
    const sending = transfer(photo, turns.length === UPLOADS_AT_ONCE ? turns.shift() : undefined)
    turns.push(Promise.allSettled([sending]))
    return sending.finally(() => inFlight.delete(photo.id))
  }

  /** Resolves with the server's id. A photo that is uploaded, or on its way, is not sent again. */
  function upload(photo: AnyPhoto): Promise<string> {
    if (!isLocal(photo)) return Promise.resolve(photo.id)
    const uploadedId = kept.get(photo.id)?.uploadedId
    if (uploadedId) return Promise.resolve(uploadedId)
    const sending = inFlight.get(photo.id) ?? transferInTurn(photo)
    inFlight.set(photo.id, sending)
    return sending
  }

  async function uploadAll(photos: AnyPhoto[]): Promise<PhotoReference[]> {
    const references = await Promise.all(
      photos.map(async photo => ({ id: await upload(photo), alt: photo.alt }))
    )
    // What was discarded while its photos were on their way must not be sent after all.
    if (photos.some(({ id }) => removed.has(id))) throw new ApiError('photo_unreadable')
    return references
  }

  async function remove(names: string[]): Promise<void> {
    for (const name of names) {
      kept.delete(name)
      removed.add(name)
      files.remove(name)
      await shelf.remove(name)
    }
  }

  return {
    store,
    upload,

    /** Moves a picked file out of the cache, which the system may clear. */
    async keep(uri: string, name: string): Promise<void> {
      await record(name)
      await files.keep(uri, name)
    },

    /** A photo for a second holder. One on the phone is copied, as each holder releases its own. */
    async borrow(photo: AnyPhoto): Promise<AnyPhoto> {
      if (!isLocal(photo)) return photo
      const id = photo.id.replace(/^[^.]+/, randomUUID())
      await record(id)
      await files.copy(photo.id, id)
      return { ...photo, id }
    },

    /** Uploads what is not yet uploaded, and hands `send` the references to attach. */
    async withUploads<Result>(
      photos: AnyPhoto[],
      send: (references: PhotoReference[]) => Promise<Result>
    ): Promise<Result> {
      try {
        return await send(await uploadAll(photos))
      } catch (error) {
        if (!hasErrorCode(error, 'photo_missing')) throw error
        // The server clears an upload that has waited a day.
        for (const { id } of photos.filter(isLocal)) kept.set(id, {})
        return send(await uploadAll(photos))
      }
    },

    release: (photos: AnyPhoto[]) => remove(photos.filter(isLocal).map(({ id }) => id)),

    /** Frees the photos that nothing in `holders` names, such as those of a form that was killed. */
    releaseAllBut(holders: unknown): Promise<void> {
      const held = JSON.stringify(holders)
      return remove([...kept.keys()].filter(name => !held.includes(name)))
    },

    removeAllFiles(): void {
      for (const name of kept.keys()) files.remove(name)
    },
  }
}

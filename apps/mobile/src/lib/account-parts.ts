import { createClient, type Session } from '@whiskerhood/shared'
import type { Device } from '../device/device'
import { describeError, i18n } from '../i18n'
import { showToast } from '../store/overlays'
import { createNotify } from './alerts/live-alerts'
import { openAlertToggles } from './alerts/toggles'
import { openOwnCats } from './cats/own-cats'
import { openSyncedRecords } from './cats/synced-records'
import { openChat } from './chat/chat'
import { messageNotification } from './chat/notifications'
import { openDrafts } from './drafts'
import { createTransport } from './http'
import { openOutbox } from './outbox/outbox'
import { openAccountStorage } from './phone-storage'
import { openLocalPhotos } from './photos/local-photos'
import { openPhotoCopies } from './photos/photo-copies'
import { openSavedQueries } from './queries/saved-queries'
import { openSocket } from './socket'
import { createWrites, type Payloads } from './writes'

interface Options {
  session: Session | null
  signal: AbortSignal
  onTokenRefused: () => void
}

export type AccountParts = Awaited<ReturnType<typeof openAccountParts>>

/** Builds an account's engines from what the phone has saved. None of them calls the server yet. */
export async function openAccountParts(
  { serverUrl, photoFiles: files, push }: Device,
  { session, signal, onTokenRefused }: Options
) {
  const token = session?.token
  const ownId = session?.member.id
  const authHeaders: Record<string, string> = token ? { authorization: `Bearer ${token}` } : {}
  const transport = createTransport({ serverUrl, authHeaders, signal, onTokenRefused })
  const api = createClient(transport)
  const socket = openSocket({ serverUrl, token, signal, onTokenRefused })

  const storage = await openAccountStorage(ownId, signal)
  const [alertToggles, drafts, photos, photoCopies, savedQueries] = await Promise.all([
    openAlertToggles(storage.shelf('alert-toggles'), api),
    openDrafts(storage.shelf('drafts')),
    openLocalPhotos({ shelf: storage.shelf('photos'), files, api }),
    openPhotoCopies({ shelf: storage.shelf('photo-copies'), files, authHeaders }),
    openSavedQueries(storage.shelf('queries'), signal),
  ])
  const catRecords = openSyncedRecords(storage, api)
  const notify = createNotify(push, alertToggles)
  const chat = await openChat({
    ownId,
    api,
    socket,
    shelf: storage.shelf('threads'),
    signal,
    onUnseen: (...news) => notify('messages', messageNotification(...news)),
  })
  const outbox = await openOutbox<Payloads>({
    shelf: storage.shelf('outbox'),
    writes: createWrites({ alertToggles, api, catRecords, chat, photos, socket }),
    signal,
    onWishRefused: error => showToast(i18n.t('outbox.notSent', { reason: describeError(error) })),
  })
  alertToggles.watch(outbox.store)
  const cats = openOwnCats({
    catRecords,
    outbox: outbox.store,
    alertToggles,
    photoCopies,
    push,
    shelf: storage.shelf('reminders'),
    signal,
  })

  return {
    alertToggles,
    api,
    authHeaders,
    cats,
    chat,
    drafts,
    notify,
    outbox,
    photoCopies,
    photos,
    savedQueries,
    socket,
    storage,
    transport,
  }
}

import AsyncStorage from '@react-native-async-storage/async-storage'
import { createClient, type Session } from '@whiskerhood/shared'
import { Image } from 'expo-image'
import type { Device } from '../device/device'
import { describeError, i18n } from '../i18n'
import { showError, showToast } from '../store/overlays'
import { createNotify, followAlerts } from './alerts/live-alerts'
import { openAlertToggles } from './alerts/toggles'
import { openOwnCats } from './cats/own-cats'
import { openSyncedRecords } from './cats/synced-records'
import { openChat } from './chat/chat'
import { messageNotification, withdrawOutdatedNotifications } from './chat/notifications'
import { onResume } from './connection'
import { openDrafts } from './drafts'
import { createTransport } from './http'
import { followSafety } from './live-safety'
import { openOutbox } from './outbox/outbox'
import { openLocalPhotos } from './photos/local-photos'
import { openPhotoCopies } from './photos/photo-copies'
import { openSavedQueries } from './queries/saved-queries'
import { openSocket } from './socket'
import { openStorage } from './storage'
import { createWrites, type Payloads } from './writes'

const GUEST = 'guest'

/** What a guest began, and carries with them when they sign in. */
const GUEST_SHELVES = ['photos', 'drafts']

export type Account = Awaited<ReturnType<typeof openAccount>>

/** Everything that belongs to one member, or to the guest, and must never reach the next. */
export async function openAccount(
  { serverUrl, photoFiles, push }: Device,
  session: Session | null,
  onTokenRefused: () => void
) {
  const lifetime = new AbortController()
  const { signal } = lifetime

  const authHeaders: Record<string, string> = session
    ? { authorization: `Bearer ${session.token}` }
    : {}
  const transport = createTransport({ serverUrl, authHeaders, signal, onTokenRefused })
  const api = createClient(transport)
  const socket = openSocket({ serverUrl, token: session?.token, signal, onTokenRefused })

  const storage = openStorage({
    store: AsyncStorage,
    owner: session?.member.id ?? GUEST,
    signal,
    onDamaged: () => showToast(i18n.t('trouble.damaged')),
  })
  if (session)
    for (const name of GUEST_SHELVES) await storage.takeOver(GUEST, name).catch(showError)

  const [alertToggles, drafts, photos, photoCopies, savedQueries] = await Promise.all([
    openAlertToggles(storage.shelf('alert-toggles'), api),
    openDrafts(storage.shelf('drafts')),
    openLocalPhotos({ shelf: storage.shelf('photos'), files: photoFiles, api }),
    openPhotoCopies({ shelf: storage.shelf('photo-copies'), files: photoFiles, authHeaders }),
    openSavedQueries(storage.shelf('queries'), signal),
  ])
  const catRecords = openSyncedRecords(storage, api)
  const notify = createNotify(push, alertToggles)
  const chat = await openChat({
    ownId: session?.member.id,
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
    authHeaders,
    transport,
    socket,
    chat,
    drafts,
    photos,
    photoCopies,
    outbox,
    alertToggles,
    cats,

    /** Called once this is the current account. */
    start() {
      savedQueries.start()
      outbox.sendNow()
      onResume(signal, outbox.sendNow)
      socket.on('connect', outbox.sendNow)
      socket.on('connect', alertToggles.refresh)
      socket.on('connect', cats.refresh)
      if (session) cats.start()
      followAlerts(socket, notify)
      followSafety(socket, api)
      withdrawOutdatedNotifications(chat.store, push)
      chat.resume()
      onResume(signal, chat.resume)
      socket.start()
    },

    /** Stops all of its work. What it saved stays for its next sign-in. */
    close: () => lifetime.abort(),

    /** Closes it, and removes every trace of it from the phone. */
    async erase() {
      lifetime.abort()
      photos.removeAllFiles()
      photoCopies.removeAllFiles()
      await Promise.all([
        storage.wipe(),
        push.cancelAll(),
        Image.clearDiskCache(),
        Image.clearMemoryCache(),
      ])
    },
  }
}

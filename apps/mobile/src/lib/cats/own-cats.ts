import { i18n } from '../../i18n'
import { showToast } from '../../store/overlays'
import type { AlertToggles } from '../alerts/toggles'
import { onResume } from '../connection'
import { oneAtATime } from '../one-at-a-time'
import type { OutboxStore } from '../outbox/write'
import { isLocal } from '../photos/local-photos'
import type { PhotoCopies } from '../photos/photo-copies'
import { openCatBook } from './cat-book'
import { reconcileReminders, remindersOf, type ReminderContext } from './reminders'
import type { SyncedRecords } from './synced-records'

interface Options extends ReminderContext {
  catRecords: SyncedRecords
  outbox: OutboxStore
  alertToggles: AlertToggles
  photoCopies: PhotoCopies
}

/** A member's cats on this phone, and what must follow their records: reminders and photos. */
export function openOwnCats({
  catRecords,
  outbox,
  alertToggles,
  photoCopies,
  ...context
}: Options) {
  const { signal } = context
  const book = openCatBook(catRecords.store, outbox)

  /** Before the records are read, the book is empty for the wrong reason. */
  const onceRead = (task: () => Promise<void>) =>
    oneAtATime(async () => {
      if (catRecords.store.getState().snapshot && !signal.aborted) await task()
    })

  const reconcile = onceRead(() => {
    const isOn = alertToggles.store.getState().vaccineReminders
    return reconcileReminders(context, isOn ? remindersOf(book.getState()) : [])
  })
  const copyPhotos = onceRead(() =>
    photoCopies.keepOnly(
      book.getState().cat.flatMap(({ photo }) => (photo && !isLocal(photo) ? photo : []))
    )
  )

  const setReminders = () =>
    void reconcile().catch(() => showToast(i18n.t('vaccination.notScheduled')))

  function follow(): void {
    setReminders()
    copyPhotos().catch(() => undefined)
  }

  /** Takes in what other phones changed. Offline it only reads this phone's copy. */
  const refresh = () => void catRecords.pull().catch(() => undefined)

  return {
    book,
    synced: catRecords,
    refresh,
    setReminders,
    start(): void {
      book.subscribe(follow)
      alertToggles.store.subscribe(setReminders)
      i18n.on('languageChanged', setReminders)
      signal.addEventListener('abort', () => i18n.off('languageChanged', setReminders))
      onResume(signal, follow)
      onResume(signal, refresh)
      refresh()
    },
  }
}

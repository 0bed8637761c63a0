import { planReminders } from '@whiskerhood/shared'
import { shallow } from 'zustand/shallow'
import type { PushChannel, PushMessage } from '../../device/push-channel'
import { i18n } from '../../i18n'
import type { Shelf } from '../storage'
import type { CatBook } from './records'

const ID_PREFIX = 'vaccine/'

export const remindersOf = (book: CatBook): PushMessage[] =>
  planReminders(book.vaccination, new Date()).map(({ dose, daysLeft, at }) => ({
    id: `${ID_PREFIX}${dose.id}/${daysLeft}`,
    title: i18n.t('vaccination.reminder', {
      name: book.cat.find(cat => cat.id === dose.catId)?.name,
    }),
    body: `${dose.vaccine} ${i18n.t('vaccination.dueIn', { count: daysLeft })}`,
    link: `/cats/${dose.catId}`,
    at: at.toISOString(),
  }))

export interface ReminderContext {
  push: PushChannel
  /** Remembers that the member was asked, since Android would let the app ask again and again. */
  shelf: Shelf<boolean>
  signal: AbortSignal
}

async function mayNotify({ push, shelf }: ReminderContext): Promise<boolean> {
  const permission = await push.permission()
  if (permission !== 'undetermined' || (await shelf.get('asked'))) return permission === 'granted'
  await shelf.set('asked', true)
  return (await push.register()) === 'granted'
}

/** Makes the phone's scheduled reminders equal to `wanted`, and leaves those that already are. */
export async function reconcileReminders(context: ReminderContext, wanted: PushMessage[]) {
  const { push, signal } = context
  const scheduled = (await push.scheduled()).filter(({ id }) => id.startsWith(ID_PREFIX))
  const notIn = (list: PushMessage[]) => (message: PushMessage) =>
    !list.some(other => shallow(message, other))

  for (const { id } of scheduled.filter(notIn(wanted))) await push.cancel(id)

  const missing = wanted.filter(notIn(scheduled))
  if (missing.length === 0 || !(await mayNotify(context))) return
  for (const message of missing) {
    await push.schedule(message)
    // Signing out cancelled the others while this one was on its way.
    if (signal.aborted) return push.cancel(message.id)
  }
}

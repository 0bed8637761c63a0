import type { Conversation, Message } from '@whiskerhood/shared'
import type { PushMessage } from '../../device/push-channel'
import { i18n } from '../../i18n'
import type { ShownMessage } from './shown-messages'

/** A message in one line. */
export function summaryOf({ text, deletedAt, hidden }: Omit<ShownMessage, 'status'>): string {
  if (hidden) return i18n.t('messages.hidden')
  if (deletedAt) return i18n.t('messages.deleted')
  return text.replace(/\s+/g, ' ') || i18n.t('messages.photo')
}

/** One for each sender, so that their next message replaces it. */
export const messageNotificationId = (memberId: string) => `message/${memberId}`

export const messageNotification = (message: Message, { member }: Conversation): PushMessage => ({
  id: messageNotificationId(member.id),
  title: member.displayName,
  body: summaryOf(message),
  link: `/messages/${member.id}`,
})

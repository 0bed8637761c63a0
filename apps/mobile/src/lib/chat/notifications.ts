import type { Conversation, Message } from '@whiskerhood/shared'
import type { PushChannel, PushMessage } from '../../device/push-channel'
import type { ChatStore } from './chat-store'
import { summaryOf } from './summary'
import { unreadCountOf } from './thread'

/** One for each sender, so that their next message replaces it. */
const notificationIdFor = (memberId: string) => `message/${memberId}`

export const messageNotification = (message: Message, { member }: Conversation): PushMessage => ({
  id: notificationIdFor(member.id),
  title: member.displayName,
  body: summaryOf(message),
  link: `/messages/${member.id}`,
})

/** Whatever lowers an unread count takes its notification away: reading, a deletion or a block. */
export function withdrawOutdatedNotifications(store: ChatStore, push: PushChannel): void {
  store.subscribe(({ threads }, before) => {
    for (const [memberId, earlier] of Object.entries(before.threads)) {
      const thread = threads[memberId]
      if (thread !== earlier && unreadCountOf(thread) < unreadCountOf(earlier)) {
        void push.cancel(notificationIdFor(memberId))
      }
    }
  })
}

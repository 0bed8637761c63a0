import {
  hasErrorCode,
  instantField,
  MAX_PAGE_SIZE,
  type Alert,
  type Client,
  type Sent,
} from '@whiskerhood/shared'
import type { Shelf } from '../storage'

const OWN_MARK = 'read-until'

export const readUntil = (instant: string, alerts: Alert[]) =>
  alerts.map(alert => (alert.createdAt <= instant ? { ...alert, read: true } : alert))

/** A member's alerts. The server takes no read mark from a suspended one, so the phone keeps it. */
export function openActivity(shelf: Shelf<string>, api: Client) {
  const ownMark = () => shelf.get(OWN_MARK, instantField)

  async function list(input: Sent<'listAlerts'>) {
    const page = await api.listAlerts(input)
    const mark = await ownMark()
    return mark ? { ...page, items: readUntil(mark, page.items) } : page
  }

  return {
    list,

    async countUnread(): Promise<{ count: number }> {
      if (!(await ownMark())) return api.countUnreadAlerts()
      const { items } = await list({ limit: MAX_PAGE_SIZE })
      return { count: items.filter(alert => !alert.read).length }
    },

    /** Marks an alert and every older one. */
    async markRead({ id, createdAt }: Alert): Promise<void> {
      try {
        await api.markAlertsRead({ id })
        await shelf.remove(OWN_MARK)
      } catch (error) {
        if (!hasErrorCode(error, 'suspended')) throw error
        await shelf.set(OWN_MARK, createdAt)
      }
    },
  }
}

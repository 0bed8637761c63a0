import { i18n } from '../../i18n'
import type { ShownMessage } from './shown-messages'

/** A message in one line. */
export function summaryOf({ text, deletedAt, hidden }: Omit<ShownMessage, 'status'>): string {
  if (hidden) return i18n.t('messages.hidden')
  if (deletedAt) return i18n.t('messages.deleted')
  return text.replace(/\s+/g, ' ') || i18n.t('messages.photo')
}

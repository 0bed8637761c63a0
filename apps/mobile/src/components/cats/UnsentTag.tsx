import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import { useTranslation } from 'react-i18next'
import { useOutbox } from '../../hooks/use-outbox'
import { queuedChanges } from '../../lib/cats/cat-book'
import { Tag } from '../ui/Tag'

const looks = {
  waiting: { tone: 'highlight', icon: Clock, label: 'outbox.waiting' },
  refused: { tone: 'danger', icon: CircleAlert, label: 'cats.onlyHere' },
} as const

/** Marks a record that is saved on the phone and has not reached the account. */
export function UnsentTag({ recordId }: { recordId: string }) {
  const { t } = useTranslation()
  const unsent = useOutbox(items =>
    queuedChanges(items).filter(({ payload }) => payload.record.id === recordId)
  )
  if (unsent.length === 0) return null

  const { label, ...look } = unsent.some(item => item.refusal) ? looks.refused : looks.waiting
  return <Tag {...look} isPill label={t(label)} className="mt-1 self-start" />
}

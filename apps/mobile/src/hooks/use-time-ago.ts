import { useSyncExternalStore } from 'react'
import { useTranslation } from 'react-i18next'
import { useFormat } from './use-format'

const MINUTE_MS = 60_000
const HOUR = 60
const DAY = 24 * HOUR

export function everyMinute(onTick: () => void) {
  const timer = setInterval(onTick, MINUTE_MS)
  return () => clearInterval(timer)
}

/** "now", "12 min", "3 h", "2 d", and after a week the date. It keeps itself up to date. */
export function useTimeAgo(instant: string): string {
  const { t } = useTranslation()
  const format = useFormat()
  const minutes = useSyncExternalStore(everyMinute, () =>
    Math.floor((Date.now() - Date.parse(instant)) / MINUTE_MS)
  )
  if (minutes < 1) return t('time.now')
  if (minutes < HOUR) return t('time.minutes', { value: minutes })
  if (minutes < DAY) return t('time.hours', { value: Math.floor(minutes / HOUR) })
  if (minutes < 7 * DAY) return t('time.days', { value: Math.floor(minutes / DAY) })
  return format.date(instant)
}

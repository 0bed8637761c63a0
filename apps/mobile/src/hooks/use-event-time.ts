import { wallClockAt, type VolunteerEvent } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { phoneTimeZone } from '../lib/schedule'
import { useFormat } from './use-format'

/** When an event takes place by the clocks there, naming the zone if the phone's clock differs. */
export function useEventTime({ startsAt, endsAt, timeZone }: VolunteerEvent): string {
  const { t } = useTranslation()
  const { weekday, clockTime } = useFormat()
  const start = wallClockAt(startsAt, timeZone)
  const end = wallClockAt(endsAt, timeZone)

  const endDay = end.day === start.day ? '' : `${weekday(end.day)}, `
  const time = `${weekday(start.day)}, ${clockTime(start.time)} – ${endDay}${clockTime(end.time)}`
  if (wallClockAt(startsAt, phoneTimeZone()).time === start.time) return time
  return t('events.timeIn', { time, city: timeZone.replace(/.*\//, '').replaceAll('_', ' ') })
}

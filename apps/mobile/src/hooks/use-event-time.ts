import { localClockTime, wallClockAt, type VolunteerEvent } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { useFormat } from './use-format'

/** When an event takes place by the clocks there, saying so if the phone's clock differs. */
export function useEventTime({ startsAt, endsAt, timeZone }: VolunteerEvent): string {
  const { t } = useTranslation()
  const { weekday, clockTime } = useFormat()
  const start = wallClockAt(startsAt, timeZone)
  const end = wallClockAt(endsAt, timeZone)

  const endDay = end.day === start.day ? '' : `${weekday(end.day)}, `
  const time = `${weekday(start.day)}, ${clockTime(start.time)} – ${endDay}${clockTime(end.time)}`
  const isSameClock = localClockTime(new Date(startsAt)) === start.time
  return isSameClock ? time : t('events.localTime', { time })
}

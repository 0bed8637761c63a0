import type { DatePickerProps } from '@whiskerhood/mobile/src/device/date-picker'
import { localClockTime, localDay, localMoment } from '@whiskerhood/shared'

/** The browser's own date and time inputs. */
export function DatePicker(props: DatePickerProps) {
  const { mode, value, minimumDate, maximumDate, onChange, doneButton } = props
  const shown = { date: localDay(value), time: localClockTime(value) }

  function change(typed: string) {
    const moment = mode === 'date' ? localMoment(typed, shown.time) : localMoment(shown.date, typed)
    if (!Number.isNaN(moment.getTime())) onChange(moment)
  }

  return (
    <>
      <input
        autoFocus
        type={mode}
        aria-label={`System ${mode} picker`}
        defaultValue={shown[mode]}
        min={minimumDate && localDay(minimumDate)}
        max={maximumDate && localDay(maximumDate)}
        onChange={event => change(event.target.value)}
        style={{ marginTop: 8, padding: 12, font: '16px Inter_400Regular' }}
      />
      {doneButton}
    </>
  )
}

import { localDay, localMoment, today, type Day } from '@whiskerhood/shared'
import type { FieldValues } from 'react-hook-form'
import { useFormat } from '../../hooks/use-format'
import { PickerField, type PickedFieldProps } from './PickerField'

interface Props<Values extends FieldValues> extends PickedFieldProps<Values> {
  min?: Day
  max?: Day
}

function nearestToToday(min = today(), max = today()): Day {
  if (min > today()) return min
  return max < today() ? max : today()
}

/** A form's field that holds a `Day`. */
export function DateField<Values extends FieldValues>({ min, max, ...field }: Props<Values>) {
  return (
    <PickerField
      {...field}
      picker={{
        mode: 'date',
        minimumDate: min ? localMoment(min, '00:00') : undefined,
        maximumDate: max ? localMoment(max, '23:59') : undefined,
      }}
      // Some zones change their clocks at midnight. Every day has a noon.
      toMoment={day => localMoment(day ?? nearestToToday(min, max), '12:00')}
      fromMoment={localDay}
      describe={useFormat().day}
    />
  )
}

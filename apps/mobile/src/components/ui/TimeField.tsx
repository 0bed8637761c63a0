import { localClockTime, localMoment, today } from '@whiskerhood/shared'
import type { FieldValues } from 'react-hook-form'
import { useFormat } from '../../hooks/use-format'
import { PickerField, type PickedFieldProps } from './PickerField'

/** A form's field that holds a `ClockTime`. */
export function TimeField<Values extends FieldValues>(field: PickedFieldProps<Values>) {
  return (
    <PickerField
      {...field}
      picker={{ mode: 'time' }}
      toMoment={time => (time ? localMoment(today(), time) : new Date())}
      fromMoment={localClockTime}
      describe={useFormat().clockTime}
    />
  )
}

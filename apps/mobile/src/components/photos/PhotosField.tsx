import type { PhotoVisibility } from '@whiskerhood/shared'
import { useController, type FieldValues } from 'react-hook-form'
import { Field } from '../ui/Field'
import type { FormFieldProps } from '../ui/TextField'
import { PhotoTray } from './PhotoTray'

interface Props<Values extends FieldValues> extends FormFieldProps<Values> {
  max: number
  visibility?: PhotoVisibility
}

/** A form's field that holds an array of `AnyPhoto`. */
export function PhotosField<Values extends FieldValues>(props: Props<Values>) {
  const { control, name, label, hint, ...tray } = props
  const { field, fieldState } = useController({ control, name })
  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <PhotoTray {...tray} photos={field.value} onChange={field.onChange} />
    </Field>
  )
}

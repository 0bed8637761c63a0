import { clsx } from 'clsx'
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form'
import type { TextInputProps } from 'react-native'
import { Counter } from './Counter'
import { Field } from './Field'
import { Input } from './Input'

/** What ties a control to a field of a form. */
export interface FormFieldProps<Values extends FieldValues> {
  control: Control<Values, unknown, unknown>
  name: FieldPath<Values>
  label: string
  hint?: string
}

interface Props<Values extends FieldValues> extends FormFieldProps<Values>, TextInputProps {
  /** The limit to count towards. Typing past it is allowed, so a paste is never cut short. */
  max?: number
  /** For the text that the screen is about: a taller box, and the counter always in view. */
  isMain?: boolean
}

export function TextField<Values extends FieldValues>(props: Props<Values>) {
  const { control, name, label, hint, max, isMain, multiline = isMain, ...input } = props
  const { field, fieldState } = useController({ control, name })
  const { ref, value, onChange, onBlur } = field
  const text = (value as string | null | undefined) ?? ''
  const error = fieldState.error?.message

  return (
    <Field
      label={label}
      hint={hint}
      error={error}
      counter={max !== undefined && <Counter text={text} max={max} isAlwaysShown={isMain} />}
    >
      <Input
        {...input}
        ref={ref}
        aria-label={label}
        accessibilityHint={error ?? hint}
        value={text}
        onChangeText={typed => {
          onChange(typed)
          input.onChangeText?.(typed)
        }}
        onBlur={onBlur}
        multiline={multiline}
        textAlignVertical={multiline ? 'top' : 'center'}
        className={clsx(
          'rounded-control border bg-card px-3 py-3',
          error ? 'border-danger' : 'border-outline focus:border-link',
          multiline ? ['max-h-64 leading-6', isMain ? 'min-h-40' : 'min-h-28'] : 'min-h-12',
          input.className
        )}
      />
    </Field>
  )
}

import { useController, type FieldValues } from 'react-hook-form'
import { View } from 'react-native'
import { Chip } from './Chip'
import { Field } from './Field'
import type { FormFieldProps } from './TextField'

interface Props<Values extends FieldValues, Option> extends FormFieldProps<Values> {
  options: readonly Option[]
  labelOf: (option: Option) => string
  /** Pressing the chosen option again then sets the field to null. */
  isOptional?: boolean
}

/** One choice among several, as chips. */
export function ChoiceField<Values extends FieldValues, Option>(props: Props<Values, Option>) {
  const { control, name, label, hint, options, labelOf, isOptional } = props
  const { field, fieldState } = useController({ control, name })

  return (
    <Field label={label} hint={hint} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {options.map(option => {
          const isOn = option === field.value
          return (
            <Chip
              key={String(option)}
              role="radio"
              label={labelOf(option)}
              isOn={isOn}
              onPress={() => field.onChange(isOn && isOptional ? null : option)}
            />
          )
        })}
      </View>
    </Field>
  )
}

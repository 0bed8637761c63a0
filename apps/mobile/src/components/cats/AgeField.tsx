import type { TypedAge } from '@whiskerhood/shared'
import { clsx } from 'clsx'
import { useController, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Field } from '../ui/Field'
import { Input } from '../ui/Input'
import { Text } from '../ui/Text'
import type { FormFieldProps } from '../ui/TextField'

/** A form's field that holds a `TypedAge`. */
export function AgeField<Values extends FieldValues>(props: FormFieldProps<Values>) {
  const { control, name, label, hint } = props
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name })
  const age = field.value as TypedAge
  const error = fieldState.error?.message

  return (
    <Field label={label} hint={hint} error={error}>
      <View className="flex-row gap-4">
        {(['years', 'months'] as const).map(unit => (
          <View key={unit} className="flex-1 flex-row items-center gap-2">
            <Input
              aria-label={t(`age.${unit}`)}
              inputMode="numeric"
              value={age[unit]}
              onChangeText={typed => field.onChange({ ...age, [unit]: typed })}
              className={clsx(
                'min-h-12 min-w-0 flex-1 rounded-control border bg-card px-3',
                error ? 'border-danger' : 'border-outline focus:border-link'
              )}
            />
            <Text aria-hidden color="muted">
              {t(`age.${unit}`)}
            </Text>
          </View>
        ))}
      </View>
    </Field>
  )
}

import { starChoices } from '@whiskerhood/shared'
import { useController, type FieldValues } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Field } from '../ui/Field'
import type { FormFieldProps } from '../ui/TextField'
import { StarIcon } from './Stars'

export function StarsField<Values extends FieldValues>(props: FormFieldProps<Values>) {
  const { control, name, label } = props
  const { t } = useTranslation()
  const { field, fieldState } = useController({ control, name })

  return (
    <Field label={label} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} className="-ml-1.5 flex-row">
        {starChoices.map(count => (
          <Pressable
            key={count}
            role="radio"
            aria-label={t('reviews.stars', { count })}
            aria-checked={count === field.value}
            onPress={() => field.onChange(count)}
            className="h-12 w-12 items-center justify-center active:opacity-60"
          >
            <StarIcon isOn={count <= field.value} size={34} />
          </Pressable>
        ))}
      </View>
    </Field>
  )
}

import {
  coatNames,
  coats,
  companionNames,
  companions,
  listingFactNames,
  type Companion,
} from '@whiskerhood/shared'
import { useController, type FieldValues } from 'react-hook-form'
import { View } from 'react-native'
import { useLanguage } from '../../hooks/use-language'
import { Chip } from '../ui/Chip'
import { ChoiceField } from '../ui/ChoiceField'
import { Field } from '../ui/Field'
import type { FormFieldProps } from '../ui/TextField'

type Props<Values extends FieldValues> = Omit<FormFieldProps<Values>, 'label'>

export function CoatField<Values extends FieldValues>(field: Props<Values>) {
  const language = useLanguage()
  return (
    <ChoiceField
      {...field}
      isOptional
      label={listingFactNames.coat[language]}
      options={coats}
      labelOf={coat => coatNames[coat][language]}
    />
  )
}

export function GoodWithField<Values extends FieldValues>({ control, name }: Props<Values>) {
  const language = useLanguage()
  const { field } = useController({ control, name })
  const chosen = field.value as Companion[]
  const label = listingFactNames.goodWith[language]

  return (
    <Field label={label}>
      <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
        {companions.map(companion => {
          const isOn = chosen.includes(companion)
          const others = chosen.filter(each => each !== companion)
          return (
            <Chip
              key={companion}
              role="checkbox"
              label={companionNames[companion][language]}
              isOn={isOn}
              onPress={() => field.onChange(isOn ? others : [...others, companion])}
            />
          )
        })}
      </View>
    </Field>
  )
}

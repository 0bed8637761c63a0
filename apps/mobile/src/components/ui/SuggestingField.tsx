import { foldText } from '@whiskerhood/shared'
import type { ComponentProps } from 'react'
import { useController, type FieldValues } from 'react-hook-form'
import { ScrollView, View } from 'react-native'
import { Chip } from './Chip'
import { TextField } from './TextField'

type Props<Values extends FieldValues> = ComponentProps<typeof TextField<Values>> & {
  suggestions: string[]
}

/** Free text, with a row of the usual answers that narrows as one types. */
export function SuggestingField<Values extends FieldValues>(props: Props<Values>) {
  const { suggestions, ...input } = props
  const { field } = useController({ control: input.control, name: input.name })
  const typed = foldText(field.value ?? '')
  const matches = suggestions.filter(
    suggestion => foldText(suggestion).includes(typed) && foldText(suggestion) !== typed
  )

  return (
    <View>
      <TextField autoCorrect={false} {...input} />
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-2 px-4"
      >
        {matches.map(match => (
          <Chip key={match} label={match} onPress={() => field.onChange(match)} />
        ))}
      </ScrollView>
    </View>
  )
}

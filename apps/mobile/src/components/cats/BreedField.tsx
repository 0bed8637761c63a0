import { breedNames, MAX_BREED_LENGTH } from '@whiskerhood/shared'
import type { FieldValues } from 'react-hook-form'
import { useLanguage } from '../../hooks/use-language'
import { SuggestingField } from '../ui/SuggestingField'
import type { FormFieldProps } from '../ui/TextField'

const { domestic, ...pedigrees } = breedNames
const commonestFirst = [domestic, ...Object.values(pedigrees)]

export function BreedField<Values extends FieldValues>(field: FormFieldProps<Values>) {
  const language = useLanguage()
  return (
    <SuggestingField
      {...field}
      max={MAX_BREED_LENGTH}
      suggestions={commonestFirst.map(names => names[language])}
    />
  )
}

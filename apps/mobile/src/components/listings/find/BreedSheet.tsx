import { breedField, breedNames, describeBreed, listingFactNames } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { useBrowsing } from '../../../hooks/use-browsing'
import { useCheckedForm } from '../../../hooks/use-form'
import { useLanguage } from '../../../hooks/use-language'
import { ChoiceField } from '../../ui/ChoiceField'
import { TextField } from '../../ui/TextField'
import { FilterSheet } from './FilterSheet'

const schema = z.object({ breed: breedField.default(null) })

export function BreedSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const language = useLanguage()
  const { breed } = useBrowsing().filters
  const form = useCheckedForm(schema, { breed: breed && describeBreed(breed)[language] })

  return (
    <FilterSheet
      title={listingFactNames.breed[language]}
      form={form}
      cleared={{ breed: null }}
      onClose={onClose}
    >
      <ChoiceField
        control={form.control}
        name="breed"
        isOptional
        label={t('listingFilters.commonBreeds')}
        options={Object.values(breedNames)
          .map(names => names[language])
          .sort()}
        labelOf={String}
      />
      <TextField
        control={form.control}
        name="breed"
        label={t('listingFilters.typeBreed')}
        autoCorrect={false}
      />
    </FilterSheet>
  )
}

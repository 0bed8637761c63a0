import {
  ageGroups,
  listingFactNames,
  listingSearchInput,
  MAX_LISTING_SEARCH_LENGTH,
  sexNames,
} from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { useBrowsing } from '../../../hooks/use-browsing'
import { useCheckedForm } from '../../../hooks/use-form'
import { useLanguage } from '../../../hooks/use-language'
import { filtersSchema, noMoreFilters } from '../../../lib/listings/browsing'
import { ChoiceField } from '../../ui/ChoiceField'
import { TextField } from '../../ui/TextField'
import { CoatField, GoodWithField } from '../CatChoices'
import { FilterSheet } from './FilterSheet'

const schema = filtersSchema
  .omit({ status: true, breed: true })
  .extend({ words: listingSearchInput.shape.words.default(null) })

export function MoreSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation()
  const language = useLanguage()
  const { segment, filters } = useBrowsing()
  const form = useCheckedForm(schema, filters)
  const { control } = form

  return (
    <FilterSheet
      title={t('listingFilters.moreTitle')}
      form={form}
      cleared={noMoreFilters}
      onClose={onClose}
    >
      <TextField
        control={control}
        name="words"
        label={t('listingFilters.words')}
        placeholder={t('listingFilters.wordsExample')}
        max={MAX_LISTING_SEARCH_LENGTH}
        autoCapitalize="none"
      />
      <ChoiceField
        control={control}
        name="sex"
        isOptional
        label={listingFactNames.sex[language]}
        options={['f', 'm'] as const}
        labelOf={sex => sexNames[sex][language]}
      />
      <ChoiceField
        control={control}
        name="age"
        isOptional
        label={listingFactNames.age[language]}
        options={ageGroups}
        labelOf={age => t(`listingFilters.ages.${age}`)}
      />
      <CoatField control={control} name="coat" />
      {segment === 'adoption' && <GoodWithField control={control} name="goodWith" />}
    </FilterSheet>
  )
}

import { answerName, careFacts, listingFactNames, sexes, sexNames } from '@whiskerhood/shared'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { useState } from 'react'
import { useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useLanguage } from '../../../hooks/use-language'
import type { ListingForm } from '../../../lib/listings/form'
import { AgeField } from '../../cats/AgeField'
import { BreedField } from '../../cats/BreedField'
import { Button } from '../../ui/Button'
import { ChoiceField } from '../../ui/ChoiceField'
import { Text } from '../../ui/Text'
import { CoatField, GoodWithField } from '../CatChoices'

function Particulars({ form: { control } }: { form: ListingForm }) {
  const language = useLanguage()
  return (
    <>
      <ChoiceField
        control={control}
        name="sex"
        label={listingFactNames.sex[language]}
        options={sexes}
        labelOf={sex => sexNames[sex][language]}
      />
      <AgeField control={control} name="age" label={listingFactNames.age[language]} />
      <BreedField control={control} name="breed" label={listingFactNames.breed[language]} />
      <View className="flex-row flex-wrap gap-x-5 gap-y-3">
        {careFacts.map(fact => (
          <ChoiceField
            key={fact}
            control={control}
            name={fact}
            isOptional
            label={listingFactNames[fact][language]}
            options={[true, false]}
            labelOf={isSo => answerName(isSo)[language]}
          />
        ))}
      </View>
    </>
  )
}

/** The optional facts. Someone whose cat is missing is in a hurry, so most start folded away. */
export function CatFields({ form }: { form: ListingForm }) {
  const { t } = useTranslation()
  const { control } = form
  const isAdoption = form.getValues('kind') === 'adoption'
  const [isUnfolded, setIsUnfolded] = useState(isAdoption)
  const { errors } = useFormState({ control, name: ['age', 'breed'] })

  return (
    <>
      <Text role="heading" aria-level={2} variant="header" className="pt-2">
        {t('listingForm.optional')}
      </Text>
      <CoatField
        control={control}
        name="coat"
        hint={isAdoption ? undefined : t('listingForm.coatHint')}
      />
      {isUnfolded || errors.age || errors.breed ? (
        <Particulars form={form} />
      ) : (
        <Button
          variant="outline"
          icon={ChevronDown}
          label={t('listingForm.moreFacts')}
          onPress={() => setIsUnfolded(true)}
        />
      )}
      {isAdoption && <GoodWithField control={control} name="goodWith" />}
    </>
  )
}

import { useNavigation } from '@react-navigation/native'
import {
  breedNames,
  MAX_CAT_NAME_LENGTH,
  sexes,
  sexNames,
  today,
  type Breed,
} from '@whiskerhood/shared'
import { useEffect, useEffectEvent, useState } from 'react'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { addCat, editCat } from '../../hooks/cat-changes'
import { useCheckedForm } from '../../hooks/use-form'
import { useLanguage } from '../../hooks/use-language'
import { ageSources, catFormSchema, fromCatForm, toCatForm } from '../../lib/cats/cat-form'
import type { OwnCat } from '../../lib/cats/records'
import { currentAccount } from '../../store/session'
import { DetectorLink } from '../breeds/DetectorLink'
import { PhotoMenuButton } from '../photos/PhotoMenuButton'
import { Card } from '../ui/Card'
import { ChoiceField } from '../ui/ChoiceField'
import { DateField } from '../ui/DateField'
import { FormScreen } from '../ui/FormScreen'
import { Segmented } from '../ui/Segmented'
import { SwitchRow } from '../ui/SwitchRow'
import { TextField } from '../ui/TextField'
import { AgeField } from './AgeField'
import { BreedField } from './BreedField'
import { CatPhoto } from './CatPhoto'

interface Props {
  /** Without one, the form adds a cat. */
  cat?: OwnCat
  /** The answer that the Breed Detector came back with. */
  detectedBreed?: Breed
}

export function CatForm(props: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const language = useLanguage()
  // Edits are told from the cat as it was when the form opened, whatever has synced since.
  const [cat] = useState(props.cat)
  const form = useCheckedForm(catFormSchema, toCatForm(cat, language))
  const { control } = form
  const { field: photo } = useController({ control, name: 'photo' })
  const { field: ageSource } = useController({ control, name: 'ageSource' })
  const { field: isPublic } = useController({ control, name: 'isPublic' })

  const takeBreed = useEffectEvent((breed: Breed) => {
    form.setValue('breed', breedNames[breed][language], { shouldDirty: true })
    navigation.setParams({ detectedBreed: undefined })
  })
  useEffect(() => {
    if (props.detectedBreed) takeBreed(props.detectedBreed)
  }, [props.detectedBreed])

  /** The photo that the cat came with is not this form's to remove: it may be waiting to upload. */
  function releasePicked() {
    const picked = photo.value && photo.value.id !== cat?.photo?.id ? [photo.value] : []
    void currentAccount().photos.release(picked)
  }

  return (
    <FormScreen
      title={t(cat ? 'cats.edit' : 'cats.add')}
      form={form}
      onDiscard={releasePicked}
      onSave={values => {
        const fields = fromCatForm(values, cat)
        return cat ? editCat(cat, fields) : addCat(fields)
      }}
    >
      <View className="flex-row items-center gap-4">
        <CatPhoto photo={photo.value} size="medium" />
        <PhotoMenuButton
          hasPhoto={photo.value !== null}
          onChange={picked => {
            releasePicked()
            photo.onChange(picked)
          }}
        />
      </View>
      <TextField
        control={control}
        name="name"
        label={t('cats.name')}
        max={MAX_CAT_NAME_LENGTH}
        autoCapitalize="words"
        autoCorrect={false}
      />
      <View>
        <BreedField control={control} name="breed" label={t('cats.breed')} />
        <View className="-mb-2 -ml-2 items-start">
          <DetectorLink returnTo="CatEditor" />
        </View>
      </View>
      <ChoiceField
        control={control}
        name="sex"
        label={t('cats.sex')}
        options={sexes}
        labelOf={sex => sexNames[sex][language]}
      />
      <Segmented
        label={t('age.title')}
        options={ageSources}
        value={ageSource.value}
        labelOf={source => t(`age.sources.${source}`)}
        onChange={ageSource.onChange}
      />
      {ageSource.value === 'birthDate' ? (
        <DateField
          control={control}
          name="birthDate"
          label={t('age.bornOn')}
          max={today()}
          isOptional
        />
      ) : (
        <AgeField control={control} name="age" label={t('age.now')} hint={t('age.grows')} />
      )}
      <Card>
        <SwitchRow
          label={t('cats.isPublic')}
          detail={t('cats.isPublicDetail')}
          isOn={isPublic.value}
          onChange={isPublic.onChange}
        />
      </Card>
    </FormScreen>
  )
}

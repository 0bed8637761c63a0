import { StackActions, useNavigation } from '@react-navigation/native'
import type { BreedVerdict } from '@whiskerhood/shared'
import { Image } from 'expo-image'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { Button } from '../ui/Button'
import { Screen } from '../ui/Screen'
import { KnownBreeds } from './KnownBreeds'
import { SaveToCatButton } from './SaveToCatButton'
import { Verdict } from './Verdict'

interface Props {
  uri: string
  verdict?: BreedVerdict
  error: Error | null
  /** Hands the breed back to the Cat Editor, where otherwise a cat is picked for it. */
  fillsEditor: boolean
  onNewPhoto: () => void
}

export function AnswerStep({ uri, verdict, error, fillsEditor, onNewPhoto }: Props) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const breed = verdict?.kind === 'match' ? verdict.best.breed : undefined

  const fillEditor = () =>
    navigation.dispatch(StackActions.popTo('CatEditor', { detectedBreed: breed }, { merge: true }))

  const footer = breed ? (
    <View className="flex-row flex-wrap gap-3">
      <Button
        variant="outline"
        className="grow"
        label={t('detector.newPhoto')}
        onPress={onNewPhoto}
      />
      <View className="shrink grow">
        {fillsEditor ? (
          <Button label={t('detector.use')} onPress={fillEditor} />
        ) : (
          <SaveToCatButton breed={breed} />
        )}
      </View>
    </View>
  ) : (
    <Button label={t('detector.newPhoto')} isDisabled={!verdict && !error} onPress={onNewPhoto} />
  )

  return (
    <Screen title={t('detector.title')} footer={footer} scrolls>
      <View className="aspect-square w-1/2 self-center overflow-hidden rounded-card bg-track">
        <Image
          source={{ uri }}
          cachePolicy="none"
          accessibilityLabel={t('detector.photo')}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <Verdict verdict={verdict} error={error} />
      <KnownBreeds />
    </Screen>
  )
}

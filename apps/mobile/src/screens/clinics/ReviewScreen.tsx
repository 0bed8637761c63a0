import type { StaticScreenProps } from '@react-navigation/native'
import { MAX_REVIEW_LENGTH, reviewInput, type ClinicDetail } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { StarsField } from '../../components/clinics/StarsField'
import { EditorLoader } from '../../components/ui/EditorLoader'
import { FormScreen } from '../../components/ui/FormScreen'
import { Text } from '../../components/ui/Text'
import { TextField } from '../../components/ui/TextField'
import { useClinic, useUnsentReview, useWriteReview } from '../../hooks/api/use-clinics'
import { useCheckedForm } from '../../hooks/use-form'

function ReviewForm({ clinic }: { clinic: ClinicDetail }) {
  const { t } = useTranslation()
  const earlier = useUnsentReview(clinic.id)?.payload ?? clinic.myReview
  const form = useCheckedForm(reviewInput, {
    stars: earlier?.stars ?? 0,
    text: earlier?.text ?? '',
  })

  return (
    <FormScreen title={t('reviews.yours')} form={form} onSave={useWriteReview(clinic.id)}>
      <Text variant="title">{clinic.name}</Text>
      <StarsField control={form.control} name="stars" label={t('reviews.rating')} />
      <TextField
        control={form.control}
        name="text"
        label={t('reviews.text')}
        placeholder={t('reviews.placeholder')}
        max={MAX_REVIEW_LENGTH}
        isMain
      />
    </FormScreen>
  )
}

export function ReviewScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation()
  return (
    <EditorLoader title={t('reviews.yours')} query={useClinic(route.params.id)}>
      {clinic => <ReviewForm clinic={clinic} />}
    </EditorLoader>
  )
}

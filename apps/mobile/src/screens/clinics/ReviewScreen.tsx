import type { StaticScreenProps } from '@react-navigation/native'
import { MAX_REVIEW_LENGTH, reviewInput, type Clinic, type Review } from '@whiskerhood/shared'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StarsField } from '../../components/clinics/StarsField'
import { CardBones } from '../../components/ui/CardBones'
import { FormScreen } from '../../components/ui/FormScreen'
import { Notice } from '../../components/ui/Notice'
import { QueryView } from '../../components/ui/QueryView'
import { Screen } from '../../components/ui/Screen'
import { Text } from '../../components/ui/Text'
import { TextField } from '../../components/ui/TextField'
import { useClinic, useUnsentReview, useWriteReview } from '../../hooks/api/use-clinics'
import { useCheckedForm } from '../../hooks/use-form'
import { findListedClinic } from '../../lib/queries/clinic-cache'

/** A clinic that comes from a list does not say whether the member has reviewed it. */
function ReviewForm({ clinic }: { clinic: Clinic & { myReview?: Review | null } }) {
  const { t } = useTranslation()
  const earlier = useUnsentReview(clinic.id)?.payload ?? clinic.myReview
  const [mayReplace] = useState(earlier === undefined)
  const form = useCheckedForm(reviewInput, {
    stars: earlier?.stars ?? 0,
    text: earlier?.text ?? '',
  })

  return (
    <FormScreen title={t('reviews.yours')} form={form} onSave={useWriteReview(clinic.id)}>
      <Text variant="title">{clinic.name}</Text>
      {mayReplace && <Notice text={t('reviews.mayReplace')} />}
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
  const { id } = route.params
  const query = useClinic(id)
  // The server is tried first, so that the form starts from any earlier review.
  const clinic = query.data ?? (query.isFetched ? findListedClinic(id) : undefined)
  if (clinic) return <ReviewForm clinic={clinic} />
  return (
    <Screen title={t('reviews.yours')} isTask scrolls>
      <QueryView query={query} bones={<CardBones />} />
    </Screen>
  )
}

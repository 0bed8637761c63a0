import { useNavigation, type StaticScreenProps } from '@react-navigation/native'
import { MAX_POST_LENGTH, MAX_POST_PHOTOS, postTextField } from '@whiskerhood/shared'
import { randomUUID } from 'expo-crypto'
import { useController, useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { ListingCardLink } from '../../components/listings/ListingCardLink'
import { PhotoTray } from '../../components/photos/PhotoTray'
import { Button } from '../../components/ui/Button'
import { Screen } from '../../components/ui/Screen'
import { TextField } from '../../components/ui/TextField'
import { useDraftForm } from '../../hooks/use-form'
import { useLeaveGuard } from '../../hooks/use-leave-guard'
import { postDraftKeyOf } from '../../hooks/use-listing-sharing'
import { enqueue } from '../../hooks/use-outbox'
import type { ShownCard } from '../../lib/listings/card'
import type { AnyPhoto } from '../../lib/photos/local-photos'
import { usePicking } from '../../lib/photos/picker'
import { currentAccount } from '../../store/session'

const schema = z.object({
  text: postTextField,
  photos: z.array(z.custom<AnyPhoto>()),
  listing: z.custom<ShownCard>().nullable(),
})

export function ComposeScreen({ route }: StaticScreenProps<{ listingId: string } | undefined>) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { form, discardDraft } = useDraftForm(postDraftKeyOf(route.params?.listingId), schema, {
    text: '',
    photos: [],
    listing: null,
  })
  const { control } = form
  const listing = form.getValues('listing')
  const { field: photos } = useController({ control, name: 'photos' })
  const hasText = useWatch({ control, name: 'text', compute: text => text.trim() !== '' })
  const picking = usePicking()

  const markSaved = useLeaveGuard(hasText || photos.value.length > 0, {
    title: t('posts.discardTitle'),
    body: t('posts.discardBody'),
    onDiscard() {
      discardDraft()
      void currentAccount().photos.release(photos.value)
    },
  })

  const publish = form.handleSubmit(async post => {
    if (!(await enqueue('post', { id: randomUUID(), ...post }))) return
    discardDraft()
    markSaved()
    navigation.goBack()
  })

  return (
    <Screen
      title={t('posts.newTitle')}
      isTask
      scrolls
      footer={
        <Button
          label={t('posts.publish')}
          isDisabled={picking !== null}
          isBusy={form.formState.isSubmitting}
          onPress={publish}
        />
      }
    >
      <TextField
        control={control}
        name="text"
        label={t('posts.text')}
        placeholder={t('posts.placeholder')}
        max={MAX_POST_LENGTH}
        isMain
        autoFocus
      />
      {listing && <ListingCardLink listing={listing} />}
      <PhotoTray photos={photos.value} max={MAX_POST_PHOTOS} onChange={photos.onChange} />
    </Screen>
  )
}

import type { StaticScreenProps } from '@react-navigation/native'
import { explain } from '@whiskerhood/shared'
import { randomUUID } from 'expo-crypto'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { CatSummary } from '../../components/cats/CatSummary'
import { PhotosField } from '../../components/photos/PhotosField'
import { Button } from '../../components/ui/Button'
import { FormScreen } from '../../components/ui/FormScreen'
import { Notice } from '../../components/ui/Notice'
import { useCheckedForm } from '../../hooks/use-form'
import { enqueue } from '../../hooks/use-outbox'
import type { OwnCat } from '../../lib/cats/records'
import type { AnyPhoto } from '../../lib/photos/local-photos'
import { showError } from '../../store/overlays'
import { useAccount } from '../../store/session'

const schema = z.object({
  photos: z
    .array(z.custom<AnyPhoto>())
    .refine(photos => photos.length > 0, explain({ en: 'Add a photo.', es: 'Añade una foto.' })),
})

type Props = StaticScreenProps<{ competitionId: string; cat: OwnCat }>

export function EnterCompetitionScreen({ route }: Props) {
  const { t } = useTranslation()
  const { competitionId, cat } = route.params
  const { id: catId, name, photo: cardPhoto } = cat
  const localPhotos = useAccount().photos
  const form = useCheckedForm(schema, { photos: [] })
  const { control } = form
  const { field: chosen } = useController({ control, name: 'photos' })

  const choose = (photo: AnyPhoto) =>
    localPhotos.borrow(photo).then(copy => chosen.onChange([copy]), showError)

  return (
    <FormScreen
      title={t('entries.enter')}
      form={form}
      submitLabel={t('entries.enterCat', { name })}
      onSave={({ photos }) =>
        enqueue('competitionEntry', {
          id: randomUUID(),
          competitionId,
          catId,
          catName: name,
          photos,
        })
      }
      onDiscard={() => void localPhotos.release(chosen.value)}
    >
      <CatSummary cat={cat} />
      <Notice text={t('entries.whoSees', { name })} />
      <PhotosField control={control} name="photos" label={t('entries.photo')} max={1} />
      {cardPhoto && chosen.value.length === 0 && (
        <Button
          variant="link"
          label={t('entries.useCardPhoto', { name })}
          onPress={() => choose(cardPhoto)}
        />
      )}
    </FormScreen>
  )
}

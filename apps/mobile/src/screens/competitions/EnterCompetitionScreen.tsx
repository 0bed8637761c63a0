import type { StaticScreenProps } from '@react-navigation/native'
import { explain } from '@whiskerhood/shared'
import { randomUUID } from 'expo-crypto'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { PhotosField } from '../../components/photos/PhotosField'
import { FormScreen } from '../../components/ui/FormScreen'
import { Notice } from '../../components/ui/Notice'
import { useCheckedForm } from '../../hooks/use-form'
import { enqueue } from '../../hooks/use-outbox'
import type { AnyPhoto } from '../../lib/photos/local-photos'
import { currentAccount } from '../../store/session'

const schema = z.object({
  photos: z
    .array(z.custom<AnyPhoto>())
    .refine(photos => photos.length > 0, explain({ en: 'Add a photo.', es: 'Añade una foto.' })),
})

type Props = StaticScreenProps<{ competitionId: string; catId: string; catName: string }>

export function EnterCompetitionScreen({ route: { params } }: Props) {
  const { t } = useTranslation()
  const form = useCheckedForm(schema, { photos: [] })
  const name = params.catName

  return (
    <FormScreen
      title={t('entries.enter')}
      form={form}
      submitLabel={t('entries.enterCat', { name })}
      onSave={({ photos }) => enqueue('competitionEntry', { id: randomUUID(), ...params, photos })}
      onDiscard={() => void currentAccount().photos.release(form.getValues('photos'))}
    >
      <Notice text={t('entries.whoSees', { name })} />
      <PhotosField
        control={form.control}
        name="photos"
        label={t('entries.photoOf', { name })}
        max={1}
      />
    </FormScreen>
  )
}

import { StackActions, useNavigation, type StaticScreenProps } from '@react-navigation/native'
import {
  clockTimeField,
  explain,
  localClockTime,
  localMoment,
  localPastDayField,
  MAX_SIGHTING_NOTE_LENGTH,
  pinField,
  sightingNoteField,
  today,
} from '@whiskerhood/shared'
import { randomUUID } from 'expo-crypto'
import Lock from 'lucide-react-native/icons/lock'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { PhotosField } from '../../components/photos/PhotosField'
import { PinField } from '../../components/places/PinField'
import { DateField } from '../../components/ui/DateField'
import { FormScreen } from '../../components/ui/FormScreen'
import { Notice } from '../../components/ui/Notice'
import { TextField } from '../../components/ui/TextField'
import { TimeField } from '../../components/ui/TimeField'
import { useListing } from '../../hooks/api/use-listings'
import { useDraftForm } from '../../hooks/use-form'
import { enqueue } from '../../hooks/use-outbox'
import type { AnyPhoto } from '../../lib/photos/local-photos'
import { currentAccount } from '../../store/session'

const yetToCome = {
  en: 'Choose now or an earlier time.',
  es: 'Elige la hora actual o una anterior.',
}

const schema = z
  .object({
    pin: pinField,
    day: localPastDayField,
    time: clockTimeField,
    note: sightingNoteField,
    photos: z.array(z.custom<AnyPhoto>()),
  })
  .refine(({ day, time }) => localMoment(day, time) <= new Date(), explain(yetToCome, ['time']))

const seenJustNow = (): z.input<typeof schema> => ({
  pin: null,
  day: today(),
  time: localClockTime(new Date()),
  note: '',
  photos: [],
})

export function ReportSightingScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { id } = route.params
  const { data: listing } = useListing(id)
  const [empty] = useState(seenJustNow)
  const { form, discardDraft } = useDraftForm(`sighting/${id}`, schema, empty)
  const { control } = form

  const send = ({ day, time, note = null, ...rest }: z.output<typeof schema>) =>
    enqueue('sighting', {
      ...rest,
      id: randomUUID(),
      listingId: id,
      seenAt: localMoment(day, time).toISOString(),
      note,
    })

  return (
    <FormScreen
      title={t('sightings.report')}
      form={form}
      submitLabel={t('sightings.send')}
      onSave={send}
      onSaved={() => {
        discardDraft()
        navigation.dispatch(StackActions.replace('Sightings', { id }))
      }}
      onDiscard={() => {
        discardDraft()
        void currentAccount().photos.release(form.getValues('photos'))
      }}
    >
      <Notice icon={Lock} text={t('sightings.intro')} />
      {/* Never filled in unasked: the pin is exact, and the sender may be back at home by now. */}
      <PinField control={control} name="pin" label={t('sightings.where')} near={listing} />
      {/* One under the other: on iOS each opens a picker as wide as the screen. */}
      <DateField control={control} name="day" label={t('sightings.day')} max={today()} />
      <TimeField control={control} name="time" label={t('sightings.time')} />
      <TextField
        control={control}
        name="note"
        label={t('sightings.note')}
        placeholder={t('sightings.noteExample')}
        max={MAX_SIGHTING_NOTE_LENGTH}
        multiline
      />
      <PhotosField
        control={control}
        name="photos"
        label={t('sightings.photo')}
        max={1}
        visibility="private"
      />
    </FormScreen>
  )
}

import {
  endsAfterStart,
  eventInput,
  MAX_EVENT_DESCRIPTION_LENGTH,
  MAX_EVENT_PLACE_LENGTH,
  MAX_EVENT_TITLE_LENGTH,
  pinField,
  reasonField,
  type VolunteerEvent,
} from '@whiskerhood/shared'
import { randomUUID } from 'expo-crypto'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { useSaveEvent } from '../../hooks/api/use-events'
import { useCheckedForm } from '../../hooks/use-form'
import { fromPicked, phoneTimeZone, toPicked } from '../../lib/schedule'
import { ChangeReasonField } from '../moderation/ChangeReasonField'
import { PinField } from '../places/PinField'
import { FormScreen } from '../ui/FormScreen'
import { MomentFields } from '../ui/MomentFields'
import { TextField } from '../ui/TextField'
import { TimeZoneField } from './TimeZoneField'

const moments = ['startsAt', 'endsAt'] as const

function toTyped(event?: VolunteerEvent) {
  const { title = '', description = '', place = '', timeZone = phoneTimeZone() } = event ?? {}
  return {
    title,
    description,
    place,
    timeZone,
    pin: event ? { lat: event.lat, lng: event.lng } : null,
    capacity: String(event?.capacity ?? ''),
    reason: '',
    ...toPicked(moments, event ?? {}, timeZone),
  }
}

const schemaFor = (isNew: boolean) =>
  z.preprocess(
    (typed: ReturnType<typeof toTyped>) => ({
      ...typed,
      ...fromPicked(moments, typed, typed.timeZone),
      capacity: Number(typed.capacity) || 0,
    }),
    eventInput
      .omit({ lat: true, lng: true })
      .extend({ pin: pinField, reason: isNew ? z.string() : reasonField })
      .check(endsAfterStart)
  )

export function EventForm({ event }: { event?: VolunteerEvent }) {
  const { t } = useTranslation()
  const isNew = !event
  const [id] = useState(event?.id ?? randomUUID)
  const form = useCheckedForm(schemaFor(isNew), toTyped(event))
  const { control } = form
  const saving = useSaveEvent(isNew)

  return (
    <FormScreen
      title={t(isNew ? 'eventEditor.new' : 'eventEditor.edit')}
      form={form}
      onSave={({ pin, ...details }) => saving.run({ id, ...details, ...pin })}
    >
      <TextField
        control={control}
        name="title"
        label={t('editors.title')}
        max={MAX_EVENT_TITLE_LENGTH}
      />
      <TextField
        control={control}
        name="description"
        label={t('eventEditor.description')}
        max={MAX_EVENT_DESCRIPTION_LENGTH}
        multiline
      />
      <TextField
        control={control}
        name="capacity"
        label={t('eventEditor.capacity')}
        inputMode="numeric"
      />
      <TextField
        control={control}
        name="place"
        label={t('eventEditor.place')}
        max={MAX_EVENT_PLACE_LENGTH}
      />
      <PinField control={control} name="pin" label={t('editors.pin')} />
      <MomentFields names={moments} />
      <TimeZoneField savedZone={event?.timeZone} />
      {!isNew && <ChangeReasonField />}
    </FormScreen>
  )
}

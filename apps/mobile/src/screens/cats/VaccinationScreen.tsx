import type { StaticScreenProps } from '@react-navigation/native'
import {
  addDays,
  addMonths,
  dayField,
  dueAfterGiven,
  healthNoteField,
  localPastDayField,
  MAX_HEALTH_NOTE_LENGTH,
  MAX_VACCINE_LENGTH,
  today,
  vaccineField,
  type Day,
  type Vaccination,
} from '@whiskerhood/shared'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { z } from 'zod'
import { EntryForm, type EntryParams } from '../../components/health/EntryForm'
import { Chip } from '../../components/ui/Chip'
import { DateField } from '../../components/ui/DateField'
import { SuggestingField } from '../../components/ui/SuggestingField'
import { TextField } from '../../components/ui/TextField'
import { addRecord, editRecord } from '../../hooks/cat-changes'
import { useAlertToggles } from '../../hooks/use-alert-toggles'
import { useVaccinesGiven } from '../../hooks/use-cats'
import { useCheckedForm } from '../../hooks/use-form'

const schema = z
  .object({
    vaccine: vaccineField,
    givenOn: localPastDayField,
    nextDueOn: dayField.nullable(),
    notes: healthNoteField.unwrap(),
  })
  .check(dueAfterGiven)

const usualIntervals = [
  { name: 'threeWeeks', after: (day: Day) => addDays(day, 21) },
  { name: 'oneYear', after: (day: Day) => addMonths(day, 12) },
  { name: 'threeYears', after: (day: Day) => addMonths(day, 36) },
] as const

/** `vaccine` names the booster that a new entry records. */
type Props = StaticScreenProps<EntryParams<Vaccination> & { vaccine?: string }>

export function VaccinationScreen({ route }: Props) {
  const { catId, entry, vaccine = '' } = route.params
  const { t } = useTranslation()
  const reminds = useAlertToggles().isOn.vaccineReminders
  const givenBefore = useVaccinesGiven()
  const usual = Object.values(t('vaccination.usual', { returnObjects: true }))
  const form = useCheckedForm(schema, {
    vaccine: entry?.vaccine ?? vaccine,
    givenOn: entry?.givenOn ?? today(),
    nextDueOn: entry?.nextDueOn ?? null,
    notes: entry?.notes ?? '',
  })
  const { control } = form
  const [givenOn, nextDueOn] = useWatch({ control, name: ['givenOn', 'nextDueOn'] })
  const setNextDue = (day: Day) =>
    form.setValue('nextDueOn', day, { shouldDirty: true, shouldValidate: true })

  return (
    <EntryForm
      {...route.params}
      kind="vaccination"
      form={form}
      onSave={dose =>
        entry ? editRecord(entry, dose) : addRecord('vaccination', { catId, ...dose })
      }
    >
      <SuggestingField
        control={control}
        name="vaccine"
        label={t('vaccination.vaccine')}
        max={MAX_VACCINE_LENGTH}
        suggestions={[...new Set([...givenBefore, ...usual])]}
      />
      <DateField control={control} name="givenOn" label={t('vaccination.givenOn')} max={today()} />
      <View>
        <DateField
          control={control}
          name="nextDueOn"
          label={t('vaccination.nextDueOn')}
          hint={t(reminds ? 'vaccination.reminds' : 'vaccination.remindersOff')}
          min={addDays(givenOn, 1)}
          isOptional
        />
        <View className="flex-row flex-wrap gap-x-2">
          {usualIntervals.map(({ name, after }) => (
            <Chip
              key={name}
              label={t(`vaccination.intervals.${name}`)}
              isOn={nextDueOn === after(givenOn)}
              onPress={() => setNextDue(after(givenOn))}
            />
          ))}
        </View>
      </View>
      <TextField
        control={control}
        name="notes"
        label={t('vaccination.notes')}
        placeholder={t('vaccination.notesPlaceholder')}
        max={MAX_HEALTH_NOTE_LENGTH}
        multiline
      />
    </EntryForm>
  )
}

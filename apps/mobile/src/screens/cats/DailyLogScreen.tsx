import type { StaticScreenProps } from '@react-navigation/native'
import {
  fitsLength,
  healthNoteField,
  levelField,
  levels,
  localPastDayField,
  MAX_HEALTH_NOTE_LENGTH,
  MAX_MERGED_NOTE_LENGTH,
  mergedNoteField,
  today,
  type DailyLog,
} from '@whiskerhood/shared'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { EntryForm, type EntryParams } from '../../components/health/EntryForm'
import { ChoiceField } from '../../components/ui/ChoiceField'
import { DateField } from '../../components/ui/DateField'
import { TextField } from '../../components/ui/TextField'
import { addRecord, deleteRecord, editRecord } from '../../hooks/cat-changes'
import { useEntries } from '../../hooks/use-cats'
import { useCheckedForm } from '../../hooks/use-form'

const schema = z.object({
  day: localPastDayField,
  appetite: levelField,
  mood: levelField,
  note: healthNoteField.unwrap(),
})

const mergedSchema = schema.extend({ note: mergedNoteField.unwrap() })

export function DailyLogScreen({ route }: StaticScreenProps<EntryParams<DailyLog>>) {
  const { catId, entry } = route.params
  const { t } = useTranslation()
  const hasLongNote = !fitsLength(entry?.note ?? '', MAX_HEALTH_NOTE_LENGTH)
  const form = useCheckedForm(hasLongNote ? mergedSchema : schema, {
    day: entry?.day ?? today(),
    appetite: entry?.appetite ?? 'normal',
    mood: entry?.mood ?? 'normal',
    note: entry?.note ?? '',
  })
  const { control } = form
  const day = useWatch({ control, name: 'day' })
  const joinsAnother =
    useEntries(catId, 'dailyLog').some(log => log.day === day) && day !== entry?.day

  async function save(log: z.output<typeof schema>): Promise<boolean> {
    if (entry?.day === log.day) return editRecord(entry, log)
    // A log's day never changes, so moving one is adding it there and deleting it here.
    return (await addRecord('dailyLog', { catId, ...log })) && (!entry || deleteRecord(entry))
  }

  return (
    <EntryForm {...route.params} kind="dailyLog" form={form} onSave={save}>
      <DateField
        control={control}
        name="day"
        label={t('dailyLog.day')}
        hint={joinsAnother ? t('dailyLog.joins') : undefined}
        max={today()}
      />
      {(['appetite', 'mood'] as const).map(name => (
        <ChoiceField
          key={name}
          control={control}
          name={name}
          label={t(`dailyLog.${name}`)}
          options={levels}
          labelOf={level => t(`dailyLog.levels.${level}`)}
        />
      ))}
      <TextField
        control={control}
        name="note"
        label={t('dailyLog.note')}
        placeholder={t('dailyLog.notePlaceholder')}
        max={hasLongNote ? MAX_MERGED_NOTE_LENGTH : MAX_HEALTH_NOTE_LENGTH}
        multiline
      />
    </EntryForm>
  )
}

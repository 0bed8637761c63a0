import type { StaticScreenProps } from '@react-navigation/native'
import {
  isBigWeightChange,
  kilogramsField,
  localPastDayField,
  today,
  weightBefore,
  type Weight,
} from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { EntryForm, type EntryParams } from '../../components/health/EntryForm'
import { DateField } from '../../components/ui/DateField'
import { TextField } from '../../components/ui/TextField'
import { addRecord, editRecord } from '../../hooks/cat-changes'
import { useEntries } from '../../hooks/use-cats'
import { useCheckedForm } from '../../hooks/use-form'
import { useFormat } from '../../hooks/use-format'
import { confirm } from '../../store/overlays'

const schema = z.object({ grams: kilogramsField, measuredOn: localPastDayField })

type Weighing = z.output<typeof schema>

export function WeightScreen({ route }: StaticScreenProps<EntryParams<Weight>>) {
  const { catId, entry } = route.params
  const { t } = useTranslation()
  const format = useFormat()
  const others = useEntries(catId, 'weight').filter(({ id }) => id !== entry?.id)
  const form = useCheckedForm(schema, {
    grams: entry ? format.decimal(entry.grams / 1000) : '',
    measuredOn: entry?.measuredOn ?? today(),
  })

  async function isMeant({ grams, measuredOn }: Weighing): Promise<boolean> {
    const previous = weightBefore(measuredOn, others)
    if (!previous || grams === entry?.grams || !isBigWeightChange(previous.grams, grams))
      return true
    return confirm({
      title: t('weight.checkTitle', { weight: format.kilograms(grams) }),
      body: t(grams > previous.grams ? 'weight.checkGain' : 'weight.checkLoss', {
        weight: format.kilograms(previous.grams),
        day: format.day(previous.measuredOn),
      }),
      confirmLabel: t('weight.checkConfirm'),
      cancelLabel: t('weight.checkCancel'),
    })
  }

  const save = async (weighing: Weighing) =>
    (await isMeant(weighing)) &&
    (entry ? editRecord(entry, weighing) : addRecord('weight', { catId, ...weighing }))

  return (
    <EntryForm {...route.params} kind="weight" form={form} onSave={save}>
      <TextField
        control={form.control}
        name="grams"
        label={t('weight.kilograms')}
        inputMode="decimal"
        autoFocus={!entry}
      />
      <DateField
        control={form.control}
        name="measuredOn"
        label={t('weight.measuredOn')}
        max={today()}
      />
    </EntryForm>
  )
}

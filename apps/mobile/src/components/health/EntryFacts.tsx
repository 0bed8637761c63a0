import { awaitingBooster, type DailyLog, type Vaccination, type Weight } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useEntries, useToday } from '../../hooks/use-cats'
import { useFormat } from '../../hooks/use-format'
import type { HealthEntry } from '../../lib/cats/records'
import { Tag } from '../ui/Tag'
import { Text } from '../ui/Text'

const levelTones = { low: 'warning', normal: 'success', high: 'info' } as const

function VaccinationFacts({ dose }: { dose: Vaccination }) {
  const { t } = useTranslation()
  const format = useFormat()
  const today = useToday()
  const awaiting = awaitingBooster(useEntries(dose.catId, 'vaccination'))
  const dueOn = awaiting.find(({ id }) => id === dose.id)?.nextDueOn

  return (
    <>
      <View>
        <Text variant="bodyStrong">{dose.vaccine}</Text>
        <Text variant="small" color="muted">
          {t('vaccination.given', { day: format.day(dose.givenOn) })}
        </Text>
      </View>
      {dueOn && (
        <Tag
          tone={dueOn < today ? 'danger' : 'neutral'}
          label={t(dueOn < today ? 'vaccination.overdue' : 'vaccination.next', {
            day: format.day(dueOn),
          })}
          className="self-start"
        />
      )}
      {dose.notes && <Text variant="small">{dose.notes}</Text>}
    </>
  )
}

function WeightFacts({ weight }: { weight: Weight }) {
  const format = useFormat()
  return (
    <View className="flex-row flex-wrap justify-between gap-x-3">
      <Text>{format.day(weight.measuredOn)}</Text>
      <Text variant="bodyStrong">{format.kilograms(weight.grams)}</Text>
    </View>
  )
}

function DailyLogFacts({ log }: { log: DailyLog }) {
  const { t } = useTranslation()
  const format = useFormat()
  const isToday = useToday() === log.day
  return (
    <>
      <Text variant="bodyStrong">{isToday ? t('dailyLog.today') : format.day(log.day)}</Text>
      <View className="flex-row flex-wrap gap-1.5">
        <Tag tone={levelTones[log.appetite]} label={t(`dailyLog.appetites.${log.appetite}`)} />
        <Tag tone={levelTones[log.mood]} label={t(`dailyLog.moods.${log.mood}`)} />
      </View>
      {log.note && <Text variant="small">{log.note}</Text>}
    </>
  )
}

export function EntryFacts({ entry }: { entry: HealthEntry }) {
  if (entry.kind === 'vaccination') return <VaccinationFacts dose={entry} />
  return entry.kind === 'weight' ? <WeightFacts weight={entry} /> : <DailyLogFacts log={entry} />
}

import { daysBetween } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useEntries, useToday } from '../../hooks/use-cats'
import { useFormat } from '../../hooks/use-format'
import { plotWeights } from '../../lib/cats/weight-chart'
import { Card } from '../ui/Card'
import { Text } from '../ui/Text'
import { WeightChart } from './WeightChart'

/** A cat's latest weight, how it has moved, and the chart. */
export function WeightCard({ catId }: { catId: string }) {
  const { t } = useTranslation()
  const format = useFormat()
  const today = useToday()
  const [latest, ...earlier] = useEntries(catId, 'weight')
  if (!latest) return null

  const [previous] = earlier

  function describeChange(grams: number, since: string) {
    const day = daysBetween(since, today) < 365 ? format.dayAndMonth(since) : format.day(since)
    if (grams === 0) return t('weight.unchanged', { day })
    return t('weight.changed', {
      change: (grams > 0 ? '+' : '−') + format.kilograms(Math.abs(grams)),
      day,
    })
  }

  return (
    <Card className="gap-2 p-4 pb-3">
      <View className="flex-row flex-wrap items-baseline gap-x-2.5">
        <Text variant="section">{format.kilograms(latest.grams)}</Text>
        {previous && (
          <Text variant="small" color="muted">
            {describeChange(latest.grams - previous.grams, previous.measuredOn)}
          </Text>
        )}
      </View>
      <WeightChart plot={plotWeights([latest, ...earlier])} />
    </Card>
  )
}

import { breedNames, type Likeness } from '@whiskerhood/shared'
import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useLanguage } from '../../hooks/use-language'
import { Text } from '../ui/Text'

export function LikenessRow({ breed, confidence, isBest }: Likeness & { isBest?: boolean }) {
  const { t } = useTranslation()
  const language = useLanguage()
  // Rounded down and short of 100: the three never add up to more, and no photo proves a breed.
  const percent = Math.min(Math.floor(confidence * 100), 99)
  const variant = isBest ? 'bodyStrong' : 'body'
  return (
    <View accessible role="listitem" className="gap-1.5">
      <View className="flex-row gap-3">
        <Text variant={variant} className="flex-1">
          {breedNames[breed][language]}
        </Text>
        <Text variant={variant} color={isBest ? 'ink' : 'muted'}>
          {percent === 0 ? t('detector.underOnePercent') : t('detector.percent', { percent })}
        </Text>
      </View>
      <View className="h-2 overflow-hidden rounded-full bg-track">
        <View
          className={clsx('h-full rounded-full', isBest ? 'bg-primary' : 'bg-outline')}
          style={{ width: `${percent}%` }}
        />
      </View>
    </View>
  )
}

import type { Clinic } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useFormat } from '../../hooks/use-format'
import { Text } from '../ui/Text'
import { StarIcon } from './Stars'

export function Rating({ clinic: { avgRating, reviewCount } }: { clinic: Clinic }) {
  const { t } = useTranslation()
  const format = useFormat()
  return (
    <View className="flex-row flex-wrap items-center gap-x-2">
      {reviewCount > 0 && (
        <View className="flex-row items-center gap-1">
          <StarIcon isOn size={16} />
          <Text variant="smallStrong">{format.decimal(Math.round(avgRating * 10) / 10)}</Text>
        </View>
      )}
      <Text variant="small" color="muted">
        {reviewCount > 0 ? t('reviews.count', { count: reviewCount }) : t('reviews.none')}
      </Text>
    </View>
  )
}

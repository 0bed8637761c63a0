import { starChoices } from '@whiskerhood/shared'
import Star from 'lucide-react-native/icons/star'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Icon } from '../ui/Icon'

export const StarIcon = ({ isOn, size }: { isOn: boolean; size: number }) => (
  <Icon of={Star} size={size} color={isOn ? 'primary' : 'outline'} isFilled={isOn} />
)

export function Stars({ count }: { count: number }) {
  const { t } = useTranslation()
  return (
    <View
      accessible
      role="img"
      aria-label={t('reviews.stars', { count })}
      className="flex-row gap-0.5"
    >
      {starChoices.map(star => (
        <StarIcon key={star} isOn={star <= count} size={16} />
      ))}
    </View>
  )
}

import { radiiKm, type RadiusKm } from '@whiskerhood/shared'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useTranslation } from 'react-i18next'
import { showMenu } from '../../store/overlays'
import { Chip } from '../ui/Chip'

interface Props {
  value: RadiusKm
  onChange: (radiusKm: RadiusKm) => void
}

export function RadiusChip({ value, onChange }: Props) {
  const { t } = useTranslation()
  const choices = radiiKm.map(radiusKm => ({
    label: t('places.within', { value: radiusKm }),
    icon: radiusKm === value ? CircleCheck : Circle,
    onPress: () => onChange(radiusKm),
  }))
  return (
    <Chip
      isOn
      hasMenu
      label={t('places.km', { value })}
      aria-label={t('places.changeRadius', { value })}
      onPress={() => showMenu(choices)}
    />
  )
}

import { radiiKm, type RadiusKm } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { ChoiceChip } from '../ui/ChoiceChip'

interface Props {
  value: RadiusKm
  onChange: (radiusKm: RadiusKm) => void
}

export function RadiusChip({ value, onChange }: Props) {
  const { t } = useTranslation()
  return (
    <ChoiceChip
      isOn
      label={t('places.km', { value })}
      aria-label={t('places.changeRadius', { value })}
      options={radiiKm}
      value={value}
      labelOf={radiusKm => t('places.within', { value: radiusKm })}
      onChange={onChange}
    />
  )
}

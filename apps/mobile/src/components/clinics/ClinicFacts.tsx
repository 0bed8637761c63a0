import type { Clinic } from '@whiskerhood/shared'
import Clock from 'lucide-react-native/icons/clock'
import MapPin from 'lucide-react-native/icons/map-pin'
import Phone from 'lucide-react-native/icons/phone'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useDistanceTo } from '../../hooks/use-place'
import { MapPreview } from '../places/MapPreview'
import { Card } from '../ui/Card'
import { IconLine } from '../ui/IconLine'
import { Text } from '../ui/Text'
import { Rating } from './Rating'

export function ClinicFacts({ clinic }: { clinic: Clinic }) {
  const { t } = useTranslation()
  const distanceTo = useDistanceTo()
  return (
    <>
      <View className="gap-1">
        <Text role="heading" aria-level={2} variant="section">
          {clinic.name}
        </Text>
        <Rating clinic={clinic} />
      </View>
      <Card>
        <MapPreview point={clinic} />
        <View className="gap-2.5 p-3.5">
          <IconLine icon={MapPin} parts={[clinic.address, distanceTo(clinic)]} />
          <IconLine icon={Phone} parts={[clinic.phone ?? t('clinics.noPhone')]} />
          <IconLine icon={Clock} parts={[clinic.hours ?? t('clinics.noHours')]} />
        </View>
      </Card>
    </>
  )
}

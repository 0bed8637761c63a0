import { useNavigation } from '@react-navigation/native'
import type { Clinic } from '@whiskerhood/shared'
import MapPin from 'lucide-react-native/icons/map-pin'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import { View } from 'react-native'
import { useDistanceTo } from '../../hooks/use-place'
import { CardLink } from '../ui/CardLink'
import { Icon } from '../ui/Icon'
import { IconLine } from '../ui/IconLine'
import { Text } from '../ui/Text'
import { Rating } from './Rating'

export function ClinicCard({ clinic }: { clinic: Clinic }) {
  const navigation = useNavigation()
  const distanceTo = useDistanceTo()
  return (
    <CardLink
      className="flex-row gap-3 p-3.5"
      onPress={() => navigation.navigate('Clinic', { id: clinic.id })}
    >
      <View className="h-11 w-11 items-center justify-center rounded-control bg-tint">
        <Icon of={Stethoscope} size={22} color="link" />
      </View>
      <View className="flex-1 gap-1">
        <Text variant="bodyStrong">{clinic.name}</Text>
        <Rating clinic={clinic} />
        <IconLine isSmall icon={MapPin} parts={[clinic.address, distanceTo(clinic)]} />
      </View>
    </CardLink>
  )
}

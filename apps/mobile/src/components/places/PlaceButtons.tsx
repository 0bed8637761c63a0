import Building from 'lucide-react-native/icons/building'
import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useHasMap, type PlaceChoice } from '../../hooks/use-place'
import { Button } from '../ui/Button'
import { LocationNotice } from './LocationNotice'

/** A city and a pin stay on offer while the phone is being located, in case that is slow. */
export function PlaceButtons({ locating, chooseCity, dropPin }: PlaceChoice) {
  const { t } = useTranslation()
  const hasMap = useHasMap()
  return (
    <View className="w-full gap-2">
      {locating.fault && <LocationNotice fault={locating.fault} />}
      <Button
        variant={locating.fault ? 'outline' : 'primary'}
        icon={LocateFixed}
        label={t('places.useLocation')}
        isBusy={locating.isBusy}
        onPress={locating.start}
      />
      <Button
        variant={locating.fault ? 'primary' : 'outline'}
        icon={Building}
        label={t('places.chooseCity')}
        onPress={chooseCity}
      />
      {hasMap && (
        <Button variant="outline" icon={MapPin} label={t('places.dropPin')} onPress={dropPin} />
      )}
    </View>
  )
}

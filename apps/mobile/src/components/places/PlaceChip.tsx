import LocateFixed from 'lucide-react-native/icons/locate-fixed'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { usePlace, usePlaceChoice } from '../../hooks/use-place'
import { Chip } from '../ui/Chip'
import { Sheet } from '../ui/Sheet'
import { PlaceButtons } from './PlaceButtons'

/** Shows the remembered place, and changes it. */
export function PlaceChip() {
  const { t } = useTranslation()
  const place = usePlace()
  const [isOpen, setIsOpen] = useState(false)
  const close = () => setIsOpen(false)
  const choice = usePlaceChoice(close)
  const isHere = place?.source === 'device'
  const name = place?.name ?? t(isHere ? 'places.here' : 'places.pin')

  return (
    <>
      <Chip
        isOn
        icon={isHere ? LocateFixed : MapPin}
        label={name}
        aria-label={t('places.change', { name })}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('places.title')} onClose={close}>
          <PlaceButtons {...choice} />
        </Sheet>
      )}
    </>
  )
}

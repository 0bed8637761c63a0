import List from 'lucide-react-native/icons/list'
import MapIcon from 'lucide-react-native/icons/map'
import { useTranslation } from 'react-i18next'
import { useHasMap, usePlace } from '../../hooks/use-place'
import { IconButton } from '../ui/IconButton'

interface Props {
  showsMap: boolean
  onChange: (showsMap: boolean) => void
}

/** Switches a tab between its list and its map, once there is a map and a place to show on it. */
export function MapToggle({ showsMap, onChange }: Props) {
  const { t } = useTranslation()
  const hasMap = useHasMap()
  if (!usePlace() || !hasMap) return null
  return (
    <IconButton
      icon={showsMap ? List : MapIcon}
      label={t(showsMap ? 'places.showList' : 'places.showMap')}
      onPress={() => onChange(!showsMap)}
    />
  )
}

import { describeBreed, listingFactNames } from '@whiskerhood/shared'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { changeBrowsing, useBrowsing } from '../../../hooks/use-browsing'
import { useLanguage } from '../../../hooks/use-language'
import { countMoreFilters } from '../../../lib/listings/browsing'
import { PlaceChip } from '../../places/PlaceChip'
import { RadiusChip } from '../../places/RadiusChip'
import { Chip } from '../../ui/Chip'
import { BreedSheet } from './BreedSheet'
import { MoreSheet } from './MoreSheet'
import { StatusChip } from './StatusChip'

export function FilterBar({ isOverMap }: { isOverMap: boolean }) {
  const { t } = useTranslation()
  const language = useLanguage()
  const { radiusKm, filters } = useBrowsing()
  const [sheet, setSheet] = useState<'breed' | 'more'>()
  const close = () => setSheet(undefined)
  const { breed } = filters
  const count = countMoreFilters(filters)

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-1.5 px-4 pt-1"
      >
        <PlaceChip />
        <RadiusChip value={radiusKm} onChange={chosen => changeBrowsing({ radiusKm: chosen })} />
        <Chip
          hasMenu
          isOn={breed !== null}
          label={(breed ? describeBreed(breed) : listingFactNames.breed)[language]}
          onPress={() => setSheet('breed')}
        />
        <Chip
          icon={SlidersHorizontal}
          isOn={count > 0}
          label={t('listingFilters.more', { count })}
          onPress={() => setSheet('more')}
        />
        {isOverMap && <StatusChip />}
      </ScrollView>
      {sheet === 'breed' && <BreedSheet onClose={close} />}
      {sheet === 'more' && <MoreSheet onClose={close} />}
    </View>
  )
}

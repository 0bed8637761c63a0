import {
  describeBreed,
  listingFactNames,
  listingOrders,
  listingStatusNames,
  statusesOf,
  type ListingStatus,
} from '@whiskerhood/shared'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { changeBrowsing, changeFilters, useBrowsing } from '../../../hooks/use-browsing'
import { useLanguage } from '../../../hooks/use-language'
import { countMoreFilters } from '../../../lib/listings/browsing'
import { PlaceChip } from '../../places/PlaceChip'
import { RadiusChip } from '../../places/RadiusChip'
import { Chip } from '../../ui/Chip'
import { ChoiceChip } from '../../ui/ChoiceChip'
import { BreedSheet } from './BreedSheet'
import { MoreSheet } from './MoreSheet'

export function FilterBar() {
  const { t } = useTranslation()
  const language = useLanguage()
  const { segment, radiusKm, sort, showsMap, filters } = useBrowsing()
  const [sheet, setSheet] = useState<'breed' | 'more'>()
  const close = () => setSheet(undefined)
  const { breed, status } = filters
  const count = countMoreFilters(filters)

  const nameOfStatus = (each: ListingStatus | null) =>
    each ? listingStatusNames[each][language] : t('listingFilters.anyStatus')

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-2 px-4 py-1"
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
        <ChoiceChip
          isOn={status !== 'open'}
          label={nameOfStatus(status)}
          aria-label={t('listingFilters.status', { name: nameOfStatus(status) })}
          options={[...statusesOf(segment), null]}
          value={status}
          labelOf={nameOfStatus}
          onChange={chosen => changeFilters({ status: chosen })}
        />
        {!showsMap && (
          <ChoiceChip
            isOn={sort !== 'nearest'}
            label={t(`listingFilters.orders.${sort}`)}
            options={listingOrders}
            value={sort}
            labelOf={order => t(`listingFilters.orders.${order}`)}
            onChange={chosen => changeBrowsing({ sort: chosen })}
          />
        )}
      </ScrollView>
      {sheet === 'breed' && <BreedSheet onClose={close} />}
      {sheet === 'more' && <MoreSheet onClose={close} />}
    </View>
  )
}

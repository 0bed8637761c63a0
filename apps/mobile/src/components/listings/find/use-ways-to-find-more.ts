import { radiiKm } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { changeBrowsing, changeFilters, useBrowsing } from '../../../hooks/use-browsing'
import { isFiltered, noFilters } from '../../../lib/listings/browsing'

/** What to say of a search that found nothing, and what to offer, the likeliest help first. */
export function useWaysToFindMore() {
  const { t } = useTranslation()
  const { segment, radiusKm, filters } = useBrowsing()
  const wider = radiiKm.find(km => km > radiusKm)
  const cause = isFiltered(filters) ? 'filtered' : segment

  const offers = [
    wider !== undefined && {
      label: t('listings.widen', { value: wider }),
      onPress: () => changeBrowsing({ radiusKm: wider }),
    },
    cause === 'filtered' && {
      label: t('listingFilters.clearAll'),
      onPress: () => changeFilters(noFilters),
    },
  ]
  return {
    title: t(`listings.none.${cause}.title`, { value: radiusKm }),
    body: t(`listings.none.${cause}.body`),
    offers: offers.filter(offer => offer !== false),
  }
}

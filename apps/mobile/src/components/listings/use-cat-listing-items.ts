import { useTranslation } from 'react-i18next'
import { useOpenCopy } from '../../hooks/use-listing-drafts'
import type { OwnCat } from '../../lib/cats/records'
import { factsOfCat, photosOfCat } from '../../lib/listings/from-cat'
import { showError, type MenuItem } from '../../store/overlays'
import { kindIcons } from './kind-icons'

/** The rows of a cat's menu that start a listing about it. */
export function useCatListingItems(cat: OwnCat): MenuItem[] {
  const { t } = useTranslation()
  const openCopy = useOpenCopy()
  const copy = async () => ({ ...factsOfCat(cat), photos: await photosOfCat(cat) })
  return (['missing', 'adoption'] as const).map(kind => ({
    label: t(`listingForm.${kind}.fromCat`),
    icon: kindIcons[kind],
    onPress: () => openCopy({ kind, copyOf: cat.id }, copy).catch(showError),
  }))
}

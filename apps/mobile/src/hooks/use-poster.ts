import { listingPath } from '@whiskerhood/shared'
import Printer from 'lucide-react-native/icons/printer'
import { useTranslation } from 'react-i18next'
import type { MenuItem } from '../store/overlays'
import { useOpenPage } from './use-open-page'

/** Opens a listing's poster in the browser, which prints it or saves it as a PDF. */
export function usePoster(listingId: string): MenuItem {
  const { t } = useTranslation()
  const openPage = useOpenPage()
  return {
    label: t('nextSteps.poster'),
    icon: Printer,
    onPress: () => openPage(`${listingPath(listingId)}/poster`),
  }
}

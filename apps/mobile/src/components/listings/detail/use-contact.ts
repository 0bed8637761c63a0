import type { Listing } from '@whiskerhood/shared'
import { openURL } from 'expo-linking'
import Phone from 'lucide-react-native/icons/phone'
import { useTranslation } from 'react-i18next'
import { showError } from '../../../store/overlays'

/** The ways to reach a listing's author, for a button or a menu. */
export function useContact({ phone }: Listing) {
  const { t } = useTranslation()
  return {
    call: phone !== null && {
      label: t('listings.call'),
      icon: Phone,
      onPress: () => openURL(`tel:${phone}`).catch(showError),
    },
  }
}

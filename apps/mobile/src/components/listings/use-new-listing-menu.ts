import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { showMenu } from '../../store/overlays'
import { kindIcons } from './kind-icons'

const mostUrgentFirst = ['missing', 'stray', 'adoption'] as const

/** Asks which kind of listing to publish, and opens its form. */
export function useNewListingMenu() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return () =>
    showMenu(
      mostUrgentFirst.map(kind => ({
        label: t(`listingForm.${kind}.title`),
        icon: kindIcons[kind],
        onPress: () => navigation.navigate('ListingForm', { kind }),
      }))
    )
}

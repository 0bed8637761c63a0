import { useNavigation } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { useListingDrafts } from '../../../hooks/use-listing-drafts'
import { Card } from '../../ui/Card'
import { Row } from '../../ui/Row'
import { kindIcons } from '../kind-icons'
import { Drafts } from '../own/Drafts'

/** The way to a missing report, in words, and back to any draft: a guest has no My Listings. */
export function Shortcuts({ offersReport }: { offersReport: boolean }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const hasBegun = useListingDrafts().some(({ draft }) => draft.kind === 'missing')
  return (
    <>
      {offersReport && !hasBegun && (
        <Card className="mb-3">
          <Row
            icon={kindIcons.missing}
            label={t('listings.myCatIsMissing')}
            onPress={() => navigation.navigate('ListingForm', { kind: 'missing' })}
          />
        </Card>
      )}
      <Drafts />
    </>
  )
}

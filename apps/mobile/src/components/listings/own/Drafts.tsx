import { useNavigation } from '@react-navigation/native'
import { listingKindNames } from '@whiskerhood/shared'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { useLanguage } from '../../../hooks/use-language'
import { confirmDiscardingDraft, useListingDrafts } from '../../../hooks/use-listing-drafts'
import { Card } from '../../ui/Card'
import { IconButton } from '../../ui/IconButton'
import { ListingLine } from '../ListingLine'

export function Drafts() {
  const { t } = useTranslation()
  const language = useLanguage()
  const navigation = useNavigation()

  return useListingDrafts().map(({ key, name, draft }) => (
    <Card key={key} role="article" className="mb-3">
      <ListingLine
        listing={{ ...draft, status: 'open', name: draft.name || null, photo: draft.photos[0] }}
        details={[t('myListings.draft'), draft.name && listingKindNames[draft.kind][language]]}
        onPress={() => navigation.navigate('ListingForm', name)}
      >
        <IconButton
          icon={Trash}
          color="muted"
          label={t('listingForm.discard')}
          onPress={() => confirmDiscardingDraft(name)}
        />
      </ListingLine>
    </Card>
  ))
}

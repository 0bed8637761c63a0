import { useNavigation } from '@react-navigation/native'
import type { Me } from '@whiskerhood/shared'
import Bookmark from 'lucide-react-native/icons/bookmark'
import Megaphone from 'lucide-react-native/icons/megaphone'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import UserSearch from 'lucide-react-native/icons/user-search'
import { useTranslation } from 'react-i18next'
import { Row, RowGroup } from '../ui/Row'

/** The way from the Profile tab to everything that has no tab of its own. */
export function ProfileMenu({ member }: { member: Me }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <RowGroup>
      {member.role === 'moderator' && (
        <Row
          icon={ShieldCheck}
          label={t('moderation.title')}
          onPress={() => navigation.navigate('Moderation')}
        />
      )}
      <Row
        icon={Megaphone}
        label={t('myListings.title')}
        onPress={() => navigation.navigate('MyListings')}
      />
      <Row
        icon={Bookmark}
        label={t('savedListings.title')}
        onPress={() => navigation.navigate('SavedListings')}
      />
      <Row
        icon={UserSearch}
        label={t('search.findPeople')}
        onPress={() => navigation.navigate('Search')}
      />
    </RowGroup>
  )
}

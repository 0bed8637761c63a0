import { useNavigation } from '@react-navigation/native'
import type { Me } from '@whiskerhood/shared'
import Award from 'lucide-react-native/icons/award'
import Bookmark from 'lucide-react-native/icons/bookmark'
import HandHeart from 'lucide-react-native/icons/hand-heart'
import Megaphone from 'lucide-react-native/icons/megaphone'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Stethoscope from 'lucide-react-native/icons/stethoscope'
import Trophy from 'lucide-react-native/icons/trophy'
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
        icon={Trophy}
        label={t('competitions.title')}
        onPress={() => navigation.navigate('Competitions')}
      />
      <Row
        icon={HandHeart}
        label={t('events.title')}
        onPress={() => navigation.navigate('Events')}
      />
      <Row icon={Award} label={t('badges.title')} onPress={() => navigation.navigate('Badges')} />
      <Row
        icon={Stethoscope}
        label={t('clinicRequests.mine')}
        onPress={() => navigation.navigate('MyRequests')}
      />
      <Row
        icon={UserSearch}
        label={t('search.findPeople')}
        onPress={() => navigation.navigate('Search')}
      />
    </RowGroup>
  )
}

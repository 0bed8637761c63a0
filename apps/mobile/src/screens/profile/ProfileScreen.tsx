import { useNavigation } from '@react-navigation/native'
import Settings from 'lucide-react-native/icons/settings'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { GuestState } from '../../components/accounts/GuestState'
import { OwnProfile } from '../../components/profile/OwnProfile'
import { ProfileMenu } from '../../components/profile/ProfileMenu'
import { IconButton } from '../../components/ui/IconButton'
import { TabScreen } from '../../components/ui/TabScreen'
import { useMember } from '../../store/session'

export function ProfileScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const member = useMember()

  return (
    <TabScreen
      title={t('profile.title')}
      actions={
        <IconButton
          icon={Settings}
          label={t('settings.title')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    >
      {member ? (
        <OwnProfile member={member}>
          <ProfileMenu member={member} />
        </OwnProfile>
      ) : (
        <ScrollView contentContainerClassName="grow">
          <GuestState />
        </ScrollView>
      )}
    </TabScreen>
  )
}

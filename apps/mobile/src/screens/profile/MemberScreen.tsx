import type { StaticScreenProps } from '@react-navigation/native'
import { useTranslation } from 'react-i18next'
import { MemberMenuButton } from '../../components/profile/MemberMenuButton'
import { OtherProfile } from '../../components/profile/OtherProfile'
import { OwnProfile } from '../../components/profile/OwnProfile'
import { ProfileBones } from '../../components/profile/ProfileBones'
import { QueryView, shownData } from '../../components/ui/QueryView'
import { Screen } from '../../components/ui/Screen'
import { useProfile } from '../../hooks/api/use-members'
import { useMember } from '../../store/session'

export function MemberScreen({ route }: StaticScreenProps<{ id: string }>) {
  const { t } = useTranslation()
  const me = useMember()
  const query = useProfile(route.params.id)
  const member = shownData(query)

  if (me?.id === route.params.id) {
    return (
      <Screen title={t('profile.title')}>
        <OwnProfile member={me} />
      </Screen>
    )
  }
  return (
    <Screen
      title={t('profile.title')}
      actions={member && <MemberMenuButton member={member} onHidden={query.refetch} />}
    >
      <QueryView query={query} bones={<ProfileBones />}>
        {profile => <OtherProfile profile={profile} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  )
}

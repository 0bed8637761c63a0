import { useTranslation } from 'react-i18next'
import { ProfileBones } from '../../components/profile/ProfileBones'
import { ProfileEditor } from '../../components/profile/ProfileEditor'
import { QueryView } from '../../components/ui/QueryView'
import { Screen } from '../../components/ui/Screen'
import { useProfile } from '../../hooks/api/use-members'
import { useMember } from '../../store/session'

function LoadedEditor({ id }: { id: string }) {
  const { t } = useTranslation()
  const query = useProfile(id)
  if (query.data) return <ProfileEditor profile={query.data} />
  return (
    <Screen title={t('profile.edit')} isTask>
      <QueryView query={query} bones={<ProfileBones />}>
        {() => null}
      </QueryView>
    </Screen>
  )
}

export function EditProfileScreen() {
  const member = useMember()
  return member && <LoadedEditor id={member.id} />
}

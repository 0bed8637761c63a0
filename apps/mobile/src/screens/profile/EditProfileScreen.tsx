import { useTranslation } from 'react-i18next'
import { ProfileEditor } from '../../components/profile/ProfileEditor'
import { EditorLoader } from '../../components/ui/EditorLoader'
import { useProfile } from '../../hooks/api/use-members'
import { useMember } from '../../store/session'

function ProfileLoader({ id }: { id: string }) {
  const { t } = useTranslation()
  return (
    <EditorLoader title={t('profile.edit')} query={useProfile(id)}>
      {profile => <ProfileEditor profile={profile} />}
    </EditorLoader>
  )
}

export function EditProfileScreen() {
  const member = useMember()
  return member && <ProfileLoader id={member.id} />
}

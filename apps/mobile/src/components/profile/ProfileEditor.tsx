import { useNavigation } from '@react-navigation/native'
import {
  fullProfileInput,
  MAX_BIO_LENGTH,
  MAX_NAME_LENGTH,
  type MemberProfile,
} from '@whiskerhood/shared'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSaveProfile } from '../../hooks/api/use-members'
import { useCheckedForm } from '../../hooks/use-form'
import { useLeaveGuard } from '../../hooks/use-leave-guard'
import type { AnyPhoto } from '../../lib/photos/local-photos'
import { usePicking } from '../../lib/photos/picker'
import { currentAccount } from '../../store/session'
import { Button } from '../ui/Button'
import { Screen } from '../ui/Screen'
import { TextField } from '../ui/TextField'
import { AvatarPicker } from './AvatarPicker'

export function ProfileEditor({ profile }: { profile: MemberProfile }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isPicking = usePicking() !== null
  const saving = useSaveProfile()
  const [newAvatar, setNewAvatar] = useState<AnyPhoto | null>()
  const { control, handleSubmit, formState } = useCheckedForm(fullProfileInput, {
    displayName: profile.displayName,
    city: profile.city ?? '',
    bio: profile.bio ?? '',
  })

  const releaseNewAvatar = () => void currentAccount().photos.release(newAvatar ? [newAvatar] : [])
  const markSaved = useLeaveGuard(formState.isDirty || newAvatar !== undefined, {
    onDiscard: releaseNewAvatar,
  })

  const { dirtyFields } = formState
  const save = handleSubmit(async fields => {
    // An untouched field may since have been changed on another phone.
    const changed = Object.entries(fields).filter(([name]) => name in dirtyFields)
    if (!(await saving.run({ ...Object.fromEntries(changed), avatar: newAvatar }))) return
    markSaved()
    navigation.goBack()
  })

  return (
    <Screen
      title={t('profile.edit')}
      isTask
      scrolls
      footer={
        <Button
          label={t('common.save')}
          isBusy={saving.isBusy}
          isDisabled={isPicking}
          onPress={save}
        />
      }
    >
      <AvatarPicker
        member={profile}
        photo={newAvatar === undefined ? profile.avatar : newAvatar}
        onChange={photo => {
          releaseNewAvatar()
          setNewAvatar(photo)
        }}
      />
      <TextField
        control={control}
        name="displayName"
        label={t('signIn.displayName')}
        max={MAX_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="city"
        label={t('signIn.city')}
        textContentType="addressCity"
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="bio"
        label={t('profile.bio')}
        hint={t('profile.bioHint')}
        max={MAX_BIO_LENGTH}
        multiline
      />
    </Screen>
  )
}

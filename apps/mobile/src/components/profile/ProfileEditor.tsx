import {
  fullProfileInput,
  MAX_BIO_LENGTH,
  MAX_NAME_LENGTH,
  type MemberProfile,
} from '@whiskerhood/shared'
import { useController } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { useSaveProfile } from '../../hooks/api/use-members'
import { useCheckedForm } from '../../hooks/use-form'
import type { AnyPhoto } from '../../lib/photos/local-photos'
import { currentAccount } from '../../store/session'
import { FormScreen } from '../ui/FormScreen'
import { TextField } from '../ui/TextField'
import { AvatarPicker } from './AvatarPicker'

/** `avatar` stays undefined until the photo is changed or removed. */
const schema = fullProfileInput.extend({ avatar: z.custom<AnyPhoto>().nullish() })

export function ProfileEditor({ profile }: { profile: MemberProfile }) {
  const { t } = useTranslation()
  const saving = useSaveProfile()
  const form = useCheckedForm(schema, {
    displayName: profile.displayName,
    city: profile.city ?? '',
    bio: profile.bio ?? '',
    avatar: undefined,
  })
  const { control } = form
  const { dirtyFields } = form.formState
  const { value: newAvatar, onChange: setAvatar } = useController({ control, name: 'avatar' }).field
  const releaseNewAvatar = () => void currentAccount().photos.release(newAvatar ? [newAvatar] : [])

  function save({ avatar, ...fields }: z.output<typeof schema>) {
    // An untouched field may since have been changed on another phone.
    const changed = Object.entries(fields).filter(
      ([name]) => dirtyFields[name as keyof typeof fields]
    )
    return saving.run({ ...Object.fromEntries(changed), avatar })
  }

  return (
    <FormScreen title={t('profile.edit')} form={form} onSave={save} onDiscard={releaseNewAvatar}>
      <AvatarPicker
        member={profile}
        photo={newAvatar === undefined ? profile.avatar : newAvatar}
        onChange={photo => {
          releaseNewAvatar()
          setAvatar(photo)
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
    </FormScreen>
  )
}

import { hasErrorCode, MAX_NAME_LENGTH, profileInput } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSignIn } from '../../hooks/api/use-account'
import { useCheckedForm } from '../../hooks/use-form'
import { showError } from '../../store/overlays'
import { Text } from '../ui/Text'
import { TextField } from '../ui/TextField'
import { LegalLinks } from './LegalLinks'
import { SignInStep } from './SignInStep'

interface Props {
  email: string
  code: string
  onCodeExpired: () => void
}

export function ProfileStep({ email, code, onCodeExpired }: Props) {
  const { t } = useTranslation()
  const signIn = useSignIn()
  const form = useCheckedForm(profileInput, { displayName: '', city: '' })

  const submit = form.handleSubmit(async profile => {
    try {
      await signIn.withCode({ email, code, profile })
    } catch (error) {
      showError(error)
      if (hasErrorCode(error, 'code_expired', 'code_wrong')) onCodeExpired()
    }
  })

  return (
    <SignInStep
      heading={t('signIn.profileTitle')}
      intro={t('signIn.profileIntro')}
      action={{ label: t('signIn.join'), isBusy: form.formState.isSubmitting, onPress: submit }}
    >
      <TextField
        control={form.control}
        name="displayName"
        label={t('signIn.displayName')}
        max={MAX_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
        autoFocus
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('city')}
      />
      <TextField
        control={form.control}
        name="city"
        label={t('signIn.city')}
        textContentType="addressCity"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={() => void submit()}
      />
      <View>
        <Text variant="small" color="muted" className="text-center">
          {t('signIn.agreement')}
        </Text>
        <LegalLinks />
      </View>
    </SignInStep>
  )
}

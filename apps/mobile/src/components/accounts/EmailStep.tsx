import { endpoints, hasErrorCode } from '@whiskerhood/shared'
import KeyRound from 'lucide-react-native/icons/key-round'
import { useTranslation } from 'react-i18next'
import { useSignIn } from '../../hooks/api/use-account'
import { useAction } from '../../hooks/api/use-action'
import { useCheckedForm } from '../../hooks/use-form'
import { describeError } from '../../i18n'
import { supportsPasskeys } from '../../lib/passkeys'
import { useSession } from '../../store/session'
import { Button } from '../ui/Button'
import { TextField } from '../ui/TextField'
import { SignInStep } from './SignInStep'

interface Props {
  email: string
  onCodeSent: (email: string) => void
}

export function EmailStep({ email, onCodeSent }: Props) {
  const { t } = useTranslation()
  const wasRefused = useSession(state => state.wasRefused)
  const signIn = useSignIn()
  const passkey = useAction(signIn.withPasskey)
  const form = useCheckedForm(endpoints.requestCode.input, { email })

  const submit = form.handleSubmit(async values => {
    try {
      await signIn.requestCode(values.email)
    } catch (error) {
      // A code sent a moment ago is as good as a new one.
      if (!hasErrorCode(error, 'code_just_sent')) {
        return form.setError('email', { message: describeError(error) })
      }
    }
    onCodeSent(values.email)
  })

  return (
    <SignInStep
      heading={t('signIn.welcome')}
      intro={t(wasRefused ? 'signIn.sessionEnded' : 'signIn.intro')}
      action={{ label: t('signIn.sendCode'), isBusy: form.formState.isSubmitting, onPress: submit }}
    >
      <TextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      {supportsPasskeys() && (
        <Button
          variant="link"
          icon={KeyRound}
          label={t('signIn.withPasskey')}
          isBusy={passkey.isBusy}
          onPress={passkey.run}
        />
      )}
    </SignInStep>
  )
}

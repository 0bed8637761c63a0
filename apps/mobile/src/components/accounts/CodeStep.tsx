import { CODE_LIFETIME_MINUTES, codeField, endpoints, hasErrorCode } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSignIn } from '../../hooks/api/use-account'
import { useAction } from '../../hooks/api/use-action'
import { useCheckedForm } from '../../hooks/use-form'
import { describeError } from '../../i18n'
import { Button } from '../ui/Button'
import { TextField } from '../ui/TextField'
import { SignInStep } from './SignInStep'

interface Props {
  email: string
  onNewcomer: (code: string) => void
  onChangeEmail: () => void
}

export function CodeStep({ email, onNewcomer, onChangeEmail }: Props) {
  const { t } = useTranslation()
  const signIn = useSignIn()
  const resend = useAction(() => signIn.requestCode(email), { done: t('signIn.resent') })
  const form = useCheckedForm(endpoints.verifyCode.input, { email, code: '' })
  const { isSubmitting } = form.formState

  const submit = form.handleSubmit(async values => {
    try {
      await signIn.withCode(values)
    } catch (error) {
      if (hasErrorCode(error, 'profile_required')) onNewcomer(values.code)
      else form.setError('code', { message: describeError(error) })
    }
  })

  return (
    <SignInStep
      heading={t('signIn.codeTitle')}
      intro={t('signIn.codeIntro', { email, minutes: CODE_LIFETIME_MINUTES })}
      action={{ label: t('signIn.continue'), isBusy: isSubmitting, onPress: submit }}
    >
      <TextField
        control={form.control}
        name="code"
        label={t('signIn.code')}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        className="tracking-[4px]"
        onChangeText={typed => {
          if (!isSubmitting && codeField.safeParse(typed).success) void submit()
        }}
      />
      <View>
        <Button
          variant="link"
          label={t('signIn.resend')}
          isBusy={resend.isBusy}
          onPress={resend.run}
        />
        <Button variant="link" label={t('signIn.changeEmail')} onPress={onChangeEmail} />
      </View>
    </SignInStep>
  )
}

import { CODE_LIFETIME_MINUTES, codeField } from '@whiskerhood/shared'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { z } from 'zod'
import { useAction } from '../../hooks/api/use-action'
import { useCheckedForm } from '../../hooks/use-form'
import { describeError } from '../../i18n'
import { Button } from '../ui/Button'
import { TextField } from '../ui/TextField'
import { SignInStep } from './SignInStep'

const codeForm = z.object({ code: codeField })

interface Props extends PropsWithChildren {
  title?: string
  heading?: string
  /** Where the code went. */
  email: string
  /** A rejection shows at the field. */
  onCode: (code: string) => Promise<unknown>
  onResend: () => Promise<unknown>
}

/** Takes a mailed code. Its children are further ways on, such as using another address. */
export function CodeStep({ title, heading, email, onCode, onResend, children }: Props) {
  const { t } = useTranslation()
  const resend = useAction(onResend, { done: t('signIn.resent') })
  const form = useCheckedForm(codeForm, { code: '' })
  const { isSubmitting } = form.formState

  const submit = form.handleSubmit(async ({ code }) => {
    try {
      await onCode(code)
    } catch (error) {
      form.setError('code', { message: describeError(error) })
    }
  })

  return (
    <SignInStep
      title={title}
      heading={heading ?? t('signIn.codeTitle')}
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
        {children}
      </View>
    </SignInStep>
  )
}

import { emailField } from '@whiskerhood/shared'
import type { PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { z } from 'zod'
import { useCheckedForm } from '../../hooks/use-form'
import { describeError } from '../../i18n'
import { TextField } from '../ui/TextField'
import { SignInStep } from './SignInStep'

const emailForm = z.object({ email: emailField })

interface Props extends PropsWithChildren {
  title?: string
  heading: string
  intro: string
  label: string
  email: string
  /** A rejection shows at the field. */
  onEmail: (email: string) => Promise<unknown>
}

/** Takes the address to send a code to. */
export function EmailStep({ label, email, onEmail, children, ...wording }: Props) {
  const { t } = useTranslation()
  const form = useCheckedForm(emailForm, { email })

  const submit = form.handleSubmit(async values => {
    try {
      await onEmail(values.email)
    } catch (error) {
      form.setError('email', { message: describeError(error) })
    }
  })

  return (
    <SignInStep
      {...wording}
      action={{ label: t('signIn.sendCode'), isBusy: form.formState.isSubmitting, onPress: submit }}
    >
      <TextField
        control={form.control}
        name="email"
        label={label}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submit()}
      />
      {children}
    </SignInStep>
  )
}

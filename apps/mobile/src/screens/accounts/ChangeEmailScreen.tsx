import { useNavigation } from '@react-navigation/native'
import { allowRecentCode, hasErrorCode } from '@whiskerhood/shared'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { CodeStep } from '../../components/accounts/CodeStep'
import { EmailStep } from '../../components/accounts/EmailStep'
import { PasskeyButton } from '../../components/accounts/PasskeyButton'
import { Button } from '../../components/ui/Button'
import { useEmailChange } from '../../hooks/api/use-account-changes'
import { showError, showToast } from '../../store/overlays'
import { useMember } from '../../store/session'

export function ChangeEmailScreen() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const change = useEmailChange()
  const oldEmail = useMember()?.email ?? ''
  const [step, setStep] = useState<'address' | 'signIn' | 'code'>('address')
  const [email, setEmail] = useState('')
  const title = t('changeEmail.title')

  /** If the last sign-in was long ago, a new one comes first. */
  async function start(newEmail: string): Promise<void> {
    setEmail(newEmail)
    try {
      await change.requestCode(newEmail).catch(allowRecentCode)
      setStep('code')
    } catch (error) {
      if (!hasErrorCode(error, 'recent_sign_in_required')) throw error
      await change.requestSignInCode(oldEmail).catch(allowRecentCode).catch(showError)
      setStep('signIn')
    }
  }

  const resume = () =>
    start(email).catch((error: unknown) => {
      showError(error)
      setStep('address')
    })

  async function finish(code: string): Promise<void> {
    await change.finish({ email, code })
    showToast(t('changeEmail.done'))
    navigation.goBack()
  }

  switch (step) {
    case 'address':
      return (
        <EmailStep
          title={title}
          heading={t('changeEmail.heading')}
          intro={t('changeEmail.intro', { email: oldEmail })}
          label={t('changeEmail.newEmail')}
          email={email}
          onEmail={start}
        />
      )
    case 'signIn':
      return (
        <CodeStep
          key={step}
          title={title}
          heading={t('changeEmail.signInFirst')}
          email={oldEmail}
          onCode={code => change.signInWithCode({ email: oldEmail, code }).then(resume)}
          onResend={() => change.requestSignInCode(oldEmail)}
        >
          <PasskeyButton signIn={async () => (await change.signInWithPasskey()) && resume()} />
        </CodeStep>
      )
    case 'code':
      return (
        <CodeStep
          key={step}
          title={title}
          heading={t('changeEmail.checkNew')}
          email={email}
          onCode={finish}
          onResend={() => change.requestCode(email)}
        >
          <Button
            variant="link"
            label={t('signIn.changeEmail')}
            onPress={() => setStep('address')}
          />
        </CodeStep>
      )
  }
}

import { allowRecentCode, hasErrorCode } from '@whiskerhood/shared'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { CodeStep } from '../../components/accounts/CodeStep'
import { EmailStep } from '../../components/accounts/EmailStep'
import { LegalLinks } from '../../components/accounts/LegalLinks'
import { PasskeyButton } from '../../components/accounts/PasskeyButton'
import { ProfileStep } from '../../components/accounts/ProfileStep'
import { Button } from '../../components/ui/Button'
import { useSignIn } from '../../hooks/api/use-account'
import { useSession } from '../../store/session'

type Progress =
  { step: 'email' | 'code'; email: string } | { step: 'profile'; email: string; code: string }

export function SignInScreen() {
  const { t } = useTranslation()
  const signIn = useSignIn()
  const wasRefused = useSession(state => state.wasRefused)
  const [progress, setProgress] = useState<Progress>({ step: 'email', email: '' })
  const { email } = progress

  async function sendCode(to: string): Promise<void> {
    await signIn.requestCode(to).catch(allowRecentCode)
    setProgress({ step: 'code', email: to })
  }

  async function tryCode(code: string): Promise<void> {
    try {
      await signIn.withCode({ email, code })
    } catch (error) {
      if (!hasErrorCode(error, 'profile_required')) throw error
      setProgress({ step: 'profile', email, code })
    }
  }

  switch (progress.step) {
    case 'email':
      return (
        <EmailStep
          heading={t('signIn.welcome')}
          intro={t(wasRefused ? 'signIn.sessionEnded' : 'signIn.intro')}
          label={t('signIn.email')}
          email={email}
          onEmail={sendCode}
        >
          <PasskeyButton signIn={signIn.withPasskey} />
          <View className="mt-auto">
            <LegalLinks />
          </View>
        </EmailStep>
      )
    case 'code':
      return (
        <CodeStep email={email} onCode={tryCode} onResend={() => signIn.requestCode(email)}>
          <Button
            variant="link"
            label={t('signIn.changeEmail')}
            onPress={() => setProgress({ step: 'email', email })}
          />
        </CodeStep>
      )
    case 'profile':
      return (
        <ProfileStep
          email={email}
          code={progress.code}
          onCodeExpired={() => setProgress({ step: 'code', email })}
        />
      )
  }
}

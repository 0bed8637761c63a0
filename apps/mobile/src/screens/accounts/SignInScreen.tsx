import { useState } from 'react'
import { CodeStep } from '../../components/accounts/CodeStep'
import { EmailStep } from '../../components/accounts/EmailStep'
import { ProfileStep } from '../../components/accounts/ProfileStep'

type Progress =
  { step: 'email' | 'code'; email: string } | { step: 'profile'; email: string; code: string }

export function SignInScreen() {
  const [progress, setProgress] = useState<Progress>({ step: 'email', email: '' })
  const { email } = progress

  switch (progress.step) {
    case 'email':
      return <EmailStep email={email} onCodeSent={to => setProgress({ step: 'code', email: to })} />
    case 'code':
      return (
        <CodeStep
          email={email}
          onNewcomer={code => setProgress({ step: 'profile', email, code })}
          onChangeEmail={() => setProgress({ step: 'email', email })}
        />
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

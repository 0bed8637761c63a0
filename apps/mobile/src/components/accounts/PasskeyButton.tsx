import KeyRound from 'lucide-react-native/icons/key-round'
import { useTranslation } from 'react-i18next'
import { useAction } from '../../hooks/api/use-action'
import { supportsPasskeys } from '../../lib/passkeys'
import { Button } from '../ui/Button'

/** Draws nothing on a phone without passkeys. */
export function PasskeyButton({ signIn }: { signIn: () => Promise<unknown> }) {
  const { t } = useTranslation()
  const { run, isBusy } = useAction(signIn)
  if (!supportsPasskeys()) return null
  return (
    <Button
      variant="link"
      icon={KeyRound}
      label={t('signIn.withPasskey')}
      isBusy={isBusy}
      onPress={run}
    />
  )
}

import { scamSignIn } from '@whiskerhood/shared'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import { useTranslation } from 'react-i18next'
import { Notice } from '../ui/Notice'

/** Warns about a stranger's text that asks for money or a code. Otherwise it draws nothing. */
export function ScamCaution({ text }: { text: string }) {
  const { t } = useTranslation()
  const sign = scamSignIn(text)
  return sign && <Notice tone="warning" icon={ShieldAlert} text={t(`scams.${sign}`)} />
}

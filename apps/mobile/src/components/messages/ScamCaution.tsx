import { scamCautions, scamSignIn } from '@whiskerhood/shared'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import { useLanguage } from '../../hooks/use-language'
import { Notice } from '../ui/Notice'

/** Warns about a stranger's text that asks for money or a code. Otherwise it draws nothing. */
export function ScamCaution({ text }: { text: string }) {
  const language = useLanguage()
  const sign = scamSignIn(text)
  return sign && <Notice tone="warning" icon={ShieldAlert} text={scamCautions[sign][language]} />
}

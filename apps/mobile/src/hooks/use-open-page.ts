import { Linking } from 'react-native'
import { useDevice } from '../device/device'
import { showError } from '../store/overlays'
import { useLanguage } from './use-language'

/** Opens one of the server's web pages in the browser, in the app's language. */
export function useOpenPage() {
  const { serverUrl } = useDevice()
  const language = useLanguage()
  return (path: string) => Linking.openURL(`${serverUrl}${path}?lang=${language}`).catch(showError)
}

import { useDevice } from '../device/device'
import { openLink } from '../lib/open-link'
import { useLanguage } from './use-language'

/** Opens one of the server's web pages in the browser, in the app's language. */
export function useOpenPage() {
  const { serverUrl } = useDevice()
  const language = useLanguage()
  return (path: string) => openLink(`${serverUrl}${path}?lang=${language}`)
}

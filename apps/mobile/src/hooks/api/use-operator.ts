import { useQuery } from '@tanstack/react-query'
import type { LegalPage } from '@whiskerhood/shared'
import { Linking } from 'react-native'
import { useDevice } from '../../device/device'
import { api } from '../../lib/api'
import { keys } from '../../lib/queries/keys'
import { showError } from '../../store/overlays'
import { useLanguage } from '../use-language'

/** Where to write to whoever runs the server, once that is known. */
export const useContactEmail = () =>
  useQuery({ queryKey: keys.operator, queryFn: () => api.getOperator() }).data?.contactEmail

/** Opens the community rules or the privacy notice in the browser, in the app's language. */
export function useOpenLegalPage() {
  const { serverUrl } = useDevice()
  const language = useLanguage()
  return (page: LegalPage) =>
    Linking.openURL(`${serverUrl}/${page}?lang=${language}`).catch(showError)
}

import { useQuery } from '@tanstack/react-query'
import type { LegalPage } from '@whiskerhood/shared'
import { api } from '../../lib/api'
import { keys } from '../../lib/queries/keys'
import { useOpenPage } from '../use-open-page'

/** Where to write to whoever runs the server, once that is known. */
export const useContactEmail = () =>
  useQuery({ queryKey: keys.operator, queryFn: () => api.getOperator() }).data?.contactEmail

/** Opens the community rules or the privacy notice. */
export function useOpenLegalPage() {
  const openPage = useOpenPage()
  return (page: LegalPage) => openPage(`/${page}`)
}

import { api } from '../../lib/api'
import { keys } from '../../lib/queries/keys'
import { usePagedQuery } from './use-paged-query'

export const useMemberCats = (id: string, options: { enabled: boolean }) =>
  usePagedQuery(keys.cats.of(id), cursor => api.listMemberCats({ id, cursor }), options)

import { api } from '../../lib/api'
import { keys } from '../../lib/queries/keys'
import { invalidate } from '../../lib/queries/query-client'
import { useAction } from './use-action'
import { confidential } from './use-moderation'
import { usePagedQuery } from './use-paged-query'

export const useAdoptions = () =>
  usePagedQuery(keys.adoptions, cursor => api.listAdoptions({ cursor }), confidential)

export const useDecideAdoption = (id: string) =>
  useAction(({ isYes, reason }: { isYes: boolean; reason: string }) =>
    api.decideAdoption({ id, confirmed: isYes, reason }).finally(() => invalidate(keys.adoptions))
  )

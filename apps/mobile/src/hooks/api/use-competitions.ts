import { useQuery } from '@tanstack/react-query'
import type { CompetitionScope, Sent } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { api } from '../../lib/api'
import { removeFromLists } from '../../lib/queries/cache'
import { keys } from '../../lib/queries/keys'
import { invalidate } from '../../lib/queries/query-client'
import { useAction } from './use-action'
import { usePagedQuery } from './use-paged-query'

/** `all` includes drafts, and is for moderators. */
export const useCompetitions = (scope: CompetitionScope | 'all') =>
  usePagedQuery(
    keys.competitions.list(scope),
    cursor =>
      scope === 'all'
        ? api.listAllCompetitions({ cursor })
        : api.listCompetitions({ scope, cursor }),
    { staleTime: 0 }
  )

export const useCompetition = (id: string) =>
  useQuery({
    queryKey: keys.competitions.detail(id),
    queryFn: () => api.getCompetition({ id }),
    staleTime: 0,
  })

export function useSaveCompetition(isNew: boolean) {
  const { t } = useTranslation()
  return useAction(
    async (competition: Sent<'editCompetition'>) => {
      await (isNew ? api.createCompetition(competition) : api.editCompetition(competition))
      await invalidate(keys.competitions.all)
    },
    { done: t('competitionEditor.saved') }
  )
}

export const useAdvanceCompetition = () =>
  useAction(async (step: Sent<'advanceCompetition'>) => {
    await api.advanceCompetition(step)
    await invalidate(keys.competitions.all)
  })

export function useDeleteCompetition(id: string, onDeleted: () => void) {
  const { t } = useTranslation()
  return useAction(
    async (reason: string) => {
      await api.deleteCompetition({ id, reason })
      removeFromLists(keys.competitions.lists, id)
      onDeleted()
    },
    { done: t('competitionEditor.deleted') }
  )
}

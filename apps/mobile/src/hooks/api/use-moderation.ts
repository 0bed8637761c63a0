import { useQuery } from '@tanstack/react-query'
import type { CaseDecision, Me, MemberSummary } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { api } from '../../lib/api'
import { keys } from '../../lib/queries/keys'
import { invalidate } from '../../lib/queries/query-client'
import { useAction } from './use-action'
import { usePagedQuery } from './use-paged-query'

/** Colleagues change it at any moment, and it holds private things that a phone must not keep. */
export const confidential = { staleTime: 0, meta: { saved: 'never' } } as const

export const useOpenCases = () =>
  usePagedQuery(keys.moderation.open, cursor => api.listOpenCases({ cursor }), confidential)

export const useHiddenCases = () =>
  usePagedQuery(keys.moderation.hidden, cursor => api.listHiddenCases({ cursor }), confidential)

export const useSuspendedMembers = () =>
  usePagedQuery(keys.moderation.suspended, cursor => api.listSuspended({ cursor }), confidential)

export const useModerationLog = () =>
  usePagedQuery(keys.moderation.log, cursor => api.listModerationLog({ cursor }), confidential)

export const useCase = (id: string) =>
  useQuery({
    queryKey: keys.moderation.case(id),
    queryFn: () => api.getCase({ id }),
    ...confidential,
  })

export function useDecision(id: string, decision: CaseDecision) {
  const { t } = useTranslation()
  return useAction(
    async (reason: string) => {
      await api.decideCase({ id, decision, reason })
      void invalidate(keys.moderation.all)
      void invalidate(keys.posts.lists)
    },
    { done: t(`moderation.decisions.${decision}.done`) }
  )
}

export function useStatusChange({ id, displayName: name }: MemberSummary, status: Me['status']) {
  const { t } = useTranslation()
  return useAction(
    async (reason: string) => {
      await api.setMemberStatus({ id, status, reason })
      void invalidate(keys.moderation.all)
      void invalidate(keys.members.profile(id))
    },
    { done: t(`moderation.statuses.${status}.done`, { name }) }
  )
}

export const useSuspension = () =>
  useQuery({ queryKey: keys.suspension, queryFn: () => api.getSuspension(), staleTime: 0 })

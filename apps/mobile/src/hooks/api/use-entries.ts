import type { CompetitionDetail, Entry } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { api } from '../../lib/api'
import { lightTap } from '../../lib/haptics'
import { keys } from '../../lib/queries/keys'
import { invalidate } from '../../lib/queries/query-client'
import { enqueue, useQueued } from '../use-outbox'
import { useAction } from './use-action'
import { usePagedQuery } from './use-paged-query'

export const useGallery = (competitionId: string) =>
  usePagedQuery(
    keys.competitions.gallery(competitionId),
    cursor => api.listEntries({ competitionId, cursor }),
    { staleTime: 0 }
  )

export const useLeaderboard = (competitionId: string) =>
  usePagedQuery(
    keys.competitions.leaderboard(competitionId),
    cursor => api.listLeaderboard({ competitionId, cursor }),
    { staleTime: 0 }
  )

export const useUnsentEntries = (competitionId: string) =>
  useQueued('competitionEntry', entry => entry.competitionId === competitionId)

/** The member's vote for an entry. The server decides, so until it has the vote is only waiting. */
export function useVote({ id: competitionId, votedEntryId }: CompetitionDetail, entry: Entry) {
  const isVoted = votedEntryId === entry.id
  const isWaiting = useQueued('vote', vote => vote.entryId === entry.id).length > 0

  function toggle() {
    lightTap()
    return enqueue('vote', { competitionId, entryId: entry.id, isOn: !isVoted })
  }
  return { isVoted, isWaiting, toggle }
}

export function useWithdrawEntry({ id, catName }: Entry) {
  const { t } = useTranslation()
  return useAction(
    async () => {
      await api.withdrawEntry({ id })
      await invalidate(keys.competitions.all)
    },
    {
      question: {
        title: t('entries.withdrawTitle', { name: catName }),
        body: t('entries.withdrawBody'),
        confirmLabel: t('entries.withdraw'),
        isDestructive: true,
      },
      done: t('entries.removed'),
    }
  )
}

export function useRemoveEntry(id: string) {
  const { t } = useTranslation()
  return useAction(
    async (reason: string) => {
      await api.removeEntry({ id, reason })
      await invalidate(keys.competitions.all)
    },
    { done: t('entries.removed') }
  )
}

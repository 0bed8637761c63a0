import { useQuery } from '@tanstack/react-query'
import {
  MAX_PAGE_SIZE,
  type Area,
  type Clinic,
  type ClinicSort,
  type Input,
  type Sent,
} from '@whiskerhood/shared'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { api } from '../../lib/api'
import { removeFromLists } from '../../lib/queries/cache'
import { knownClinicsIn, setMyReview } from '../../lib/queries/clinic-cache'
import { keys } from '../../lib/queries/keys'
import { invalidate } from '../../lib/queries/query-client'
import { showError } from '../../store/overlays'
import { currentAccount, useMember } from '../../store/session'
import { enqueue, useQueued } from '../use-outbox'
import { useAction } from './use-action'
import { usePagedQuery, type PagedQuery } from './use-paged-query'

/** A vet is often needed away from home and without a signal, where no search has been saved. */
const orKnownClinics = (list: PagedQuery<Clinic>, area: Area, sort?: ClinicSort) =>
  list.error && !list.isLoaded ? { ...list, items: knownClinicsIn(area, sort) } : list

export function useClinics(area: Area, sort: ClinicSort) {
  const list = usePagedQuery(keys.clinics.list(area, sort), cursor =>
    api.listClinics({ ...area, sort, cursor })
  )
  return orKnownClinics(list, area, sort)
}

export function useClinicsOnMap(area: Area) {
  const list = usePagedQuery(keys.clinics.list(area, 'map'), cursor =>
    api.listClinics({ ...area, cursor, limit: MAX_PAGE_SIZE })
  )
  return orKnownClinics(list, area)
}

export const useClinic = (id: string) =>
  useQuery({
    queryKey: keys.clinics.detail(id),
    queryFn: () => api.getClinic({ id }),
    staleTime: 0,
  })

/** Everyone's reviews but the member's own, which comes with the clinic. */
export function useOthersReviews(clinicId: string) {
  const memberId = useMember()?.id
  const list = usePagedQuery(
    keys.clinics.reviews(clinicId),
    cursor => api.listReviews({ clinicId, cursor }),
    { staleTime: 0 }
  )
  const items = useMemo(
    () => list.items.filter(({ author }) => !author || author.id !== memberId),
    [list.items, memberId]
  )
  return { ...list, items }
}

export const useUnsentReview = (clinicId: string) =>
  useQueued('review', review => review.clinicId === clinicId).at(-1)

/** Queues the member's review, in place of any that is still unsent or was refused. */
export function useWriteReview(clinicId: string) {
  const unsent = useUnsentReview(clinicId)
  return async (review: Omit<Input<'writeReview'>, 'clinicId'>) => {
    const isQueued = await enqueue('review', { clinicId, ...review })
    if (isQueued && unsent) await currentAccount().outbox.discard(unsent.order).catch(showError)
    return isQueued
  }
}

export function useDeleteReview(clinicId: string) {
  const { t } = useTranslation()
  return useAction(
    async () => {
      await api.deleteReview({ clinicId })
      setMyReview(clinicId, null)
    },
    {
      question: {
        title: t('reviews.deleteTitle'),
        body: t('reviews.deleteBody'),
        confirmLabel: t('common.delete'),
        isDestructive: true,
      },
      done: t('reviews.deleted'),
    }
  )
}

export function useCorrectClinic() {
  const { t } = useTranslation()
  return useAction(
    async (clinic: Sent<'correctClinic'>) => {
      await api.correctClinic(clinic)
      await invalidate(keys.clinics.all)
    },
    { done: t('clinics.corrected') }
  )
}

export function useRemoveClinic(id: string, onRemoved: () => void) {
  const { t } = useTranslation()
  return useAction(
    async (reason: string) => {
      await api.removeClinic({ id, reason })
      removeFromLists(keys.clinics.lists, id)
      onRemoved()
    },
    { done: t('clinics.removed') }
  )
}

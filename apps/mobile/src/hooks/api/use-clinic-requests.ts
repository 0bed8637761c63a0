import { SAME_PLACE_KM, type Input } from '@whiskerhood/shared'
import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { i18n } from '../../i18n'
import { api } from '../../lib/api'
import { knownClinicsIn } from '../../lib/queries/clinic-cache'
import { keys } from '../../lib/queries/keys'
import { invalidate } from '../../lib/queries/query-client'
import { confirm } from '../../store/overlays'
import { enqueue, useQueued } from '../use-outbox'
import { useAction } from './use-action'
import { confidential } from './use-moderation'
import { usePagedQuery } from './use-paged-query'
import { useUnsentRows } from './use-unsent-rows'

/** The member's requests, with their unsent ones on top. */
export function useMyClinicRequests() {
  const list = usePagedQuery(
    keys.clinics.myRequests,
    cursor => api.listMyClinicRequests({ cursor }),
    { staleTime: 0 }
  )
  const unsent = useUnsentRows(useQueued('clinicRequest'), list.items)
  const items = useMemo(() => [...[...unsent].reverse(), ...list.items], [unsent, list.items])
  return { ...list, items }
}

export type ShownClinicRequest = ReturnType<typeof useMyClinicRequests>['items'][number]

/** Only the server compares names. Without it, any clinic known at that place is worth a look. */
async function warnOfDuplicate({ name, lat, lng }: Input<'requestClinic'>) {
  const found = await api.findSimilarClinics({ name, lat, lng }).catch(() => undefined)
  const [clinic] = found?.similar ?? knownClinicsIn({ lat, lng, radiusKm: SAME_PLACE_KM })
  if (!clinic) return undefined
  return i18n.t(found ? 'clinicRequests.similar' : 'clinicRequests.samePlace', {
    name: clinic.name,
    address: clinic.address,
  })
}

/** Queues a request, once the member has seen any clinic that it may duplicate. */
export async function sendClinicRequest(request: Input<'requestClinic'>): Promise<boolean> {
  const warning = await warnOfDuplicate(request)
  const isWanted =
    !warning ||
    (await confirm({
      title: i18n.t('clinicRequests.similarTitle'),
      body: warning,
      confirmLabel: i18n.t('clinicRequests.sendAnyway'),
    }))
  return isWanted && enqueue('clinicRequest', request)
}

export function useWithdrawClinicRequest(id: string) {
  const { t } = useTranslation()
  return useAction(
    () => api.withdrawClinicRequest({ id }).finally(() => invalidate(keys.clinics.myRequests)),
    {
      question: {
        title: t('clinicRequests.withdrawTitle'),
        body: t('clinicRequests.withdrawBody'),
        confirmLabel: t('clinicRequests.withdraw'),
        isDestructive: true,
      },
      done: t('clinicRequests.withdrawn'),
    }
  )
}

export const usePendingClinicRequests = () =>
  usePagedQuery(
    keys.clinics.pendingRequests,
    cursor => api.listPendingClinicRequests({ cursor }),
    confidential
  )

export const useDecideClinicRequest = (id: string) =>
  useAction(async ({ isYes, reason }: { isYes: boolean; reason: string }) => {
    const status = isYes ? 'approved' : 'rejected'
    await api
      .decideClinicRequest({ id, status, reason })
      // Also after a refusal, which means that another moderator got there first.
      .finally(() => invalidate(keys.clinics.all))
  })

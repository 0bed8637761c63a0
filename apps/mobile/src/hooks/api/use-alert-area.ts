import { useQuery } from '@tanstack/react-query'
import { snapToGrid, type Area } from '@whiskerhood/shared'
import { useTranslation } from 'react-i18next'
import { api } from '../../lib/api'
import { keys } from '../../lib/queries/keys'
import { invalidate } from '../../lib/queries/query-client'
import { useMember } from '../../store/session'
import { useAction } from './use-action'

export const useAlertArea = () =>
  useQuery({
    queryKey: keys.alertArea,
    queryFn: () => api.getAlertArea(),
    enabled: useMember() !== null,
  })

export function useSetAlertArea() {
  const { t } = useTranslation()
  return useAction(
    async (area: Area) => {
      await api.setAlertArea({ ...snapToGrid(area), radiusKm: area.radiusKm })
      await invalidate(keys.alertArea)
    },
    { done: t('alertArea.saved') }
  )
}

export function useRemoveAlertArea() {
  const { t } = useTranslation()
  return useAction(
    async () => {
      await api.removeAlertArea()
      await invalidate(keys.alertArea)
    },
    { done: t('alertArea.removed') }
  )
}

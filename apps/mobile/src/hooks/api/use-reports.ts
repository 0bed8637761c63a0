import type { Sent } from '@whiskerhood/shared'
import { randomUUID } from 'expo-crypto'
import Flag from 'lucide-react-native/icons/flag'
import { useTranslation } from 'react-i18next'
import { api } from '../../lib/api'
import { useOverlays, type MenuItem, type ReportRequest } from '../../store/overlays'
import { useAsWriter } from '../use-as-member'
import { useAction } from './use-action'

/** Opens the report sheet for an item. A guest signs in first. */
export function useReport(request: ReportRequest) {
  const { t } = useTranslation()
  const asWriter = useAsWriter()
  const open = () =>
    asWriter(() => useOverlays.setState({ report: { ...request, id: randomUUID() } }))
  const menuItem: MenuItem = {
    label: t(`reports.actions.${request.targetType}`),
    icon: Flag,
    onPress: open,
  }
  return { open, menuItem }
}

export function useSendReport(onHidden: ReportRequest['onHidden']) {
  const { t } = useTranslation()
  return useAction(
    async (report: Sent<'createReport'>) => {
      if ((await api.createReport(report)).targetHidden) onHidden?.()
    },
    { done: t('reports.sent') }
  )
}

import { useQuery } from '@tanstack/react-query'
import { useDevice } from '../device/device'
import { keys } from '../lib/queries/keys'
import { queryClient } from '../lib/queries/query-client'
import { currentAccount } from '../store/session'

/** Whether the phone shows the app's notifications. It is read again on each return to the app. */
export function usePushPermission() {
  const { push } = useDevice()
  const { data: permission } = useQuery({
    queryKey: keys.pushPermission,
    queryFn: () => push.permission(),
    staleTime: 0,
    meta: { saved: 'never' },
  })
  async function ask(): Promise<void> {
    queryClient.setQueryData(keys.pushPermission, await push.register())
    currentAccount().cats.setReminders()
  }
  return { permission, ask }
}

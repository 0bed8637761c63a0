import { useEffect, type PropsWithChildren } from 'react'
import { useDevice } from '../device/device'
import { useFreshMember } from '../hooks/api/use-account'
import { watchConnection } from '../lib/connection'
import { queryClient } from '../lib/queries/query-client'
import { restoreSession } from '../lib/session'
import { useSession } from '../store/session'

/** Opens the account that was last signed in, and shows its children once it is open. */
export function SessionProvider({ children }: PropsWithChildren) {
  const device = useDevice()
  const account = useSession(state => state.account)
  useFreshMember()

  useEffect(() => {
    void restoreSession(device)
    return watchConnection(device.serverUrl)
  }, [device])

  // Screens stay mounted through a change of account, and have by now redrawn for the new one.
  useEffect(() => {
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false })
  }, [account])

  return account && children
}

import { useMutation } from '@tanstack/react-query'
import { useEffect, type PropsWithChildren } from 'react'
import { FailedStart } from '../components/accounts/FailedStart'
import { useDevice } from '../device/device'
import { useFreshMember } from '../hooks/api/use-account'
import { watchConnection } from '../lib/connection'
import { usePicking } from '../lib/photos/picker'
import { queryClient } from '../lib/queries/query-client'
import { restoreSession } from '../lib/session'
import { useSession } from '../store/session'

/** Opens the account that was last signed in, and shows its children once it is open. */
export function SessionProvider({ children }: PropsWithChildren) {
  const device = useDevice()
  const account = useSession(state => state.account)
  const { mutate: restore, isError } = useMutation({ mutationFn: restoreSession })
  useFreshMember()

  useEffect(() => {
    // Android can rebuild the screens and keep this JavaScript. A picker left open never answers.
    usePicking.setState(null, true)
    restore(device)
    return watchConnection(device.serverUrl)
  }, [device, restore])

  // Screens stay mounted through a change of account, and have by now redrawn for the new one.
  useEffect(() => {
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false })
  }, [account])

  if (account) return children
  return isError && <FailedStart onRetry={() => restore(device)} />
}

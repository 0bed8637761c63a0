import { StackActions, useNavigation, useRoute } from '@react-navigation/native'
import { useEffect, useState, type PropsWithChildren } from 'react'
import { ScreenBoundary } from '../components/ui/ScreenBoundary'
import { useMember } from '../store/session'

/** After a refused token, a screen waits for the member who had it open. For any other it closes. */
export function Personal({ children }: PropsWithChildren) {
  const navigation = useNavigation()
  const { key } = useRoute()
  const memberId = useMember()?.id
  const [ownerId, setOwnerId] = useState(memberId)
  if (memberId && !ownerId) setOwnerId(memberId)
  const isAnothers = Boolean(memberId && ownerId && memberId !== ownerId)

  useEffect(() => {
    if (!isAnothers) return
    // With a source and a target, it is this screen that goes, and not the top one.
    navigation.dispatch({ ...StackActions.pop(), source: key, target: navigation.getState()?.key })
  }, [isAnothers, navigation, key])

  return isAnothers ? null : <ScreenBoundary>{children}</ScreenBoundary>
}

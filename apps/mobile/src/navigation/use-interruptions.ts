import { NavigationContainerRefContext, useLinkTo, useNavigation } from '@react-navigation/native'
import { use, useEffect, useState } from 'react'
import { Linking } from 'react-native'
import { useDevice } from '../device/device'
import { closeOverlays } from '../store/overlays'
import { useSession } from '../store/session'

/**
 * A tapped notification, a link or a refused token opens a screen wherever the person is, and
 * nothing that lay over the last one may cover it. One that comes as the app starts waits for the screens.
 */
export function useInterruptions(): void {
  const { push } = useDevice()
  const navigation = useNavigation()
  const linkTo = useLinkTo()
  const wasRefused = useSession(state => state.wasRefused)
  const container = use(NavigationContainerRefContext)
  const [isReady, setIsReady] = useState(() => container?.isReady())
  useEffect(() => container?.addListener('ready', () => setIsReady(true)), [container])

  useEffect(() => {
    if (!isReady) return
    return push.onMessage(({ link }) => {
      closeOverlays()
      linkTo(link)
    })
  }, [isReady, push, linkTo])

  // The navigation container opens the link itself.
  useEffect(() => {
    const links = Linking.addEventListener('url', closeOverlays)
    return () => links.remove()
  }, [])

  useEffect(() => {
    if (!isReady || !wasRefused) return
    closeOverlays()
    navigation.navigate('SignIn')
  }, [isReady, wasRefused, navigation])
}

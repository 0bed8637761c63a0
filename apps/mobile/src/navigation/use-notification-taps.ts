import { NavigationContainerRefContext, useLinkTo } from '@react-navigation/native'
import { use, useEffect, useState } from 'react'
import { useDevice } from '../device/device'

/** Opens what a tapped notification is about. A tap that started the app waits for the screens. */
export function useNotificationTaps(): void {
  const { push } = useDevice()
  const linkTo = useLinkTo()
  const container = use(NavigationContainerRefContext)
  const [isReady, setIsReady] = useState(() => container?.isReady())

  useEffect(() => container?.addListener('ready', () => setIsReady(true)), [container])
  useEffect(
    () => (isReady ? push.onMessage(({ link }) => linkTo(link)) : undefined),
    [isReady, push, linkTo]
  )
}

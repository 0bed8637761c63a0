import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { useNavigation } from '@react-navigation/native'
import { useEffect, type PropsWithChildren } from 'react'
import { View } from 'react-native'
import { ViewerHost } from '../components/photos/ViewerHost'
import { ReportHost } from '../components/reports/ReportHost'
import { DialogHost } from '../components/ui/DialogHost'
import { MenuHost } from '../components/ui/MenuHost'
import { useIsSheetOpen } from '../components/ui/Sheet'
import { ToastHost } from '../components/ui/ToastHost'
import { useSession } from '../store/session'
import { useNotificationTaps } from './use-notification-taps'

/** Surrounds every screen: the overlays, and what must navigate wherever the person is. */
export function RootLayout({ children }: PropsWithChildren) {
  const navigation = useNavigation()
  const wasRefused = useSession(state => state.wasRefused)
  const isCovered = useIsSheetOpen()
  useNotificationTaps()

  useEffect(() => {
    if (wasRefused) navigation.navigate('SignIn')
  }, [wasRefused, navigation])

  return (
    <>
      <BottomSheetModalProvider>
        <View className="flex-1" collapsable={false} aria-hidden={isCovered}>
          {children}
        </View>
        <MenuHost />
        <ReportHost />
      </BottomSheetModalProvider>
      <ViewerHost />
      <DialogHost />
      <ToastHost />
    </>
  )
}

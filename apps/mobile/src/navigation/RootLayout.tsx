import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { type PropsWithChildren } from 'react'
import { View } from 'react-native'
import { ViewerHost } from '../components/photos/ViewerHost'
import { ReportHost } from '../components/reports/ReportHost'
import { DialogHost } from '../components/ui/DialogHost'
import { MenuHost } from '../components/ui/MenuHost'
import { ToastHost } from '../components/ui/ToastHost'
import { useOpenSheets } from '../store/overlays'
import { useInterruptions } from './use-interruptions'

/** Surrounds every screen: the overlays, and what must navigate wherever the person is. */
export function RootLayout({ children }: PropsWithChildren) {
  const isCovered = useOpenSheets(sheets => sheets.length > 0)
  useInterruptions()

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

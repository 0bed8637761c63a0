import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet'
import { createContext, useEffect, useRef, type PropsWithChildren } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDevice } from '../../device/device'
import { useOpenSheets } from '../../store/overlays'
import { motion } from '../../theme/tokens'
import { Text } from './Text'

export const InsideSheet = createContext(false)

// The library's own three parts are read aloud in English, whatever the language.
function Backdrop(props: BottomSheetBackdropProps) {
  const { t } = useTranslation()
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      accessibilityLabel={t('common.close')}
      accessibilityHint={t('common.close')}
    />
  )
}

const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View style={style} className="rounded-t-sheet bg-card" />
)

const Handle = () => <View className="my-2.5 h-1 w-10 self-center rounded-full bg-outline" />

interface Props extends PropsWithChildren {
  /** A sheet with a title is a padded column. One without holds edge-to-edge rows. */
  title?: string
  onClose: () => void
}

/** A bottom sheet that is open for as long as it is rendered. */
export function Sheet({ title, onClose, children }: Props) {
  const { interceptBack } = useDevice()
  const { top, bottom } = useSafeAreaInsets()
  const modal = useRef<BottomSheetModal>(null)

  useEffect(() => {
    Keyboard.dismiss()
    modal.current?.present()
  }, [])
  useEffect(() => {
    useOpenSheets.setState(sheets => [...sheets, onClose], true)
    return () => useOpenSheets.setState(sheets => sheets.filter(each => each !== onClose), true)
  }, [onClose])
  useEffect(() => interceptBack(onClose), [interceptBack, onClose])

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={top + 24}
      keyboardBlurBehavior="restore"
      animationConfigs={{ duration: motion.usual }}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      // A sheet that was unmounted reports here too, late, when another may have opened.
      onDismiss={() => modal.current && onClose()}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <InsideSheet value>
          <View
            onAccessibilityEscape={onClose}
            className={title && 'gap-4 px-4'}
            style={{ paddingBottom: bottom + 16 }}
          >
            {title && (
              <Text role="heading" variant="header">
                {title}
              </Text>
            )}
            {children}
          </View>
        </InsideSheet>
      </BottomSheetScrollView>
    </BottomSheetModal>
  )
}

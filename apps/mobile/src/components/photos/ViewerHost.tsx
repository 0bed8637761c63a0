import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { useDevice } from '../../device/device'
import { usePhotoSource } from '../../hooks/use-photos'
import { dismiss, useOverlays } from '../../store/overlays'
import { palettes } from '../../theme/tokens'
import { IconButton } from '../ui/IconButton'
import { Text } from '../ui/Text'

const backgroundColor = `${palettes.dark.scrim}99`

const close = () => dismiss('viewer')

function TopBar({ imageIndex }: { imageIndex: number }) {
  const { t } = useTranslation()
  const total = useOverlays(state => state.viewer?.photos.length)
  return (
    <View
      className="flex-row items-center px-1"
      style={{ backgroundColor, paddingTop: useSafeAreaInsets().top }}
    >
      <IconButton icon={X} label={t('common.close')} color="on-scrim" onPress={close} />
      <Text variant="bodyStrong" color="on-scrim">
        {t('photos.position', { number: imageIndex + 1, total })}
      </Text>
    </View>
  )
}

function Caption({ imageIndex }: { imageIndex: number }) {
  const alt = useOverlays(state => state.viewer?.photos[imageIndex]?.alt)
  const { bottom } = useSafeAreaInsets()
  if (!alt) return null
  return (
    <View className="px-4 pt-4" style={{ backgroundColor, paddingBottom: bottom + 16 }}>
      <Text variant="small" color="on-scrim" numberOfLines={6}>
        {alt}
      </Text>
    </View>
  )
}

export function ViewerHost() {
  const { PhotoViewer } = useDevice()
  const sourceOf = usePhotoSource()
  const viewer = useOverlays(state => state.viewer)
  if (!viewer) return null
  return (
    <PhotoViewer
      photos={viewer.photos.map(photo => sourceOf(photo, 'display'))}
      firstIndex={viewer.firstIndex}
      onClose={close}
      Header={TopBar}
      Footer={Caption}
    />
  )
}

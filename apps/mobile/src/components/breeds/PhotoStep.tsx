import type { CameraView } from 'expo-camera'
import { launchImageLibraryAsync } from 'expo-image-picker'
import { openSettings } from 'expo-linking'
import Camera from 'lucide-react-native/icons/camera'
import Images from 'lucide-react-native/icons/images'
import { useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { CameraAccess } from '../../hooks/use-camera-access'
import { showError, showToast } from '../../store/overlays'
import { Button } from '../ui/Button'
import { EmptyState } from '../ui/EmptyState'
import { Screen } from '../ui/Screen'
import { KnownBreeds } from './KnownBreeds'
import { Viewfinder } from './Viewfinder'

interface Props {
  access: CameraAccess
  onPhoto: (uri: string) => void
}

export function PhotoStep({ access, onPhoto }: Props) {
  const { t } = useTranslation()
  const camera = useRef<CameraView>(null)
  const [status, setStatus] = useState<'starting' | 'ready' | 'taking' | 'broken'>('starting')
  const hasCamera = access !== 'denied' && status !== 'broken'

  async function takePhoto() {
    if (!camera.current) return
    setStatus('taking')
    try {
      onPhoto((await camera.current.takePictureAsync()).uri)
    } catch {
      setStatus('ready')
      showToast(t('detector.notTaken'))
    }
  }

  async function pickPhoto() {
    const { assets } = await launchImageLibraryAsync()
    if (assets?.[0]) onPhoto(assets[0].uri)
  }

  const footer = (
    <View className="flex-row flex-wrap gap-3">
      <Button
        variant={hasCamera ? 'outline' : 'primary'}
        icon={Images}
        label={t('photos.gallery')}
        className="grow"
        onPress={() => pickPhoto().catch(showError)}
      />
      {hasCamera && (
        <Button
          icon={Camera}
          label={t('detector.take')}
          className="shrink grow"
          isDisabled={status === 'starting'}
          isBusy={status === 'taking'}
          onPress={takePhoto}
        />
      )}
    </View>
  )

  return (
    <Screen title={t('detector.title')} footer={footer} scrolls>
      {hasCamera ? (
        <Viewfinder
          ref={camera}
          isAllowed={access === 'granted'}
          onReady={() => setStatus(before => (before === 'starting' ? 'ready' : before))}
          onBroken={() => setStatus('broken')}
        />
      ) : access === 'denied' ? (
        <EmptyState scene="nap" title={t('photos.cameraOffTitle')} body={t('photos.cameraOffBody')}>
          <Button
            variant="outline"
            label={t('common.openSettings')}
            onPress={() => openSettings().catch(showError)}
          />
        </EmptyState>
      ) : (
        <EmptyState
          scene="yarn"
          title={t('detector.brokenTitle')}
          body={t('detector.brokenBody')}
        />
      )}
      <KnownBreeds />
    </Screen>
  )
}

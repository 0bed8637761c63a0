import type { PhotoVisibility } from '@whiskerhood/shared'
import { clsx } from 'clsx'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import ArrowRight from 'lucide-react-native/icons/arrow-right'
import Camera from 'lucide-react-native/icons/camera'
import Captions from 'lucide-react-native/icons/captions'
import Images from 'lucide-react-native/icons/images'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import type { AnyPhoto } from '../../lib/photos/local-photos'
import { pickPhotos, usePicking, type PhotoSource } from '../../lib/photos/picker'
import { showMenu } from '../../store/overlays'
import { currentAccount } from '../../store/session'
import { Button } from '../ui/Button'
import { Text } from '../ui/Text'
import { DescriptionSheet } from './DescriptionSheet'
import { TrayTile } from './TrayTile'

const sourceIcons = { camera: Camera, gallery: Images }

interface Props {
  photos: AnyPhoto[]
  max: number
  visibility?: PhotoVisibility
  onChange: (photos: AnyPhoto[]) => void
}

/** The photos of a form: add, reorder, describe and remove them, while each uploads by itself. */
export function PhotoTray({ photos, max, visibility = 'public', onChange }: Props) {
  const { t } = useTranslation()
  const picking = usePicking()
  const [described, setDescribed] = useState<AnyPhoto>()

  async function add(source: PhotoSource) {
    const picked = await pickPhotos(source, { limit: max - photos.length, visibility })
    if (picked.length > 0) onChange([...photos, ...picked])
  }

  function remove(photo: AnyPhoto) {
    onChange(photos.filter(other => other !== photo))
    void currentAccount().photos.release([photo])
  }

  function openMenu(photo: AnyPhoto, index: number) {
    const others = photos.filter(other => other !== photo)
    const moveTo = (place: number) => () =>
      onChange([...others.slice(0, place), photo, ...others.slice(place)])
    showMenu([
      { label: t('photos.describe'), icon: Captions, onPress: () => setDescribed(photo) },
      index > 0 && { label: t('photos.moveEarlier'), icon: ArrowLeft, onPress: moveTo(index - 1) },
      index < others.length && {
        label: t('photos.moveLater'),
        icon: ArrowRight,
        onPress: moveTo(index + 1),
      },
    ])
  }

  function describe(alt: string | null) {
    onChange(photos.map(photo => (photo.id === described?.id ? { ...photo, alt } : photo)))
    setDescribed(undefined)
  }

  return (
    // Nothing may change while new photos are converted, or adding them would undo it.
    <View className={clsx('gap-2', picking && 'pointer-events-none')}>
      {photos.length > 0 && (
        <>
          <View className="-m-1 flex-row flex-wrap">
            {photos.map((photo, index) => (
              <View key={photo.id} className="w-1/2 p-1">
                <TrayTile
                  photo={photo}
                  number={index + 1}
                  onPress={() => openMenu(photo, index)}
                  onRemove={() => remove(photo)}
                />
              </View>
            ))}
          </View>
          {max > 1 && (
            <Text variant="small" color="muted">
              {t('photos.trayHint')}
            </Text>
          )}
        </>
      )}
      {photos.length < max && (
        <View className="flex-row flex-wrap gap-2">
          {(['camera', 'gallery'] as const).map(source => (
            <Button
              key={source}
              variant="outline"
              className="grow"
              icon={sourceIcons[source]}
              label={t(`photos.${source}`)}
              isBusy={picking === source}
              onPress={() => add(source)}
            />
          ))}
        </View>
      )}
      {described && <DescriptionSheet alt={described.alt} onDone={describe} />}
    </View>
  )
}

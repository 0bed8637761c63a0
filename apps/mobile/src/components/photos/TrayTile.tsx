import RotateCw from 'lucide-react-native/icons/rotate-cw'
import X from 'lucide-react-native/icons/x'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { useEarlyUpload } from '../../hooks/use-photos'
import type { AnyPhoto } from '../../lib/photos/local-photos'
import { Icon } from '../ui/Icon'
import { Tag } from '../ui/Tag'
import { Text } from '../ui/Text'
import { PhotoImage } from './PhotoImage'

interface Props {
  photo: AnyPhoto
  number: number
  onPress: () => void
  onRemove: () => void
}

export function TrayTile({ photo, number, onPress, onRemove }: Props) {
  const { t } = useTranslation()
  const { fraction, hasFailed, retry } = useEarlyUpload(photo)
  const percent = Math.round((fraction ?? 0) * 100)

  return (
    <View className="aspect-[4/3] overflow-hidden rounded-control bg-track">
      <Pressable
        role="button"
        aria-label={t('photos.options', { number })}
        onPress={onPress}
        className="flex-1 items-start p-2 active:opacity-80"
      >
        <PhotoImage photo={photo} />
        {photo.alt && <Tag tone="highlight" label={t('photos.altBadge')} />}
      </Pressable>

      {fraction !== undefined && (
        <View
          accessible
          role="progressbar"
          aria-label={t('photos.uploading', { number })}
          aria-valuenow={percent}
          className="absolute inset-x-2 bottom-2 h-1.5 overflow-hidden rounded-full bg-scrim/50"
        >
          <View className="h-full bg-primary" style={{ width: `${percent}%` }} />
        </View>
      )}
      {hasFailed && (
        <Pressable
          role="button"
          aria-label={t('photos.retry', { number })}
          onPress={retry}
          className="absolute inset-x-0 bottom-0 min-h-11 flex-row items-center justify-center gap-2 bg-danger active:opacity-80"
        >
          <Icon of={RotateCw} size={16} color="card" />
          <Text variant="smallStrong" color="card">
            {t('common.retry')}
          </Text>
        </Pressable>
      )}

      <Pressable
        role="button"
        aria-label={t('photos.remove', { number })}
        onPress={onRemove}
        className="absolute right-0 top-0 h-11 w-11 items-center justify-center active:opacity-60"
      >
        <View className="rounded-full bg-scrim/60 p-1.5">
          <Icon of={X} size={16} color="on-scrim" />
        </View>
      </Pressable>
    </View>
  )
}

import type { Entry } from '@whiskerhood/shared'
import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { viewPhotos } from '../../store/overlays'
import { PhotoImage } from '../photos/PhotoImage'

export function EntryPhoto({ entry, className }: { entry: Entry; className?: string }) {
  const { t } = useTranslation()
  return (
    <Pressable
      role="button"
      aria-label={entry.photo.alt ?? t('entries.photoOf', { name: entry.catName })}
      onPress={() => viewPhotos([entry.photo])}
      className={clsx('aspect-square overflow-hidden bg-track active:opacity-80', className)}
    >
      <PhotoImage photo={entry.photo} />
    </Pressable>
  )
}

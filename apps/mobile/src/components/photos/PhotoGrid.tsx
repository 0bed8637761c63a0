import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import type { AnyPhoto } from '../../lib/photos/local-photos'
import { viewPhotos } from '../../store/overlays'
import { PhotoImage } from './PhotoImage'

/** For one to four photos: the places in each column, top to bottom. */
const columnsByCount = [
  [],
  [[0]],
  [[0], [1]],
  [[0], [1, 2]],
  [
    [0, 2],
    [1, 3],
  ],
]

/** A single photo keeps its shape, within what a feed can show. */
export function aspectRatioOf([first, ...others]: AnyPhoto[]): number {
  if (!first || others.length > 0) return others.length === 3 ? 4 / 3 : 5 / 3
  return Math.min(Math.max(first.width / first.height, 4 / 5), 2)
}

export function PhotoGrid({ photos }: { photos: AnyPhoto[] }) {
  const { t } = useTranslation()
  const total = photos.length
  if (total === 0) return null

  function tile(index: number) {
    const photo = photos[index]
    return (
      photo && (
        <Pressable
          key={index}
          role="button"
          aria-label={photo.alt ?? t('photos.position', { number: index + 1, total })}
          onPress={() => viewPhotos(photos, index)}
          className="flex-1 bg-track active:opacity-80"
        >
          <PhotoImage photo={photo} />
        </Pressable>
      )
    )
  }

  return (
    <View
      className="w-full flex-row gap-[3px] overflow-hidden rounded-control"
      style={{ aspectRatio: aspectRatioOf(photos) }}
    >
      {columnsByCount[total]?.map((places, column) => (
        <View
          key={column}
          className="gap-[3px]"
          style={{ flex: total === 3 && column === 0 ? 1.75 : 1 }}
        >
          {places.map(tile)}
        </View>
      ))}
    </View>
  )
}

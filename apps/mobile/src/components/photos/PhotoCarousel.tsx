import { clsx } from 'clsx'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import {
  Pressable,
  ScrollView,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
} from 'react-native'
import type { AnyPhoto } from '../../lib/photos/local-photos'
import { PhotoImage } from './PhotoImage'

const aspectRatio = 8 / 5

interface Props {
  photos: AnyPhoto[]
  size?: 'thumb' | 'display'
  onPress: (index: number) => void
}

/** Photos to swipe through. Only the first is fetched until someone does. */
export function PhotoCarousel({ photos, size, onPress }: Props) {
  const { t } = useTranslation()
  const [width, setWidth] = useState(useWindowDimensions().width)
  const [shown, setShown] = useState(0)
  const [lastFetched, setLastFetched] = useState(0)
  const total = photos.length

  function follow({ contentOffset, layoutMeasurement }: NativeScrollEvent) {
    const index = Math.round(contentOffset.x / Math.max(1, layoutMeasurement.width))
    setShown(index)
    setLastFetched(last => Math.max(last, index + 1))
  }

  return (
    <View
      className="w-full bg-track"
      style={{ aspectRatio }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      <ScrollView
        horizontal
        pagingEnabled
        scrollEnabled={total > 1}
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={event => follow(event.nativeEvent)}
      >
        {photos.map((photo, index) => (
          <Pressable
            key={photo.id}
            role="button"
            aria-label={photo.alt ?? t('photos.position', { number: index + 1, total })}
            onPress={() => onPress(index)}
            className="active:opacity-90"
            style={{ width, aspectRatio }}
          >
            {index <= lastFetched && <PhotoImage photo={photo} size={size} />}
          </Pressable>
        ))}
      </ScrollView>
      {total > 1 && (
        <View className="pointer-events-none absolute bottom-2 flex-row gap-1 self-center rounded-full bg-scrim/30 p-1">
          {photos.map(({ id }, index) => (
            <View
              key={id}
              className={clsx(
                'h-1.5 rounded-full',
                index === shown ? 'w-3.5 bg-on-scrim' : 'w-1.5 bg-on-scrim/60'
              )}
            />
          ))}
        </View>
      )}
    </View>
  )
}

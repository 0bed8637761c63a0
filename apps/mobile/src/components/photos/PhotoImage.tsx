import { Image } from 'expo-image'
import { StyleSheet } from 'react-native'
import { usePhotoSource } from '../../hooks/use-photos'
import { isLocal, type AnyPhoto } from '../../lib/photos/local-photos'

interface Props {
  photo: AnyPhoto
  size?: 'thumb' | 'display'
}

/** Fills its parent, which gives it its size and its label. */
export const PhotoImage = ({ photo, size = 'thumb' }: Props) => (
  <Image
    source={usePhotoSource()(photo, size)}
    placeholder={isLocal(photo) ? undefined : { blurhash: photo.blurhash }}
    placeholderContentFit="cover"
    // A recycled row shows the placeholder, never the photo of the row that it was before.
    recyclingKey={photo.id}
    accessibilityLabel=""
    style={StyleSheet.absoluteFill}
  />
)

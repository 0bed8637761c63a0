import ImageViewing from 'react-native-image-viewing'
import type { PhotoViewerProps } from '../src/device/photo-viewer'

/**
 * Android's Image sends headers, and so the token for a private photo, only from a list of sources.
 * The viewer hands it each photo as it is, but reads `uri` and `headers` from the photo itself too.
 */
const asSourceList = (photo: PhotoViewerProps['photos'][number]) => Object.assign([photo], photo)

export const PhotoViewer = ({ photos, firstIndex, onClose, Header, Footer }: PhotoViewerProps) => (
  <ImageViewing
    visible
    images={photos.map(asSourceList)}
    imageIndex={firstIndex}
    onRequestClose={onClose}
    HeaderComponent={Header}
    FooterComponent={Footer}
  />
)

import ImageViewing from 'react-native-image-viewing'
import type { PhotoViewerProps } from '../src/device/photo-viewer'

export const PhotoViewer = ({ photos, firstIndex, onClose, Header, Footer }: PhotoViewerProps) => (
  <ImageViewing
    visible
    images={photos}
    imageIndex={firstIndex}
    onRequestClose={onClose}
    HeaderComponent={Header}
    FooterComponent={Footer}
  />
)

import type { PhotoViewerProps } from '@whiskerhood/mobile/src/device/photo-viewer'
import { Image } from 'expo-image'
import { useState, type CSSProperties, type MouseEvent } from 'react'
import { Modal, StyleSheet } from 'react-native'

const bar: CSSProperties = { position: 'absolute', left: 0, right: 0 }

const arrow: CSSProperties = {
  position: 'absolute',
  top: '50%',
  width: 44,
  height: 44,
  borderRadius: 22,
  background: '#0009',
  color: 'white',
  fontSize: 24,
}

/** A mouse cannot swipe or pinch: arrows turn the page, and a double click zooms. */
export function PhotoViewer({ photos, firstIndex, onClose, Header, Footer }: PhotoViewerProps) {
  const [index, setIndex] = useState(firstIndex)
  const [zoomOrigin, setZoomOrigin] = useState<string>()
  const originAt = ({ clientX, clientY }: MouseEvent) => `${clientX}px ${clientY}px`

  function turnTo(next: number) {
    setZoomOrigin(undefined)
    setIndex(next)
  }

  return (
    <Modal aria-label="Photos" onRequestClose={onClose}>
      <div style={{ position: 'fixed', inset: 0, overflow: 'hidden', background: 'black' }}>
        <div
          onDoubleClick={event => setZoomOrigin(zoomOrigin ? undefined : originAt(event))}
          onMouseMove={event => zoomOrigin && setZoomOrigin(originAt(event))}
          style={{ height: '100%', scale: zoomOrigin ? '2.5' : '1', transformOrigin: zoomOrigin }}
        >
          <Image
            source={photos[index]}
            accessibilityLabel=""
            contentFit="contain"
            style={StyleSheet.absoluteFill}
          />
        </div>
        <div style={{ ...bar, top: 0 }}>
          <Header imageIndex={index} />
        </div>
        <div style={{ ...bar, bottom: 0 }}>
          <Footer imageIndex={index} />
        </div>
        {index > 0 && (
          <button
            aria-label="Previous"
            style={{ ...arrow, left: 8 }}
            onClick={() => turnTo(index - 1)}
          >
            ‹
          </button>
        )}
        {index < photos.length - 1 && (
          <button
            aria-label="Next"
            style={{ ...arrow, right: 8 }}
            onClick={() => turnTo(index + 1)}
          >
            ›
          </button>
        )}
      </div>
    </Modal>
  )
}

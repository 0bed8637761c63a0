import './map.css'
import type { MapMarker, MapProps } from '@whiskerhood/mobile/src/device/map'
import { useEffect, useEffectEvent, useImperativeHandle, useState } from 'react'
import { StyleSheet, View } from 'react-native'
import { cameraOver, toScreen, viewportOf, zoom, type Camera, type Size } from './camera'
import { MapCanvas } from './MapCanvas'

const SETTLE_MS = 60

function Marker({ marker, camera }: { marker: MapMarker; camera: Camera }) {
  const { point, label, view, anchor, onPress } = marker
  const [left, top] = toScreen(camera, point)
  const Tag = onPress ? 'button' : 'figure'
  return (
    <Tag aria-label={label} className={`marker ${anchor}`} style={{ left, top }} onClick={onPress}>
      {view}
    </Tag>
  )
}

/** Stands in for Google Maps with no network: real towns and distances, on invented streets. */
export function DrawnMap({ ref, startsAt, markers, onSettle, ...ground }: MapProps) {
  const [camera, setCamera] = useState<Camera>()
  useImperativeHandle(
    ref,
    () => ({
      show: area => setCamera(current => current && cameraOver(area, current)),
    }),
    []
  )

  const settle = useEffectEvent(() => camera && onSettle?.(viewportOf(camera)))
  useEffect(() => {
    const timer = setTimeout(() => settle(), SETTLE_MS)
    return () => clearTimeout(timer)
  }, [camera])

  function resize({ width, height }: Size) {
    // A screen that lies under another measures nothing.
    if (width === 0 || height === 0) return
    const size = { width, height }
    setCamera(current => (current ? { ...current, ...size } : cameraOver(startsAt, size)))
  }

  return (
    <View style={StyleSheet.absoluteFill} onLayout={event => resize(event.nativeEvent.layout)}>
      {camera && (
        <div className="drawn-map">
          <MapCanvas {...ground} camera={camera} onMove={setCamera} />
          {markers?.map(marker => (
            <Marker key={marker.key} marker={marker} camera={camera} />
          ))}
          {ground.onPress && (
            <div className="zoom">
              <button aria-label="Zoom in" onClick={() => setCamera(zoom(camera, 2))}>
                +
              </button>
              <button aria-label="Zoom out" onClick={() => setCamera(zoom(camera, 0.5))}>
                −
              </button>
            </div>
          )}
          <small>Preview map, invented streets</small>
        </div>
      )}
    </View>
  )
}

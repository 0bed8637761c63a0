import type { MapProps } from '@whiskerhood/mobile/src/device/map'
import { useLayoutEffect, useRef, type PointerEvent } from 'react'
import { pan, pixelsPerKm, pointAt, toScreen, zoom, type Camera, type Pair } from './camera'
import { mapColors } from './colors'
import { drawPlaceNames } from './place-names'
import { drawScenery } from './scenery'

/** A press that moves less than this is a tap. */
const TAP_PIXELS = 5

interface Props extends Pick<MapProps, 'scheme' | 'circle' | 'tint' | 'onPress'> {
  camera: Camera
  onMove: (camera: Camera) => void
}

/** The ground of the map, which is dragged, scrolled and tapped. */
export function MapCanvas({ camera, scheme, circle, tint, onMove, onPress }: Props) {
  const canvas = useRef<HTMLCanvasElement>(null)
  const grip = useRef<{ camera: Camera; at: Pair }>(null)

  useLayoutEffect(() => {
    const pen = canvas.current?.getContext('2d')
    if (!pen) return
    pen.setTransform(devicePixelRatio, 0, 0, devicePixelRatio, 0, 0)
    drawScenery(pen, camera, mapColors[scheme])
    drawPlaceNames(pen, camera, mapColors[scheme])
    if (!circle) return
    const radius = circle.radiusKm * pixelsPerKm(camera.scale, circle)
    Object.assign(pen, { fillStyle: `${tint}33`, strokeStyle: tint, lineWidth: 2 }).beginPath()
    pen.arc(...toScreen(camera, circle), radius, 0, 2 * Math.PI)
    pen.fill()
    pen.stroke()
  }, [camera, scheme, circle, tint])

  const dragOf = ({ clientX, clientY }: PointerEvent, [x, y]: Pair): Pair => [
    clientX - x,
    clientY - y,
  ]

  return (
    <canvas
      ref={canvas}
      role="img"
      aria-label="Map"
      width={camera.width * devicePixelRatio}
      height={camera.height * devicePixelRatio}
      onWheel={({ deltaY }) => onMove(zoom(camera, 2 ** (-deltaY / 300)))}
      onPointerDown={({ currentTarget, pointerId, clientX, clientY }) => {
        currentTarget.setPointerCapture(pointerId)
        grip.current = { camera, at: [clientX, clientY] }
      }}
      onPointerMove={event => {
        if (grip.current) onMove(pan(grip.current.camera, dragOf(event, grip.current.at)))
      }}
      onPointerUp={event => {
        const isTap = grip.current && Math.hypot(...dragOf(event, grip.current.at)) < TAP_PIXELS
        const { offsetX, offsetY } = event.nativeEvent
        if (isTap) onPress?.(pointAt(camera, [offsetX, offsetY]))
      }}
      onLostPointerCapture={() => (grip.current = null)}
    />
  )
}

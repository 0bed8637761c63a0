import { KM_PER_DEGREE, toRadians, type Area, type Point } from '@whiskerhood/shared'
import { useImperativeHandle, useRef } from 'react'
import { StyleSheet } from 'react-native'
import MapView, { Circle, PROVIDER_GOOGLE, type LatLng, type Region } from 'react-native-maps'
import type { MapProps, Viewport } from '../src/device/map'
import { GoogleMarker, toLatLng } from './GoogleMarker'

const toPoint = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lng: longitude })

function toRegion(area: Area): Region {
  const latitudeDelta = (2 * area.radiusKm) / KM_PER_DEGREE
  const longitudeDelta = Math.min(179, latitudeDelta / Math.cos(toRadians(area.lat)))
  return { ...toLatLng(area), latitudeDelta, longitudeDelta }
}

const toViewport = (region: Region): Viewport => ({
  ...toPoint(region),
  latSpan: region.latitudeDelta,
  // East less west, which is negative across the date line.
  lngSpan: (region.longitudeDelta + 360) % 360 || 360,
})

export function GoogleMap(props: MapProps) {
  const { ref, startsAt, scheme, markers, circle, tint, onPress, onSettle } = props
  const map = useRef<MapView>(null)
  useImperativeHandle(
    ref,
    () => ({ show: area => map.current?.animateToRegion(toRegion(area)) }),
    []
  )

  return (
    <MapView
      // Android reads the colour scheme only as the map is made.
      key={scheme}
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle={scheme}
      initialRegion={toRegion(startsAt)}
      moveOnMarkerPress={false}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      onMapReady={() => onSettle?.(toViewport(toRegion(startsAt)))}
      onRegionChangeComplete={region => onSettle?.(toViewport(region))}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press') onPress?.(toPoint(coordinate))
      }}
      // A tap on a shop or a park is a tap on the map too.
      onPoiClick={({ nativeEvent }) => onPress?.(toPoint(nativeEvent.coordinate))}
    >
      {circle && (
        <Circle
          center={toLatLng(circle)}
          radius={circle.radiusKm * 1000}
          strokeColor={tint}
          strokeWidth={2}
          fillColor={`${tint}26`}
        />
      )}
      {markers?.map(({ key, ...marker }) => (
        <GoogleMarker key={key} {...marker} />
      ))}
    </MapView>
  )
}

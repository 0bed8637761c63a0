import { distanceKm, wrapLongitude, type Area, type Point } from '@whiskerhood/shared'
import Supercluster from 'supercluster'
import type { Viewport } from '../../device/map'

const TILE_SIZE = 256
const MARKER_SPACING = 48

/** Items that still touch at this zoom, a street's width, are never told apart. */
const CLOSEST_ZOOM = 16

export interface Cluster<Item> extends Point {
  items: [Item, ...Item[]]
  /** Whether zooming in would part it. */
  canSplit: boolean
}

/** Gives a function that groups the items in view, so that no two markers overlap. */
export function indexClusters<Item extends Point>(items: readonly Item[]) {
  const index = new Supercluster<{ item: Item }, object>({
    extent: TILE_SIZE,
    radius: MARKER_SPACING,
    maxZoom: CLOSEST_ZOOM,
  }).load(
    items.map(item => ({
      type: 'Feature',
      properties: { item },
      geometry: { type: 'Point', coordinates: [item.lng, item.lat] },
    }))
  )

  return ({ lat, lng, latSpan, lngSpan }: Viewport, width: number): Cluster<Item>[] => {
    const zoom = Math.round(Math.log2((360 / lngSpan) * (width / TILE_SIZE)))
    // Twice the view each way, so that markers are already there when the map is dragged.
    const features = index.getClusters(
      [lng - lngSpan, lat - latSpan, lng + lngSpan, lat + latSpan],
      Math.min(zoom, CLOSEST_ZOOM)
    )
    return features.map(({ properties, geometry }) => {
      const [lng, lat] = geometry.coordinates as [number, number]
      if ('item' in properties) return { lat, lng, items: [properties.item], canSplit: false }
      const leaves = index.getLeaves(properties.cluster_id, Infinity)
      return {
        lat,
        lng,
        items: leaves.map(leaf => leaf.properties.item) as Cluster<Item>['items'],
        canSplit: index.getClusterExpansionZoom(properties.cluster_id) <= CLOSEST_ZOOM,
      }
    })
  }
}

/** An area that holds all the points with a margin, on whichever side of the date line they lie. */
export function areaAround(points: readonly [Point, ...Point[]], leastKm = 0): Area {
  const middleOf = (values: number[]) => (Math.min(...values) + Math.max(...values)) / 2
  const [{ lng }] = points
  const centre = {
    lat: middleOf(points.map(point => point.lat)),
    lng: wrapLongitude(lng + middleOf(points.map(point => wrapLongitude(point.lng - lng)))),
  }
  const reaches = points.map(point => distanceKm(centre, point) * 1.4)
  return { ...centre, radiusKm: Math.max(leastKm, ...reaches) }
}

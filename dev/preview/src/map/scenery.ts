import { toWorld, worldToScreen, type Camera, type Pair } from './camera'
import type { MapColors } from './colors'

const BLOCK_PIXELS = 26
const BLOCKS_BETWEEN_MAIN_ROADS = 4

/** A river runs through the demo town, and again at this distance in world units. */
const RIVER_SPACING = 2 ** -10
const [HARBOUR_X, HARBOUR_Y] = toWorld({ lat: 51.447, lng: -2.6 })

/** Further out than this, invented streets would look like borders. */
const LEAST_SCALE = 2 ** 15

/** The same number from 0 to 1 for the same block, on every visit. */
const chance = (column: number, row: number) =>
  Math.abs(Math.sin(column * 12.9898 + row * 78.233) * 43_758.5453) % 1

/** Waves of several lengths, so that lines wander at every zoom. */
const wander = (along: number) =>
  [3e3, 1.3e4, 5.9e4, 2.3e5].reduce((sum, rate) => sum + (0.17 * Math.sin(along * rate)) / rate, 0)

const range = (from: number, to: number) =>
  Array.from({ length: Math.ceil(to) - Math.floor(from) + 1 }, (_, at) => Math.floor(from) + at)

/** Invents parks, rivers and streets that stay in place as the map moves. */
export function drawScenery(pen: CanvasRenderingContext2D, camera: Camera, colors: MapColors) {
  const { x, y, scale, width, height } = camera
  pen.fillStyle = colors.land
  pen.fillRect(0, 0, width, height)
  if (scale < LEAST_SCALE) return

  const block = 2 ** Math.ceil(Math.log2(BLOCK_PIXELS / scale))
  const blocksAround = (middle: number) => {
    const reach = (0.8 * Math.max(width, height)) / scale
    return range((middle - reach) / block, (middle + reach) / block)
  }
  const columns = blocksAround(x - wander(y))
  const rows = blocksAround(y - wander(x - wander(y)))

  function corner(column: number, row: number): Pair {
    const down = row * block + wander(column * block)
    return worldToScreen(camera, [column * block + wander(down), down])
  }

  const [parks, rivers, streets, mainRoads] = [
    new Path2D(),
    new Path2D(),
    new Path2D(),
    new Path2D(),
  ]
  const trace = (path: Path2D, points: Pair[]) =>
    points.forEach((point, index) => (index ? path.lineTo(...point) : path.moveTo(...point)))

  for (const column of columns) {
    for (const row of rows) {
      const side = (from: Pair, [right, down]: Pair) =>
        [0, 0.5, 1].map(part =>
          corner(column + from[0] + right * part, row + from[1] + down * part)
        )
      const [top, left] = [side([0, 0], [1, 0]), side([0, 1], [0, -1])]
      const luck = chance(column, row)
      if (luck < 0.08) trace(parks, [top, side([1, 0], [0, 1]), side([1, 1], [-1, 0]), left].flat())

      if (row % BLOCKS_BETWEEN_MAIN_ROADS === 0) trace(mainRoads, top)
      else if (luck < 0.7) trace(streets, top)
      if (column % BLOCKS_BETWEEN_MAIN_ROADS === 0) trace(mainRoads, left)
      else if (chance(row, column) < 0.6) trace(streets, left)
    }
  }

  const nearestRiver = (y - HARBOUR_Y) / RIVER_SPACING
  const riverWidth = Math.min(60, scale * 4e-6)
  for (const river of riverWidth > 1 ? range(nearestRiver - 1, nearestRiver + 1) : []) {
    const bank = (east: number) =>
      HARBOUR_Y + river * RIVER_SPACING + 1.2 * wander(1.4 * (east - HARBOUR_X))
    trace(
      rivers,
      range(-1, width / 8).map(step => {
        const east = x + (step * 8 - width / 2) / scale
        return worldToScreen(camera, [east, bank(east)])
      })
    )
  }

  pen.fillStyle = colors.park
  pen.fill(parks)
  pen.lineCap = pen.lineJoin = 'round'
  for (const [path, color, lineWidth] of [
    [streets, colors.road, 1.5],
    [rivers, colors.water, riverWidth],
    [mainRoads, colors.road, 4],
  ] as const) {
    Object.assign(pen, { strokeStyle: color, lineWidth }).stroke(path)
  }
}

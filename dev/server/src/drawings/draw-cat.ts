import sharp from 'sharp'
import { poses } from './cat'
import { coats } from './coats'
import { rooms } from './rooms'
import { placed } from './shapes'

export interface Drawing {
  coat?: keyof typeof coats
  pose?: keyof typeof poses
  /** Any whole number: it picks the room and the way the cat faces. */
  scene?: number
}

/** A flat drawing of a cat in a room, as a 1200 by 900 JPEG. */
export function drawCat({ coat = 'tabby', pose = 'sitting', scene = 0 }: Drawing = {}) {
  const facing = scene % 2 ? -1 : 1
  const cat = placed(`translate(600 780) scale(${facing} 1)`, poses[pose](coats[coat]))
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="900">${rooms[scene % rooms.length] ?? ''}${cat}</svg>`
  return sharp(Buffer.from(svg)).jpeg({ quality: 92 }).toBuffer()
}

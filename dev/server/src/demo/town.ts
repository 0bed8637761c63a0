import { readdir, readFile } from 'node:fs/promises'
import { join } from 'node:path'
import { setRole } from '@whiskerhood/backend/services/accounts/roles'
import type { Photo, PhotoVisibility } from '@whiskerhood/shared'
import pg from 'pg'
import { signIn, uploadPhoto, type Actor } from '../actors'
import { drawCat, type Drawing } from '../drawings/draw-cat'
import type { Stack } from '../stack'
import { demoAccounts, type Resident } from './accounts'

/** What each scene of the demo is built with. */
export interface Town {
  stack: Stack
  residents: Record<Resident, Actor>
  /** Uploads the drawing, or in its place the next photo of `DEMO_PHOTOS_DIR`. */
  picture: (owner: Actor, drawing: Drawing, visibility?: PhotoVisibility) => Promise<Photo>
  /** The API stamps everything with the present, and a town needs a past. */
  backdate: (table: string, id: string, minutesAgo: number) => Promise<void>
}

async function listPhotos(folder: string): Promise<string[]> {
  const names = (await readdir(folder)).filter(name => /\.(jpe?g|png|webp)$/i.test(name))
  if (names.length === 0) throw new Error(`DEMO_PHOTOS_DIR holds no JPEG, PNG or WebP: ${folder}`)
  return names.map(name => join(folder, name))
}

export async function openTown(stack: Stack, photosDir?: string): Promise<Town> {
  const photos = photosDir ? await listPhotos(photosDir) : []
  let picturesTaken = 0

  const residents = await Promise.all(
    Object.entries(demoAccounts).map(async ([name, { isModerator, ...account }]) => {
      const actor = await signIn(stack, account)
      if (isModerator) await setRole(stack.parts.db, account.email, 'moderator')
      return [name, actor] as const
    })
  )

  return {
    stack,
    residents: Object.fromEntries(residents) as Town['residents'],
    async picture(owner, drawing, visibility) {
      const scene = picturesTaken++
      const photo = photos[scene % photos.length]
      const file = await (photo ? readFile(photo) : drawCat({ scene, ...drawing }))
      return uploadPhoto(owner, file, visibility)
    },
    async backdate(table, id, minutesAgo) {
      await stack.parts.db.pool.query(
        `UPDATE ${pg.escapeIdentifier(table)} SET created_at = now() - $2 * interval '1 minute' WHERE id = $1`,
        [id, minutesAgo]
      )
    },
  }
}

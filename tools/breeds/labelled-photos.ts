import { existsSync, readdirSync } from 'node:fs'
import { join } from 'node:path'
import { breedModelClasses } from '@whiskerhood/shared'

const PHOTO_FILE = /\.(avif|jpe?g|png|webp)$/i

/** Lists the photos of a folder that has a subfolder for each class. Any class may be missing. */
export const listLabelledPhotos = (folder: string) =>
  breedModelClasses
    .filter(label => existsSync(join(folder, label)))
    .flatMap(label =>
      readdirSync(join(folder, label))
        .filter(name => PHOTO_FILE.test(name))
        .map(name => ({ label, path: join(folder, label, name) }))
    )

import { z } from 'zod'
import type { EndpointGroup } from './endpoint'
import { idField, optionalText, textField } from './fields'
import { explain } from './validation'

export const MAX_PHOTO_SIDE = 2048
export const MAX_ALT_LENGTH = 1000

const photoVisibility = z.enum(['public', 'private'])

export type PhotoVisibility = z.infer<typeof photoVisibility>

export const photoSchema = z
  .object({
    id: idField,
    url: z.string(),
    thumbUrl: z.string(),
    width: z.int(),
    height: z.int(),
    blurhash: z.string(),
    alt: z.string().nullable(),
    restricted: z.boolean().meta({ description: 'Whether its URLs need the bearer token.' }),
  })
  .meta({ id: 'Photo' })

export type Photo = z.infer<typeof photoSchema>

export const altField = optionalText(textField({ max: MAX_ALT_LENGTH }))

const photoReference = z.object({ id: idField, alt: altField })

export type PhotoReference = z.output<typeof photoReference>

/** Uploaded photos to attach, in the order in which they show. */
export const photosField = ({ min = 0, max }: { min?: number; max: number }) =>
  z
    .array(photoReference)
    .min(min)
    .max(max)
    .refine(
      photos => new Set(photos.map(photo => photo.id)).size === photos.length,
      explain({ en: 'Add each photo only once.', es: 'Añade cada foto una sola vez.' })
    )

export const photoEndpoints = {
  uploadPhoto: {
    summary: 'Upload one photo. It is cleared unless something attaches it within a day',
    method: 'POST',
    path: '/photos',
    access: 'member',
    fileField: 'photo',
    input: z.object({ visibility: photoVisibility.default('public') }),
    output: photoSchema,
  },
} satisfies EndpointGroup

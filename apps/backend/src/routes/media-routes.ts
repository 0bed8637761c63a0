import { ApiError, idField } from '@whiskerhood/shared'
import { Router } from 'express'
import { z } from 'zod'
import { viewerOf } from '../middleware/caller'
import type { Parts } from '../parts'
import { requirePhotoAccess } from '../services/photos/access'
import { photoFileName, photoSizes } from '../services/photos/files'

const photoAddress = z.object({ id: idField, size: z.enum(photoSizes) })

const publicHeaders = {
  // A shared cache would go on serving a photo after it is hidden or deleted.
  'cache-control': 'private, max-age=3600',
  'cross-origin-resource-policy': 'cross-origin',
}

/** Only a private photo is fetched with a token. In iOS's HTTP cache it would outlast a sign-out. */
const privateHeaders = { ...publicHeaders, 'cache-control': 'no-store' }

export const createMediaRoutes = ({ db, settings }: Parts): Router =>
  Router().get('/media/:id/:size.jpg', async (request, response) => {
    const photo = photoAddress.safeParse(request.params).data
    if (!photo) throw new ApiError('not_found')
    const viewer = await viewerOf(db, request)
    await requirePhotoAccess(db, viewer, photo.id)
    const headers = viewer ? privateHeaders : publicHeaders
    response
      .vary('authorization')
      .sendFile(photoFileName(photo.id, photo.size), { root: settings.mediaDir, headers })
  })

import type { photoEndpoints } from '@whiskerhood/shared'
import type { Parts } from '../parts'
import { savePhoto } from '../services/photos/uploads'
import type { Handlers } from './handlers'

export const createPhotoRoutes = (parts: Parts): Handlers<typeof photoEndpoints> => ({
  uploadPhoto: ({ viewer, input, file }) => savePhoto(parts, viewer.id, file, input.visibility),
})

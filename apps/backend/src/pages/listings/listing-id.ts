import { ApiError, idField } from '@whiskerhood/shared'
import type { Request } from 'express'

/** To a person, a mistyped or cut-off link is a page that is not there. */
export function listingIdOf(request: Request): string {
  const { data: id } = idField.safeParse(request.params.id)
  if (!id) throw new ApiError('not_found')
  return id
}

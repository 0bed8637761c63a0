import { ApiError, type Endpoint } from '@whiskerhood/shared'
import type { Viewer } from './sessions'

/** The one place where sign-in, roles and suspension are enforced. */
export function authorize(
  viewer: Viewer | null,
  { access, method, allowSuspended }: Pick<Endpoint, 'access' | 'method' | 'allowSuspended'>
): void {
  if (access !== 'guest' && !viewer) throw new ApiError('unauthorized')
  if (access === 'moderator' && viewer?.role !== 'moderator') throw new ApiError('forbidden')

  const needsGoodStanding = access === 'moderator' || (method !== 'GET' && !allowSuspended)
  if (needsGoodStanding && viewer?.status === 'suspended') throw new ApiError('suspended')
}

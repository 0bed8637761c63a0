import type { Endpoints } from '@whiskerhood/shared'
import type { Parts } from '../parts'
import { createAccountChangeRoutes } from './account-change-routes'
import { createAccountRoutes } from './account-routes'
import { createAlertAreaRoutes } from './alert-area-routes'
import { createAlertRoutes } from './alert-routes'
import { createBadgeRoutes } from './badge-routes'
import { createCatHealthRoutes } from './cat-health-routes'
import { createCatRoutes } from './cat-routes'
import { createClinicRoutes } from './clinic-routes'
import { createCommentRoutes } from './comment-routes'
import { createCompetitionRoutes } from './competition-routes'
import { createEventRoutes } from './event-routes'
import type { Handlers } from './handlers'
import { createListingRoutes } from './listing-routes'
import { createMemberRoutes } from './member-routes'
import { createMessageRoutes } from './message-routes'
import { createModerationRoutes } from './moderation-routes'
import { createOperatorRoutes } from './operator-routes'
import { createPasskeyRoutes } from './passkey-routes'
import { createPhotoRoutes } from './photo-routes'
import { createPostRoutes } from './post-routes'
import { createReportRoutes } from './report-routes'
import { createSearchRoutes } from './search-routes'
import { createSightingRoutes } from './sighting-routes'

export const createAllHandlers = (parts: Parts): Handlers<Endpoints> => ({
  ...createAccountChangeRoutes(parts),
  ...createAccountRoutes(parts),
  ...createAlertAreaRoutes(parts),
  ...createAlertRoutes(parts),
  ...createBadgeRoutes(parts),
  ...createCatHealthRoutes(parts),
  ...createCatRoutes(parts),
  ...createClinicRoutes(parts),
  ...createCommentRoutes(parts),
  ...createCompetitionRoutes(parts),
  ...createEventRoutes(parts),
  ...createListingRoutes(parts),
  ...createMemberRoutes(parts),
  ...createMessageRoutes(parts),
  ...createModerationRoutes(parts),
  ...createOperatorRoutes(parts),
  ...createPasskeyRoutes(parts),
  ...createPhotoRoutes(parts),
  ...createPostRoutes(parts),
  ...createReportRoutes(parts),
  ...createSearchRoutes(parts),
  ...createSightingRoutes(parts),
})

import type { AlertKind } from '@whiskerhood/shared'
import { communityAlertSources } from './community'
import { listingAlertSources } from './listings'
import { moderationAlertSources } from './moderation'
import { sightingAlertSources } from './sightings'
import { socialAlertSources } from './social'
import type { AlertSources } from './source'

export const alertSources: AlertSources<AlertKind> = {
  ...communityAlertSources,
  ...listingAlertSources,
  ...moderationAlertSources,
  ...sightingAlertSources,
  ...socialAlertSources,
}

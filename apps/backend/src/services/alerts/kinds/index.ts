import type { AlertKind } from '@whiskerhood/shared'
import { moderationAlertSources } from './moderation'
import { socialAlertSources } from './social'
import type { AlertSources } from './source'

export const alertSources: AlertSources<AlertKind> = {
  ...moderationAlertSources,
  ...socialAlertSources,
}

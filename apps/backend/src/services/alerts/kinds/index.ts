import type { AlertKind } from '@whiskerhood/shared'
import { socialAlertSources } from './social'
import type { AlertSources } from './source'

export const alertSources: AlertSources<AlertKind> = {
  ...socialAlertSources,
}

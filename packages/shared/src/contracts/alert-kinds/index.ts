import { badgeAlertKinds } from './badges'
import { clinicAlertKinds } from './clinics'
import { competitionAlertKinds } from './competitions'
import type { AlertKindRules } from './kind'
import { listingAlertKinds } from './listings'
import { moderationAlertKinds } from './moderation'
import { sightingAlertKinds } from './sightings'
import { socialAlertKinds } from './social'
import { eventAlertKinds } from './volunteer-events'

const kinds = {
  ...badgeAlertKinds,
  ...clinicAlertKinds,
  ...competitionAlertKinds,
  ...eventAlertKinds,
  ...listingAlertKinds,
  ...moderationAlertKinds,
  ...sightingAlertKinds,
  ...socialAlertKinds,
}

export type AlertKind = keyof typeof kinds

export type AlertDetails = {
  [Kind in AlertKind]: (typeof kinds)[Kind] extends AlertKindRules<infer Details> ? Details : never
}

/** Every kind of alert. The compiler then asks for its entry on the server and its icon in the app. */
export const alertKinds: { [Kind in AlertKind]: AlertKindRules<AlertDetails[Kind]> } = kinds

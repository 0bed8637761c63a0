import type { z } from 'zod'
import { accountChangeEndpoints } from './account-changes'
import { accountEndpoints } from './accounts'
import { adoptionEndpoints } from './adoptions'
import { alertAreaEndpoints } from './alert-areas'
import { alertToggleEndpoints } from './alert-toggles'
import { alertEndpoints } from './alerts'
import { badgeEndpoints } from './badges'
import { catHealthEndpoints } from './cat-health'
import { catEndpoints } from './cats'
import { clinicRequestEndpoints } from './clinic-requests'
import { clinicEndpoints } from './clinics'
import { commentEndpoints } from './comments'
import { competitionEndpoints } from './competitions'
import { conversationEndpoints } from './conversations'
import { entryEndpoints } from './entries'
import { listingEndpoints } from './listings'
import { memberEndpoints } from './members'
import { messageEndpoints } from './messages'
import { moderationEndpoints } from './moderation'
import { operatorEndpoints } from './operator'
import { passkeyEndpoints } from './passkeys'
import { photoEndpoints } from './photos'
import { postEndpoints } from './posts'
import { reportEndpoints } from './reports'
import { reviewEndpoints } from './reviews'
import { searchEndpoints } from './search'
import { sightingEndpoints } from './sightings'
import { eventEndpoints } from './volunteer-events'

/** The whole HTTP API. Validation, routes, the client and the OpenAPI document all read this. */
export const endpoints = {
  ...accountChangeEndpoints,
  ...accountEndpoints,
  ...adoptionEndpoints,
  ...alertAreaEndpoints,
  ...alertEndpoints,
  ...alertToggleEndpoints,
  ...badgeEndpoints,
  ...catEndpoints,
  ...catHealthEndpoints,
  ...clinicEndpoints,
  ...clinicRequestEndpoints,
  ...commentEndpoints,
  ...competitionEndpoints,
  ...conversationEndpoints,
  ...entryEndpoints,
  ...eventEndpoints,
  ...listingEndpoints,
  ...memberEndpoints,
  ...messageEndpoints,
  ...moderationEndpoints,
  ...operatorEndpoints,
  ...passkeyEndpoints,
  ...photoEndpoints,
  ...postEndpoints,
  ...reportEndpoints,
  ...reviewEndpoints,
  ...searchEndpoints,
  ...sightingEndpoints,
}

export type Endpoints = typeof endpoints

export type EndpointName = keyof Endpoints

type SchemaOf<Name extends EndpointName, Part extends string> =
  Endpoints[Name] extends Record<Part, infer Schema> ? Schema : z.ZodVoid

/** What a caller sends. */
export type Sent<Name extends EndpointName> = z.input<SchemaOf<Name, 'input'>>

/** What a service receives: checked, cleaned and with defaults filled in. */
export type Input<Name extends EndpointName> = z.output<SchemaOf<Name, 'input'>>

export type Output<Name extends EndpointName> = z.output<SchemaOf<Name, 'output'>>

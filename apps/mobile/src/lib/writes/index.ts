import type { Write, WritesOf } from '../outbox/write'
import { createAlertWrites } from './alert-writes'
import { createCatWrites } from './cat-writes'
import { createClinicWrites } from './clinic-writes'
import { createCompetitionWrites } from './competition-writes'
import type { WriteContext } from './context'
import { createEventWrites } from './event-writes'
import { createListingWrites } from './listing-writes'
import { createMemberWrites } from './member-writes'
import { createMessageWrites } from './message-writes'
import { createPostWrites } from './post-writes'
import { createSightingWrites } from './sighting-writes'

const allWrites = (context: WriteContext) => ({
  ...createAlertWrites(context),
  ...createCatWrites(context),
  ...createClinicWrites(context),
  ...createCompetitionWrites(context),
  ...createEventWrites(context),
  ...createListingWrites(context),
  ...createMemberWrites(context),
  ...createMessageWrites(context),
  ...createPostWrites(context),
  ...createSightingWrites(context),
})

type Writes = ReturnType<typeof allWrites>

/** Kinds and payloads are saved on phones: change one only with a migration. */
export type Payloads = {
  [Kind in keyof Writes]: Writes[Kind] extends Write<infer Payload> ? Payload : never
}

export const createWrites: (context: WriteContext) => WritesOf<Payloads> = allWrites

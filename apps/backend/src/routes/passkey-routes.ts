import type { passkeyEndpoints } from '@whiskerhood/shared'
import { clientOf } from '../middleware/caller'
import type { Parts } from '../parts'
import {
  addPasskey,
  listPasskeys,
  removePasskey,
  startAddingPasskey,
} from '../services/passkeys/manage'
import { signInWithPasskey, startPasskeySignIn } from '../services/passkeys/sign-in'
import type { Handlers } from './handlers'

export const createPasskeyRoutes = (parts: Parts): Handlers<typeof passkeyEndpoints> => ({
  startAddingPasskey: ({ viewer }) => startAddingPasskey(parts, viewer.id),
  addPasskey: ({ viewer, input }) => addPasskey(parts, viewer.id, input),
  listPasskeys: ({ viewer, input }) => listPasskeys(parts.db, viewer.id, input),
  removePasskey: ({ viewer, input }) => removePasskey(parts.db, viewer.id, input.id),
  startPasskeySignIn: ({ request }) => startPasskeySignIn(parts, clientOf(request)),
  signInWithPasskey: ({ input }) => signInWithPasskey(parts, input),
})

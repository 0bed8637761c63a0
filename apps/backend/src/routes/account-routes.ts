import type { accountEndpoints } from '@whiskerhood/shared'
import { clientOf, languageOf } from '../middleware/caller'
import type { Parts } from '../parts'
import { mailCode } from '../services/accounts/codes'
import { getMe, updateMe } from '../services/accounts/me'
import { endSession } from '../services/accounts/sessions'
import { signInWithCode } from '../services/accounts/sign-in'
import type { Handlers } from './handlers'

export const createAccountRoutes = (parts: Parts): Handlers<typeof accountEndpoints> => ({
  requestCode: ({ input, request }) =>
    mailCode(parts, {
      purpose: 'signIn',
      email: input.email,
      language: input.language ?? languageOf(request),
      client: clientOf(request),
    }),
  verifyCode: ({ input, request }) => signInWithCode(parts, input, clientOf(request)),
  signOut: ({ viewer }) => endSession(parts, viewer.sessionId),
  getMe: ({ viewer }) => getMe(parts.db, viewer.id),
  updateMe: ({ viewer, input }) => updateMe(parts.db, viewer.id, input),
})

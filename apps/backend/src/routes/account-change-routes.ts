import type { accountChangeEndpoints } from '@whiskerhood/shared'
import { clientOf } from '../middleware/caller'
import type { Parts } from '../parts'
import { checkAccount, deleteAccount } from '../services/accounts/deletion'
import { changeEmail, requestEmailChange } from '../services/accounts/email-change'
import type { Handlers } from './handlers'

export const createAccountChangeRoutes = (
  parts: Parts
): Handlers<typeof accountChangeEndpoints> => ({
  requestEmailChange: ({ viewer, input, request }) =>
    requestEmailChange(parts, viewer, input, clientOf(request)),
  changeEmail: ({ viewer, input, request }) => changeEmail(parts, viewer, input, clientOf(request)),
  deleteMe: ({ viewer, input }) => deleteAccount(parts, viewer.id, input),
  checkAccount: ({ input }) => checkAccount(parts.db, input.id),
})

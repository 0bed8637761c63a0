import { z } from 'zod'
import { sessionSchema } from './accounts'
import type { EndpointGroup } from './endpoint'
import { idField, instantField, lineField } from './fields'
import { pageInput, pageOf } from './paging'

const passkeySchema = z
  .object({
    id: idField,
    name: z.string(),
    createdAt: instantField,
    lastUsedAt: instantField.nullable(),
  })
  .meta({ id: 'Passkey' })

export type Passkey = z.infer<typeof passkeySchema>

const bytes = z.base64url().max(20_000)

/** The parts of a WebAuthn `PublicKeyCredential`, in its JSON form, that the server checks. */
const credentialWith = <Response extends z.ZodRawShape>(response: Response) =>
  z.object({
    id: bytes,
    rawId: bytes,
    type: z.literal('public-key'),
    response: z.object({ clientDataJSON: bytes, ...response }),
  })

export const passkeyEndpoints = {
  startAddingPasskey: {
    summary: 'Get WebAuthn creation options for a new passkey',
    method: 'POST',
    path: '/me/passkeys/options',
    access: 'member',
    output: z.object({
      challenge: z.string(),
      rp: z.object({ id: z.string().optional(), name: z.string() }),
      user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
      pubKeyCredParams: z.array(z.object({ alg: z.int(), type: z.literal('public-key') })),
    }),
  },
  addPasskey: {
    summary: 'Add the passkey that was made from those options',
    method: 'POST',
    path: '/me/passkeys',
    access: 'member',
    input: z.object({
      id: idField,
      name: lineField({ min: 1, max: 60 }),
      credential: credentialWith({ attestationObject: bytes }),
    }),
    output: passkeySchema,
  },
  listPasskeys: {
    summary: 'List your passkeys, newest first',
    method: 'GET',
    path: '/me/passkeys',
    access: 'member',
    input: pageInput,
    output: pageOf(passkeySchema),
  },
  removePasskey: {
    summary: 'Remove one of your passkeys',
    method: 'DELETE',
    path: '/me/passkeys/:id',
    access: 'member',
    input: z.object({ id: idField }),
  },
  startPasskeySignIn: {
    summary: 'Get WebAuthn request options for signing in',
    method: 'POST',
    path: '/auth/passkey/options',
    access: 'guest',
    allowSuspended: true,
    output: z.object({ challenge: z.string(), rpId: z.string().optional() }),
  },
  signInWithPasskey: {
    summary: 'Sign in with the answer to those options',
    method: 'POST',
    path: '/auth/passkey',
    access: 'guest',
    allowSuspended: true,
    input: z.object({
      credential: credentialWith({ authenticatorData: bytes, signature: bytes }),
    }),
    output: sessionSchema,
  },
} satisfies EndpointGroup

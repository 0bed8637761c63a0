import { ApiError, type Output } from '@whiskerhood/shared'
import * as Passkeys from 'react-native-passkeys'

/** How the phones' module, and WebAuthn itself, say that the person closed the prompt. */
const CANCELLED = /cancel|NotAllowed/i

function nullIfCancelled(cause: unknown): null {
  if (CANCELLED.test(String(cause))) return null
  throw new ApiError('passkey_refused', { cause })
}

export const supportsPasskeys = Passkeys.isSupported

export const makePasskey = (options: Output<'startAddingPasskey'>) =>
  Passkeys.create(options).catch(nullIfCancelled)

export const askForPasskey = (options: Output<'startPasskeySignIn'>) =>
  Passkeys.get(options).catch(nullIfCancelled)

import { generateAuthenticationOptions, verifyAuthenticationResponse } from '@simplewebauthn/server'
import { ApiError, type Input, type Session } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Parts } from '../../parts'
import { startSession } from '../accounts/sessions'
import { ceremonyExpectations, refuseAnswer, startCeremony } from './ceremony'

interface StoredPasskey {
  memberId: string
  publicKey: Buffer
  counter: number
}

export async function startPasskeySignIn(parts: Parts, client: string) {
  await parts.limits.spend('signInTriesFromClient', client)
  return generateAuthenticationOptions({
    ...(await startCeremony(parts, null)),
    userVerification: 'required',
  })
}

export async function signInWithPasskey(
  parts: Parts,
  { credential }: Input<'signInWithPasskey'>
): Promise<Session> {
  const { db } = parts
  const stored = await db.first<StoredPasskey>(sql`
    SELECT k.member_id AS "memberId", k.public_key AS "publicKey", k.counter
    FROM passkeys k JOIN members m ON m.id = k.member_id
    WHERE k.credential_id = ${credential.id} AND m.deleted_at IS NULL`)
  if (!stored) throw new ApiError('passkey_refused')

  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...ceremonyExpectations(parts, null),
    response: { ...credential, clientExtensionResults: {} },
    credential: {
      id: credential.id,
      publicKey: new Uint8Array(stored.publicKey),
      counter: stored.counter,
    },
  }).catch(refuseAnswer)
  if (!verified) throw new ApiError('passkey_refused')

  await db.run(sql`
    UPDATE passkeys SET counter = ${authenticationInfo.newCounter}, last_used_at = now()
    WHERE credential_id = ${credential.id}`)
  return startSession(db, stored.memberId)
}

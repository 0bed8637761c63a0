import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server'
import { ApiError, type Input, type PageInput, type Passkey } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'
import { newestFirst, paging } from '../../db/paging'
import type { Parts } from '../../parts'
import { getMe } from '../accounts/me'
import { ceremonyExpectations, refuseAnswer, startCeremony } from './ceremony'

/** ES256 and RS256: between them, every phone and security key. */
const supportedAlgorithmIDs = [-7, -257]

const passkeyColumns = sql`id, name, created_at AS "createdAt", last_used_at AS "lastUsedAt"`

export async function startAddingPasskey(parts: Parts, memberId: string) {
  const me = await getMe(parts.db, memberId)
  return generateRegistrationOptions({
    ...(await startCeremony(parts, memberId)),
    rpName: 'Whiskerhood',
    userID: new Uint8Array(Buffer.from(me.id)),
    userName: me.email,
    userDisplayName: me.displayName,
    supportedAlgorithmIDs,
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
    excludeCredentials: await parts.db.all<{ id: string }>(sql`
      SELECT credential_id AS id FROM passkeys WHERE member_id = ${memberId}`),
  })
}

export async function addPasskey(
  parts: Parts,
  memberId: string,
  { id, name, credential }: Input<'addPasskey'>
): Promise<Passkey> {
  // A challenge works once, so a repeat has to be recognised before it is checked.
  const earlier = await parts.db.first<Passkey>(sql`
    SELECT ${passkeyColumns} FROM passkeys WHERE id = ${id} AND member_id = ${memberId}`)
  if (earlier) return earlier

  const { registrationInfo } = await verifyRegistrationResponse({
    ...ceremonyExpectations(parts, memberId),
    response: { ...credential, clientExtensionResults: {} },
    supportedAlgorithmIDs,
  }).catch(refuseAnswer)
  if (!registrationInfo) throw new ApiError('passkey_refused')

  const { id: credentialId, publicKey, counter } = registrationInfo.credential
  const added = await parts.db.first<Passkey>(sql`
    INSERT INTO passkeys (id, member_id, credential_id, public_key, counter, name)
    VALUES (${id}, ${memberId}, ${credentialId}, ${publicKey}, ${counter}, ${name})
    ON CONFLICT DO NOTHING RETURNING ${passkeyColumns}`)
  if (!added) throw new ApiError('id_taken')
  return added
}

export async function listPasskeys(db: Queries, memberId: string, input: PageInput) {
  const page = paging<Passkey>(newestFirst('created_at', 'id'), input)
  return page.toPage(
    await db.all(sql`
      SELECT ${passkeyColumns} FROM passkeys WHERE member_id = ${memberId} AND ${page.after}
      ORDER BY ${page.orderBy} LIMIT ${page.size}`)
  )
}

export async function removePasskey(db: Queries, memberId: string, id: string): Promise<void> {
  await db.run(sql`DELETE FROM passkeys WHERE id = ${id} AND member_id = ${memberId}`)
}

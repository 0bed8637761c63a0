import { hash, randomBytes } from 'node:crypto'
import { ApiError, type Me, type Session } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import { lookUpTogether } from '../../db/batching'
import type { Queries } from '../../db/database'
import type { Parts } from '../../parts'
import { getMe } from './me'

export interface Viewer extends Pick<Me, 'id' | 'role' | 'status'> {
  sessionId: string
}

const hashToken = (token: string) => hash('sha256', token, 'buffer')

export async function startSession(db: Queries, memberId: string): Promise<Session> {
  const token = randomBytes(32).toString('base64url')
  await db.run(sql`
    INSERT INTO sessions (token_hash, member_id) VALUES (${hashToken(token)}, ${memberId})`)
  return { token, member: await getMe(db, memberId) }
}

const findViewer = lookUpTogether<string, Viewer>((db, tokens) =>
  db.all(sql`
    SELECT ordinality, viewer.*
    FROM unnest(${tokens.map(hashToken)}::bytea[]) WITH ORDINALITY given (token_hash), LATERAL (
      SELECT m.id, m.role, m.status, s.id AS "sessionId"
      FROM sessions s JOIN members m ON m.id = s.member_id
      WHERE s.token_hash = given.token_hash AND m.deleted_at IS NULL LIMIT 1
    ) viewer`)
)

/** Read on every request, so that a sign-out, a new role or a suspension holds at once. */
export async function authenticate(db: Queries, token: string): Promise<Viewer> {
  const viewer = await findViewer(db, token)
  if (!viewer) throw new ApiError('unauthorized')
  return viewer
}

export async function endSession({ db, sockets }: Parts, sessionId: string): Promise<void> {
  await db.run(sql`DELETE FROM sessions WHERE id = ${sessionId}`)
  sockets.closeSession(sessionId)
}

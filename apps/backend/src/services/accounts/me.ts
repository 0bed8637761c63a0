import type { Input, Me } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import { assignGiven } from '../../db/assignments'
import type { Database, Queries } from '../../db/database'
import { memberSummaryColumns } from '../members/summary'
import { setPhotos } from '../photos/attachments'

const meColumns = sql`${memberSummaryColumns('m')},
  m.bio, m.email, m.role, m.status, m.language, m.created_at AS "createdAt"`

export const getMe = (db: Queries, memberId: string) =>
  db.one<Me>(sql`SELECT ${meColumns} FROM members m WHERE m.id = ${memberId}`)

async function setAvatar(tx: Queries, id: string, avatarId: string | null): Promise<void> {
  // Without the lock, two phones could each attach a photo and neither remove the other's.
  await tx.run(sql`SELECT FROM members WHERE id = ${id} FOR NO KEY UPDATE`)
  await setPhotos(tx, { table: 'members', id, authorId: id }, avatarId ? [{ id: avatarId }] : [])
}

export const updateMe = (db: Database, memberId: string, input: Input<'updateMe'>) =>
  db.transaction(async tx => {
    const { displayName, city, bio, avatarId, language } = input
    if (avatarId !== undefined) await setAvatar(tx, memberId, avatarId)
    const changes = { display_name: displayName, city, bio, avatar_id: avatarId, language }
    return tx.one<Me>(sql`
      UPDATE members m SET ${assignGiven(changes)} WHERE m.id = ${memberId} RETURNING ${meColumns}`)
  })

import type { Input, Me } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import { assignGiven } from '../../db/assignments'
import type { Queries } from '../../db/database'
import { memberSummaryColumns } from '../members/summary'

const meColumns = sql`${memberSummaryColumns('m')},
  m.email, m.role, m.status, m.language, m.created_at AS "createdAt"`

export const getMe = (db: Queries, memberId: string) =>
  db.one<Me>(sql`SELECT ${meColumns} FROM members m WHERE m.id = ${memberId}`)

export const updateMe = (
  db: Queries,
  memberId: string,
  { displayName, city, language }: Input<'updateMe'>
) =>
  db.one<Me>(sql`
    UPDATE members m SET ${assignGiven({ display_name: displayName, city, language })}
    WHERE m.id = ${memberId} RETURNING ${meColumns}`)

import { ApiError, type Me } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import type { Queries } from '../../db/database'

export async function setRole(db: Queries, email: string, role: Me['role']): Promise<void> {
  const changed = await db.run(sql`
    UPDATE members SET role = ${role} WHERE email = ${email} AND deleted_at IS NULL`)
  if (!changed) throw new ApiError('not_found', { message: `Nobody has signed up as ${email}.` })
}

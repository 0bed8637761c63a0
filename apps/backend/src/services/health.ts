import sql from 'sql-template-tag'
import type { Queries } from '../db/database'

export async function checkDatabase(db: Queries): Promise<void> {
  await db.run(sql`SELECT`)
}

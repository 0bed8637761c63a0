import sql from 'sql-template-tag'
import { fromCaseItem } from '../../reports/case-item'
import type { AlertSources } from './source'

const item = sql`
  SELECT * FROM (
    SELECT c.target_type AS "targetType",
      ${fromCaseItem(({ text }) => sql`coalesce(${text}, '')`)} AS text,
      ${fromCaseItem(({ link }) => link)} AS link
    FROM report_cases c WHERE c.id = alert.subject_id
  ) reported WHERE text IS NOT NULL`

const aboutItem = { details: () => item }
const aboutAccount = { details: () => sql`SELECT` }

export const moderationAlertSources: AlertSources<
  'hiddenByReports' | 'hiddenByModerator' | 'restored' | 'suspended' | 'reinstated'
> = {
  hiddenByReports: aboutItem,
  hiddenByModerator: aboutItem,
  restored: aboutItem,
  suspended: aboutAccount,
  reinstated: aboutAccount,
}

import { releaseAbandonedJobs, type JobPayloads } from '../db/job-queue'
import type { Parts } from '../parts'
import { clearExpiredCodes } from '../services/accounts/codes'
import { purgeAccount } from '../services/accounts/deletion'
import { clearOldAlerts } from '../services/alerts/activity'
import { mailAlert } from '../services/alerts/mail-alert'
import { announceBadge } from '../services/badges'
import { announceStages } from '../services/competitions/announcements'
import { spreadListing } from '../services/listings/spreading'
import { eraseDeletedMessages } from '../services/messages/deletion'
import { mailUnreadMessages, sweepUnreadMessages } from '../services/messages/unread-mail'
import { clearExpiredChallenges } from '../services/passkeys/ceremony'
import { removePhotoFiles } from '../services/photos/files'
import { clearAbandonedUploads } from '../services/photos/uploads'
import { clearExpiredLimits } from '../services/rate-limits'
import { clearCasesOfFormerMembers } from '../services/reports/departures'
import { mailUrgentCase } from '../services/reports/urgent-cases'

type Tasks = { [Name in keyof JobPayloads]: (payload: JobPayloads[Name]) => Promise<void> }

/** Cron patterns of the jobs that run by the clock, each on one server only. */
export const schedule: Partial<Record<keyof JobPayloads, string>> = {
  announceStages: '* * * * *',
  clearExpired: '*/10 * * * *',
  clearOldAlerts: '17 3 * * *',
  sweepUnreadMessages: '* * * * *',
  releaseAbandonedJobs: '* * * * *',
}

export const createTasks = (parts: Parts): Tasks => ({
  announceBadge: ({ id }) => announceBadge(parts.db, id),
  announceStages: () => parts.db.transaction(announceStages),
  async clearExpired() {
    await clearExpiredCodes(parts.db)
    await clearExpiredChallenges(parts.db)
    await clearExpiredLimits(parts.db)
    await clearAbandonedUploads(parts.db)
    await clearCasesOfFormerMembers(parts.db)
    await eraseDeletedMessages(parts.db)
  },
  clearOldAlerts: () => clearOldAlerts(parts.db),
  mailAlert: ({ id }) => mailAlert(parts, id),
  mailUnreadMessages: payload => mailUnreadMessages(parts, payload),
  mailUrgentCase: payload => mailUrgentCase(parts, payload),
  purgeAccount: ({ id }) => purgeAccount(parts.db, id),
  releaseAbandonedJobs: () => releaseAbandonedJobs(parts.db),
  removePhotoFiles: ({ id }) => removePhotoFiles(parts.settings.mediaDir, id),
  spreadListing: ({ id }) => spreadListing(parts.db, id),
  sweepUnreadMessages: () => sweepUnreadMessages(parts.db),
})

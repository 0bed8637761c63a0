import {
  codeField,
  emailField,
  hasErrorCode,
  idField,
  lineField,
  phoneField,
  sightingNoteField,
  type Language,
} from '@whiskerhood/shared'
import { z } from 'zod'
import type { Parts } from '../../parts'
import { mailCode, redeemCode } from '../accounts/codes'
import { savePhoto } from '../photos/uploads'
import { isRecorded, recordSighting } from './recording'

/** A page without JavaScript cannot know the time zone, so it asks how long ago: up to a month. */
export const minutesAgoChoices = [
  0, 15, 30, 60, 120, 360, 720, 1440, 2880, 5760, 10_080, 20_160, 43_200,
]

/** What someone without an account sends from a listing's page. */
export const visitorReport = z.object({
  id: idField,
  place: lineField({ min: 1, max: 200 }),
  minutesAgo: z.coerce.number().pipe(z.literal(minutesAgoChoices)),
  note: sightingNoteField,
  photoId: idField.optional(),
  email: emailField,
  sharesEmail: z.stringbool().default(false),
  phone: phoneField,
})

export const confirmedReport = visitorReport.extend({ code: codeField })

/** Stored at once, with no owner, since a browser cannot fill a file field in again. */
export async function keepVisitorPhoto(parts: Parts, client: string, uploadPath: string) {
  await parts.limits.spend('visitorPhotos', client)
  return (await savePhoto(parts, null, uploadPath, 'private')).id
}

export const mailVisitorCode = (
  parts: Parts,
  request: { email: string; client: string; language: Language }
) => mailCode(parts, { purpose: 'sighting', ...request })

export async function confirmVisitorReport(
  parts: Parts,
  { listingId, client }: { listingId: string; client: string },
  { code, email, sharesEmail, minutesAgo, photoId, ...typed }: z.output<typeof confirmedReport>
): Promise<void> {
  const report = {
    ...typed,
    listingId,
    seenAt: new Date(Date.now() - minutesAgo * 60_000).toISOString(),
    email: sharesEmail ? email : null,
    photos: photoId ? [{ id: photoId }] : [],
  }
  try {
    await redeemCode(parts, { purpose: 'sighting', email, client, code }, tx =>
      recordSighting(tx, parts, { source: 'page', address: email }, report)
    )
  } catch (error) {
    // A second tap on the button finds the code used up by the first.
    const isRepeat = hasErrorCode(error, 'code_expired') && (await isRecorded(parts.db, report.id))
    if (!isRepeat) throw error
  }
}

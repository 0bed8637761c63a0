import { emailField, parseInput, type Me } from '@whiskerhood/shared'
import type { Parts } from '../parts'
import { setRole } from '../services/accounts/roles'
import { importClinics } from '../services/clinics/import'
import { readClinics } from './clinic-file'
import { readText } from './spreadsheet'

interface Command {
  argument: string
  summary: string
  /** Resolves with what to tell the operator. */
  run(parts: Parts, argument: string): Promise<string>
}

const giveRole = (role: Me['role'], summary: string): Command => ({
  argument: 'EMAIL',
  summary,
  async run({ db }, address) {
    const email = parseInput(emailField, address)
    await setRole(db, email, role)
    return `${email} is now a ${role}.`
  },
})

/** A whole country's clinics take longer than a request's query may. */
const IMPORT_TIMEOUT_MS = 600_000

const importClinicFile: Command = {
  argument: 'FILE.csv',
  summary: 'Add clinics from the columns name, address, lat, lng, phone and hours',
  async run({ db }, path) {
    const { clinics, unknownTitles } = readClinics(await readText(path))
    const added = await importClinics(db.withTimeout(IMPORT_TIMEOUT_MS), clinics)
    const outcome = `Clinics added: ${added}. Already known: ${clinics.length - added}.`
    if (unknownTitles.length === 0) return outcome
    return `${outcome} Columns not read: ${unknownTitles.join(', ')}.`
  },
}

export const commands = new Map<string, Command>([
  ['grant-moderator', giveRole('moderator', 'Make a member a moderator')],
  ['import-clinics', importClinicFile],
  ['revoke-moderator', giveRole('member', 'Make a moderator an ordinary member')],
])

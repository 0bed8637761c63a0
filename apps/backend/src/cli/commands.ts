import { emailField, parseInput, type Me } from '@whiskerhood/shared'
import type { Parts } from '../parts'
import { setRole } from '../services/accounts/roles'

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

export const commands = new Map<string, Command>([
  ['grant-moderator', giveRole('moderator', 'Make a member a moderator')],
  ['revoke-moderator', giveRole('member', 'Make a moderator an ordinary member')],
])

import { unsubscribeUrl } from '@whiskerhood/backend/services/alerts/unsubscribe'
import { signIn } from '@whiskerhood/dev-server/actors'
import type { Sandbox } from '@whiskerhood/dev-server/sandbox'

export type Landmarks = Awaited<ReturnType<typeof findLandmarks>>

/** The ids that this demo town gave to what the tour visits. */
export async function findLandmarks(server: Sandbox) {
  async function find(table: string, condition: string) {
    const [row] = await server.query(`SELECT id FROM ${table} WHERE ${condition}`)
    if (!row) throw new Error(`The demo town has no ${table} where ${condition}`)
    return String(row.id)
  }

  const maya = await find('members', `display_name = 'Maya O.'`)
  return {
    maya,
    priya: await find('members', `display_name = 'Priya S.'`),
    ownPost: await find('posts', `text LIKE 'Three weeks since Pepper%'`),
    tomsPost: await find('posts', `text LIKE 'Any tips for brushing%'`),
    cat: await find('cats', `name = 'Pepper'`),
    ownMissing: await find('listings', `name = 'Biscuit'`),
    missing: await find('listings', `name = 'Soot'`),
    adoption: await find('listings', `name = 'Clover'`),
    adopted: await find('listings', `name = 'Nube'`),
    stray: await find('listings', `kind = 'stray'`),
    clinic: await find('clinics', `name = 'Harbourside Cat Clinic'`),
    openForEntries: await find('competitions', `title = 'The Perfect Loaf'`),
    openForVotes: await find('competitions', `title = 'Best Nap of the Month'`),
    event: await find('events', `title = 'Build shelters for street cats'`),
    pastEvent: await find('events', 'ends_at < now()'),
    reportCase: await find('report_cases', 'opened_at IS NOT NULL'),
    unsubscribe: unsubscribeUrl(server.parts.settings, { memberId: maya, toggle: 'messages' }),
  }
}

export const resident = (login: string) => (server: Sandbox) =>
  signIn(server, { email: `${login}@whiskerhood.test`, displayName: login }, server.guest())

import { randomUUID } from 'node:crypto'
import type { Drawing } from '../drawings/draw-cat'
import type { Resident } from './accounts'
import { inDays } from './calendar'
import type { Town } from './town'

interface DemoCompetition {
  title: string
  theme: string
  pose: Drawing['pose']
  /** Entries and voting each last a week. */
  openedDaysAgo: number
  entries: { by: Resident; coat: Drawing['coat']; voters?: Resident[] }[]
}

const competitions: DemoCompetition[] = [
  {
    title: 'If It Fits, I Sits',
    theme: 'Your cat in a box, a bowl or a bag. The smaller the better.',
    pose: 'boxed',
    openedDaysAgo: 20,
    entries: [
      { by: 'tom', coat: 'ginger', voters: ['maya', 'priya', 'lucia'] },
      { by: 'maya', coat: 'grey', voters: ['tom', 'ruth'] },
    ],
  },
  {
    title: 'Best Nap of the Month',
    theme: 'Show us the deepest sleep in the least likely place.',
    pose: 'asleep',
    openedDaysAgo: 10,
    entries: [
      { by: 'hana', coat: 'colourpoint', voters: ['kwame', 'lucia', 'ruth'] },
      { by: 'kwame', coat: 'tuxedo', voters: ['hana'] },
      { by: 'maya', coat: 'grey', voters: ['tom', 'priya'] },
      { by: 'tom', coat: 'ginger' },
    ],
  },
  {
    title: 'The Perfect Loaf',
    theme: 'Paws tucked, tail tucked. Extra marks for a golden crust.',
    pose: 'loaf',
    openedDaysAgo: 2,
    entries: [{ by: 'kwame', coat: 'tuxedo' }],
  },
]

async function addCompetition({ residents, picture }: Town, demo: DemoCompetition): Promise<void> {
  const { title, theme, pose, openedDaysAgo, entries } = demo
  const moderator = residents.ruth.api
  const competitionId = randomUUID()
  const onDay = (day: number) => inDays(day - openedDaysAgo, '18:00')
  const planned = {
    id: competitionId,
    title,
    theme,
    published: true,
    entryOpensAt: onDay(0),
    votingOpensAt: onDay(7),
    votingEndsAt: onDay(14),
  }
  // It passes through each stage, with the later ones put off until their turn.
  const stillVoting = { ...planned, votingEndsAt: onDay(101) }
  await moderator.createCompetition({ ...stillVoting, votingOpensAt: onDay(100) })

  const votes = []
  for (const { by, coat, voters = [] } of entries) {
    const owner = residents[by]
    const [cat] = (await owner.api.listMemberCats({ id: owner.id })).items
    if (!cat) throw new Error(`${by} has no cat to enter`)
    const photos = [await picture(owner, { coat, pose })]
    const { id } = await owner.api.enterCompetition({
      id: randomUUID(),
      competitionId,
      catId: cat.id,
      photos,
    })
    votes.push(...voters.map(voter => ({ voter, entryId: id })))
  }

  await moderator.editCompetition({ ...stillVoting, reason: 'One week for entries is enough.' })
  for (const { voter, entryId } of votes)
    await residents[voter].api.castVote({ competitionId, entryId })
  await moderator.editCompetition({ ...planned, reason: 'One week for voting is enough.' })
}

export async function addCompetitions(town: Town): Promise<void> {
  for (const competition of competitions) await addCompetition(town, competition)
}

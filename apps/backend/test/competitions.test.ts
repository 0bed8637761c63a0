import { expect, it } from 'vitest'
import { createTasks } from '../src/jobs/tasks'
import { alertTitlesOf } from './support/alerts'
import { idsOf, outcomeOf, readAllPages, statusOf } from './support/calls'
import { addCat } from './support/cats'
import { addCompetition, addEntry, enter, inHours, loggedAbout, moveOn } from './support/community'
import { startTestServer } from './support/server'

const server = await startTestServer()
const ruth = await server.moderator('Ruth')
const [maya, tom, priya] = await Promise.all(['Maya', 'Tom', 'Priya'].map(server.member))

/** A competition in voting, which Maya's Ash, Tom's Bo and Priya's Cleo entered in that order. */
async function startVoting() {
  const { id: competitionId } = await addCompetition(ruth)
  const ash = await addEntry(maya, competitionId, 'Ash')
  const bo = await addEntry(tom, competitionId, 'Bo')
  const cleo = await addEntry(priya, competitionId, 'Cleo')
  await moveOn(ruth, competitionId, 'voting')
  const vote = ({ api }, entry) => api.castVote({ competitionId, entryId: entry.id })
  async function standings({ api } = maya) {
    const { items } = await readAllPages(cursor =>
      api.listLeaderboard({ competitionId, cursor, limit: 2 })
    )
    return items.map(({ rank, catName, votes }) => `${rank}. ${catName} ${votes}`)
  }
  return { competitionId, ash, bo, cleo, vote, standings }
}

it('shows members a competition only once it is published and its entries open', async () => {
  const draft = await addCompetition(ruth, { published: false })
  const scheduled = await addCompetition(ruth, { entryOpensAt: inHours(1) })
  for (const { id, status } of [draft, scheduled]) {
    expect(status).toBe('draft')
    expect(await outcomeOf(maya.api.getCompetition({ id }))).toBe('404 not_found')
    expect(await outcomeOf(addEntry(maya, id))).toBe('409 entries_not_open')
    expect(idsOf(await maya.api.listCompetitions({}))).not.toContain(id)
    expect(idsOf(await ruth.api.listAllCompetitions({}))).toContain(id)

    await moveOn(ruth, id, 'entries')
    expect(idsOf(await maya.api.listCompetitions({}))).toContain(id)
    await moveOn(ruth, id, 'closed')
    expect(idsOf(await maya.api.listCompetitions({}))).not.toContain(id)
    expect(idsOf(await maya.api.listCompetitions({ scope: 'past' }))).toContain(id)
  }
})

it('takes one entry a cat, from its owner, and a repeat even after entries close', async () => {
  const { id: competitionId } = await addCompetition(ruth)
  const { id: catId } = await addCat(maya)
  expect(await outcomeOf(enter(tom, competitionId, catId))).toBe('404 not_found')
  const outcomes = await Promise.all([1, 2].map(() => outcomeOf(enter(maya, competitionId, catId))))
  expect(outcomes.sort()).toEqual(['409 already_entered', 'ok'])

  const [entry] = (await tom.api.listEntries({ competitionId })).items
  expect(await outcomeOf(tom.api.castVote({ competitionId, entryId: entry.id }))).toBe(
    '409 voting_not_open'
  )
  await moveOn(ruth, competitionId, 'voting')
  expect(
    await maya.api.enterCompetition({ id: entry.id, competitionId, catId, photos: [entry.photo] })
  ).toEqual(entry)
  expect(await outcomeOf(addEntry(tom, competitionId))).toBe('409 entries_not_open')
  expect(await maya.api.getCompetition({ id: competitionId })).toMatchObject({
    entryCount: 1,
    enteredCatIds: [catId],
    cover: entry.photo,
  })
})

it('gives each member one vote to move, never for their own, with ties to the earlier entry', async () => {
  const { competitionId, ash, bo, cleo, vote, standings } = await startVoting()
  expect(await outcomeOf(vote(maya, ash))).toBe('403 own_entry')
  await vote(maya, cleo)
  await vote(maya, cleo)
  expect(await standings()).toEqual(['1. Cleo 1', '2. Ash 0', '3. Bo 0'])

  await vote(tom, cleo)
  await vote(maya, bo)
  expect(await standings()).toEqual(['1. Bo 1', '2. Cleo 1', '3. Ash 0'])
  expect((await maya.api.getCompetition({ id: competitionId })).votedEntryId).toBe(bo.id)

  await maya.api.retractVote({ competitionId })
  await moveOn(ruth, competitionId, 'closed')
  expect(await outcomeOf(vote(tom, ash))).toBe('409 voting_not_open')
  expect(await outcomeOf(tom.api.retractVote({ competitionId }))).toBe('409 voting_not_open')
  expect(await standings()).toEqual(['1. Cleo 1', '2. Ash 0', '3. Bo 0'])
})

it('takes a late repeat of a vote, or of taking one back, after voting has closed', async () => {
  const { competitionId, cleo, vote, standings } = await startVoting()
  await vote(tom, cleo)
  await moveOn(ruth, competitionId, 'closed')

  await vote(tom, cleo)
  await maya.api.retractVote({ competitionId })
  expect(await outcomeOf(vote(maya, cleo))).toBe('409 voting_not_open')
  expect(await standings()).toEqual(['1. Cleo 1', '2. Ash 0', '3. Bo 0'])
})

it('refuses a vote for an entry of another competition', async () => {
  const [one, other] = [await startVoting(), await startVoting()]
  expect(await outcomeOf(one.vote(maya, other.bo))).toBe('404 not_found')
})

it('has exact totals after members change their votes all at once', async () => {
  const { competitionId, ash, bo, cleo, vote } = await startVoting()
  const voters = await Promise.all(Array.from({ length: 15 }, () => server.member()))
  const entries = [ash, bo, cleo]
  await Promise.all(
    [0, 1, 2, 1, 0].flatMap(turn =>
      voters.map((voter, index) => vote(voter, entries[(index + turn) % 3]))
    )
  )

  const choices = await Promise.all(
    voters.map(({ api }) => api.getCompetition({ id: competitionId }))
  )
  const { items } = await ruth.api.listEntries({ competitionId })
  expect(items.reduce((sum, entry) => sum + entry.votes, 0)).toBe(15)
  for (const { id, votes } of items) {
    expect(votes).toBe(choices.filter(choice => choice.votedEntryId === id).length)
  }
})

it('moves on by the clock, and tells entrants once of each stage', async () => {
  const [winner, second] = await Promise.all([server.member(), server.member()])
  const { id } = await addCompetition(ruth, { title: 'Boxes' })
  await addEntry(second, id, 'Dot')
  await addEntry(second, id, 'Eel')
  const entry = await addEntry(winner, id, 'Fig')
  const { announceStages } = createTasks(server.parts)
  const newsOf = member => alertTitlesOf(member, 'votingOpened', 'competitionEnded')

  await server.query(
    'UPDATE competitions SET voting_opens_at = $2 WHERE id = $1',
    id,
    inHours(-0.2)
  )
  await ruth.api.castVote({ competitionId: id, entryId: entry.id })
  await announceStages(undefined)
  await server.query('UPDATE competitions SET voting_ends_at = $2 WHERE id = $1', id, inHours(-0.1))
  await Promise.all([announceStages(undefined), announceStages(undefined)])

  expect(await newsOf(winner)).toEqual(['Fig won “Boxes”', 'Voting has opened in “Boxes”'])
  expect(await newsOf(second)).toEqual(['“Boxes” has ended', 'Voting has opened in “Boxes”'])
  expect(await newsOf(ruth)).toEqual([])
})

it('hides the entry of a blocked member without changing the ranks', async () => {
  const { competitionId, ash, vote, standings } = await startVoting()
  const viewer = await server.member()
  await viewer.api.blockMember({ id: maya.id })
  expect(await standings(viewer)).toEqual(['2. Bo 0', '3. Cleo 0'])
  expect(await outcomeOf(vote(viewer, ash))).toBe('404 not_found')
  expect((await viewer.api.getCompetition({ id: competitionId })).entryCount).toBe(2)
})

it('gives back the votes of an entry that goes, and deletes its photo', async () => {
  const { competitionId, ash, vote, standings } = await startVoting()
  await vote(tom, ash)
  expect(await outcomeOf(tom.api.withdrawEntry({ id: ash.id }))).toBe('403 forbidden')
  await maya.api.withdrawEntry({ id: ash.id })

  expect(await standings()).toEqual(['1. Bo 0', '2. Cleo 0'])
  expect(await tom.api.getCompetition({ id: competitionId })).toMatchObject({
    votedEntryId: null,
    entryCount: 2,
  })
  expect(await statusOf(ash.photo.url)).toBe(404)
})

it('lets a cat enter again after a withdrawal, but not after a removal', async () => {
  const { id } = await addCompetition(ruth, { title: 'Hats' })
  const cat = await addCat(maya, { name: 'Ash' })
  await maya.api.withdrawEntry({ id: (await enter(maya, id, cat.id)).id })
  await ruth.api.removeEntry({ id: (await enter(maya, id, cat.id)).id, reason: 'A dog' })

  expect(await outcomeOf(enter(maya, id, cat.id))).toBe('409 already_entered')
  expect(await alertTitlesOf(maya, 'entryRemoved')).toEqual(['A moderator removed Ash from “Hats”'])
  expect(await loggedAbout(ruth, 'Hats')).toContain('Ruth: removeEntry, A dog')
})

it('keeps the times in order, never goes back a stage, and logs each change', async () => {
  await expect(addCompetition(ruth, { votingEndsAt: inHours(2) })).rejects.toMatchObject({
    fields: { votingEndsAt: 'Choose a time after voting opens.' },
  })
  const { id } = await addCompetition(ruth, { title: 'Paws' })
  const entry = await addEntry(maya, id)
  const voting = await moveOn(ruth, id, 'voting')
  expect(await moveOn(ruth, id, 'entries')).toEqual(voting)

  const edit = change =>
    outcomeOf(ruth.api.editCompetition({ ...voting, ...change, reason: 'More time' }))
  expect(await edit({ votingOpensAt: inHours(1) })).toBe('409 stage_passed')
  expect(await edit({ published: false })).toBe('409 stage_passed')
  expect(await edit({ votingEndsAt: inHours(100) })).toBe('ok')

  expect(await outcomeOf(ruth.api.deleteCompetition({ id, reason: 'Empty' }))).toBe(
    '409 has_entries'
  )
  await maya.api.withdrawEntry({ id: entry.id })
  await ruth.api.deleteCompetition({ id, reason: 'Empty' })
  expect(await outcomeOf(ruth.api.getCompetition({ id }))).toBe('404 not_found')
  expect(await loggedAbout(ruth, 'Paws')).toEqual([
    'Ruth: advanceCompetition, Ready early',
    'Ruth: createCompetition',
    'Ruth: deleteCompetition, Empty',
    'Ruth: editCompetition, More time',
  ])
})

import { CAT_CHANGES_PAGE_SIZE } from '@whiskerhood/shared'
import { describe, expect, it } from 'vitest'
import { outcomeOf } from './support/calls'
import { addCat, addDailyLog, addFullHouse, addVaccination, addWeight } from './support/cats'
import { startTestServer } from './support/server'

const server = await startTestServer()

async function ownerOfCat() {
  const owner = await server.member()
  return { owner, api: owner.api, catId: (await addCat(owner)).id }
}

describe('an entry', () => {
  it('keeps edits of different fields that arrive together', async () => {
    const { owner, api, catId } = await ownerOfCat()
    const { id } = await addVaccination(owner, catId)
    await Promise.all([
      api.editVaccination({ catId, id, notes: 'Batch 12' }),
      api.editVaccination({ catId, id, nextDueOn: '2027-03-01' }),
    ])
    expect(await addVaccination(owner, catId, { id })).toMatchObject({
      vaccine: 'FVRCP',
      notes: 'Batch 12',
      nextDueOn: '2027-03-01',
    })
  })

  it('stays deleted through a late edit or repeat', async () => {
    const { owner, api, catId } = await ownerOfCat()
    const weight = await addWeight(owner, catId)
    await api.deleteWeight(weight)

    expect(await outcomeOf(api.deleteWeight(weight))).toBe('ok')
    expect(await outcomeOf(api.editWeight(weight))).toBe('410 already_deleted')
    expect(await outcomeOf(api.createWeight(weight))).toBe('410 already_deleted')
  })

  it('weighs whole grams from 100 to 15,000', async () => {
    const { owner, catId } = await ownerOfCat()
    const isTaken = async (grams: number) =>
      (await outcomeOf(addWeight(owner, catId, { grams }))) === 'ok'
    expect(await Promise.all([99, 100, 4000.5, 15_000, 15_001].map(isTaken))).toEqual([
      false,
      true,
      false,
      true,
      false,
    ])
  })

  it('is not due before it was given', async () => {
    const { owner, catId } = await ownerOfCat()
    await expect(addVaccination(owner, catId, { nextDueOn: '2026-02-28' })).rejects.toMatchObject({
      fields: { nextDueOn: 'Choose a day after the dose was given.' },
    })
  })
})

describe('two logs of one day', () => {
  async function merged() {
    const { owner, api, catId } = await ownerOfCat()
    const first = await addDailyLog(owner, catId, { appetite: 'low', note: 'Left breakfast' })
    const second = { catId, id: crypto.randomUUID(), mood: 'high', note: 'Played' } as const
    return { owner, api, first, second, log: await addDailyLog(owner, catId, second) }
  }

  it('become one that keeps both, however often the second is repeated', async () => {
    const { owner, first, second, log } = await merged()
    expect(log).toEqual({ ...first, mood: 'high', note: 'Left breakfast\nPlayed' })
    expect(await addDailyLog(owner, second.catId, second)).toEqual(log)
  })

  it('let each phone go on editing its own words', async () => {
    const { api, first, second } = await merged()
    await api.editDailyLog({ ...second, seenNote: 'Played', note: 'Played fetch' })
    const { note } = await api.editDailyLog({ ...first, seenNote: 'Left breakfast', note: null })
    expect(note).toBe('Played fetch')
  })

  it('are deleted under either id, and leave the day free', async () => {
    const { owner, api, first, second } = await merged()
    await api.deleteDailyLog(second)

    expect(await outcomeOf(api.editDailyLog(first))).toBe('410 already_deleted')
    expect(await outcomeOf(addDailyLog(owner, first.catId, second))).toBe('410 already_deleted')
    expect(await addDailyLog(owner, first.catId, { note: 'Anew' })).toMatchObject({ note: 'Anew' })
  })

  it('can be rewritten whole, though together they pass the length of one note', async () => {
    const { owner, catId } = await ownerOfCat()
    await addDailyLog(owner, catId, { note: 'a'.repeat(600) })
    const { id, note: seenNote } = await addDailyLog(owner, catId, { note: 'b'.repeat(600) })
    const note = `${seenNote}\nBetter by evening`
    expect(await owner.api.editDailyLog({ id, catId, seenNote, note })).toMatchObject({ note })
  })

  it('stop joining once the note is full', async () => {
    const { owner, catId } = await ownerOfCat()
    const addNoteOf = (letter: string) => addDailyLog(owner, catId, { note: letter.repeat(1000) })
    for (const letter of 'abcd') await addNoteOf(letter)
    expect(await outcomeOf(addNoteOf('e'))).toBe('409 log_full')
  })
})

describe('the list of changes', () => {
  it('gives a new phone everything, and then one record for one edit', async () => {
    const owner = await server.member()
    await addFullHouse(server, owner, 'Fine')
    const records = []
    let page = { revision: 0, hasMore: true, records: [] }
    while (page.hasMore) {
      page = await owner.api.listCatChanges({ after: page.revision })
      expect(page.records.length).toBeLessThanOrEqual(CAT_CHANGES_PAGE_SIZE)
      records.push(...page.records)
    }
    expect([records.length, new Set(records.map(({ id }) => id)).size]).toEqual([7310, 7310])

    const edited = await owner.api.editDailyLog({ ...records[0], mood: 'low' })
    expect(await owner.api.listCatChanges({ after: page.revision })).toMatchObject({
      records: [edited],
      deletedIds: [],
      hasMore: false,
    })
  })

  it('does not skip a slow write that a quick one tries to overtake', async () => {
    const { owner, api, catId } = await ownerOfCat()
    const weight = await addWeight(owner, catId)
    const start = await api.listCatChanges({})
    const countWaiting = async () =>
      (
        await server.query(
          `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`
        )
      ).length

    const holder = await server.parts.db.pool.connect()
    await holder.query('BEGIN')
    await holder.query('SELECT FROM weights WHERE id = $1 FOR UPDATE', [weight.id])
    const slow = api.editWeight({ ...weight, grams: 4100 })
    let quick, meanwhile
    try {
      await expect.poll(countWaiting).toBe(1)
      quick = addVaccination(owner, catId)
      await expect.poll(countWaiting).toBe(2)
      meanwhile = await api.listCatChanges({ after: start.revision })
    } finally {
      await holder.query('COMMIT')
      holder.release()
    }

    const written = await Promise.all([slow, quick])
    expect((await api.listCatChanges({ after: meanwhile.revision })).records).toEqual(written)
  })

  it('reaches a phone that synced after the backup which was restored', async () => {
    const { owner, api, catId } = await ownerOfCat()
    const { revision } = await api.listCatChanges({})
    await server.query('UPDATE cat_revisions SET revision = 1 WHERE owner_id = $1', owner.id)

    const weight = await addWeight(owner, catId)
    expect((await api.listCatChanges({ after: revision })).records).toEqual([weight])
  })
})

import { randomUUID } from 'node:crypto'
import type { CatBook, OwnRecord } from '@whiskerhood/mobile/src/lib/cats/records'
import { addDays } from '@whiskerhood/shared'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import {
  addCat,
  addDailyLog,
  addVaccination,
  addWeight,
} from '../../apps/backend/test/support/cats'
import { startTestServer } from '../../apps/backend/test/support/server'
import { openPhone, type Phone } from './phone'

const server = await startTestServer()

/** Every turn writes values of its own, so that each can be traced to the end. */
const valuesOf = {
  cat: (turn: number) => ({ name: `Name ${turn}`, breed: `Breed ${turn}` }),
  vaccination: (turn: number) => ({ vaccine: `Vaccine ${turn}`, notes: `Notes ${turn}` }),
  weight: (turn: number) => ({ grams: 1000 + turn, measuredOn: addDays('2025-01-01', turn) }),
  dailyLog: (turn: number) => ({ note: `Line ${turn}` }),
}

const anyStep = fc.record({
  side: fc.nat(1),
  act: fc.constantFrom(
    ...'add add edit edit edit edit delete sync sync loseReply loseReply restart'.split(' ')
  ),
  kind: fc.constantFrom('cat', 'vaccination', 'weight', 'dailyLog', 'dailyLog'),
  choice: fc.nat(11),
})

const recordsOf = (book: CatBook) => Object.values(book).flat()
const byId = (book: CatBook) => Object.fromEntries(recordsOf(book).map(each => [each.id, each]))

/** Logs of one day are one record, whichever id they began with. */
const placeOf = (record: OwnRecord) =>
  record.kind === 'dailyLog' ? `${record.catId} ${record.day}` : record.id

/** What a record says, as one fact for each traced field, or for each line of a note. */
const factsOf = (record: OwnRecord, fields = Object.keys(valuesOf[record.kind](0))) =>
  fields.flatMap(field =>
    String(record[field])
      .split('\n')
      .map(line => `${placeOf(record)} ${field}: ${line}`)
  )

/** What the two owners did, kept apart from the code under test. */
function openLedger() {
  const written: { record: OwnRecord; facts: string[] }[] = []
  const deleted = new Set<string>()
  /** Facts that someone had before their eyes, and overwrote or deleted. */
  const replaced: string[] = []

  async function play(phone: Phone, { act, kind, choice }, turn: number) {
    if (act in phone) return phone[act]()
    const pick = <Item>(items: Item[]) => items[choice % items.length]
    const values = valuesOf[kind](turn)
    const cat = pick(phone.book().cat)
    const seen = pick<OwnRecord>(phone.book()[kind])

    if (act === 'add' && cat) {
      const day = pick(['2026-03-01', '2026-03-02'])
      const rest = { catId: cat.id, day, givenOn: day, appetite: 'low', mood: 'normal' }
      const record = {
        kind,
        id: randomUUID(),
        createdAt: new Date().toISOString(),
        ...(kind !== 'cat' && rest),
        ...values,
      }
      written.push({ record, facts: factsOf(record) })
      await phone.change('add', record)
    } else if (act === 'edit' && seen) {
      const [field, value] = pick(Object.entries(values))
      replaced.push(...factsOf(seen, [field]))
      written.push({ record: seen, facts: factsOf({ ...seen, ...values }, [field]) })
      await phone.change('edit', seen, { [field]: value })
    } else if (act === 'delete' && seen) {
      replaced.push(...factsOf(seen))
      deleted.add(placeOf(seen))
      await phone.change('delete', seen)
    }
  }

  function check(book: CatBook) {
    const facts = recordsOf(book).flatMap(record => factsOf(record))
    const places = recordsOf(book).map(placeOf)
    expect(facts.filter(fact => replaced.includes(fact))).toEqual([])
    expect(places).toEqual([...new Set(places)])

    for (const { record, facts: own } of written) {
      if (deleted.has(placeOf(record)) || deleted.has(record.catId)) continue
      expect(places).toContain(placeOf(record))
      if (record.kind === 'dailyLog')
        expect([...facts, ...replaced]).toEqual(expect.arrayContaining(own))
    }
  }

  return { play, check }
}

/** They share one cat, with one entry of each kind. */
async function twoPhonesInSync() {
  const owner = await server.member()
  const cat = await addCat(owner)
  await addVaccination(owner, cat.id)
  await addWeight(owner, cat.id)
  await addDailyLog(owner, cat.id, { note: 'First line' })
  const [first, second] = [await openPhone(owner), await openPhone(owner)]
  for (const phone of [first, second]) await phone.sync()
  return { owner, first, second }
}

it('two phones that edit offline end up equal, with nothing lost and nothing brought back', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(anyStep, { minLength: 40, maxLength: 40 }), async steps => {
      const { owner, first, second } = await twoPhonesInSync()
      const newPhone = await openPhone(owner)
      const phones = [first, second, newPhone]
      const ledger = openLedger()

      for (const [turn, step] of steps.entries()) await ledger.play(phones[step.side], step, turn)
      for (const phone of [first, second, first, newPhone]) await phone.sync()
      await second.restart()
      for (const phone of phones) phone.close()

      expect(byId(first.book())).toEqual(byId(newPhone.book()))
      expect(byId(second.book())).toEqual(byId(newPhone.book()))
      ledger.check(newPhone.book())
    }),
    { seed: 2027, numRuns: 15, unbiased: true, endOnFailure: true }
  )
})

it.each(Object.keys(valuesOf))('a repeated edit of a %s does not undo a later one', async kind => {
  const { first, second } = await twoPhonesInSync()
  async function edit(phone: Phone, turn: number) {
    await phone.change('edit', phone.book()[kind][0], valuesOf[kind](turn))
  }

  await edit(first, 1)
  await first.loseReply()
  await second.sync()
  await edit(second, 2)
  await second.sync()
  await first.sync()
  expect(first.book()[kind]).toMatchObject([valuesOf[kind](2)])
})

it("two phones' offline edits of different fields both stand", async () => {
  const { first, second } = await twoPhonesInSync()
  await first.change('edit', first.book().cat[0], { name: 'Pep' })
  await second.change('edit', second.book().cat[0], { breed: 'Bengal' })
  for (const phone of [first, second]) await phone.sync()
  expect(second.book().cat).toMatchObject([{ name: 'Pep', breed: 'Bengal' }])
})

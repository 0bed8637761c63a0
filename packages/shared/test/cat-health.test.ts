import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import {
  boostersDue,
  isBigWeightChange,
  kilogramsField,
  mergeNotes,
  parseInput,
  planReminders,
  weightBefore,
} from '../src'
import { travelTo } from './support/time-zone'

const seeded = { seed: 2027 }

describe('a typed weight', () => {
  it.each(['4.5', '4,5', ' 4,50 ', '4.500', '4.5 kg', '4,5KG', '４．５'])(
    '"%s" is 4.5 kg',
    typed => {
      expect(kilogramsField.parse(typed)).toBe(4500)
    }
  )

  it.each(['', ',', 'four', '4.5.1', '-4', '4 5', '1e1', '9 lb', '4.5678'])(
    '"%s" is no number',
    typed => {
      expect(() => parseInput(kilogramsField, typed)).toThrow('as a number')
    }
  )

  it.each(['0', '0.099', '15.001', '4500'])('"%s" is out of range', typed => {
    expect(() => parseInput(kilogramsField, typed)).toThrow('from 0.1 to 15 kg')
  })

  it('reads back to the gram as either language writes it', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 100, max: 15_000 }),
        fc.constantFrom('en', 'es'),
        (grams, locale) => {
          expect(kilogramsField.parse((grams / 1000).toLocaleString(locale))).toBe(grams)
        }
      ),
      seeded
    )
  })
})

describe('a change of weight', () => {
  it.each([
    [3000, 3600, false],
    [3000, 3601, true],
    [3000, 2400, false],
    [3000, 2399, true],
  ])('from %i g to %i g asks: %s', (previous, grams, asks) => {
    expect(isBigWeightChange(previous, grams)).toBe(asks)
  })

  it('is measured from the weighing before it, not the last one entered', () => {
    const weights = [{ measuredOn: '2026-09-01' }, { measuredOn: '2026-01-01' }]
    expect(weightBefore('2026-02-01', weights)).toBe(weights[1])
    expect(weightBefore('2025-12-31', weights)).toBeUndefined()
  })
})

describe('reminders', () => {
  const dose = { catId: 'pepper', vaccine: 'FVRCP', givenOn: '2026-03-16', nextDueOn: '2027-03-16' }
  const timesOf = (doses: (typeof dose)[], now = '2027-01-01T00:00:00Z') =>
    planReminders(doses, new Date(now)).map(({ at }) => at.toISOString())

  it('stay at 09:00 across a change of the clocks, and are never in the past', () => {
    travelTo('America/New_York')
    expect(timesOf([dose])).toEqual(['2027-03-09T14:00:00.000Z', '2027-03-15T13:00:00.000Z'])
    expect(timesOf([dose], '2027-03-09T14:00:00Z')).toEqual(['2027-03-15T13:00:00.000Z'])
  })

  it('end with a later dose of the same vaccine for the same cat', () => {
    const later = { ...dose, vaccine: 'fvrcp', givenOn: '2026-12-30', nextDueOn: null }
    expect(timesOf([dose, later])).toEqual([])
    expect(
      timesOf([dose, { ...later, catId: 'miso' }, { ...later, vaccine: 'FeLV' }])
    ).toHaveLength(2)
  })

  it('show in the app from a week before, for as long as the dose is owed', () => {
    const isShown = (day: string) => boostersDue([dose], day).length > 0
    expect(['2027-03-08', '2027-03-09', '2029-01-01'].map(isShown)).toEqual([false, true, true])
  })
})

it('a rewritten note keeps the lines that either side added, and drops those that either removed', () => {
  const everyLine = ['Ate', 'Slept', 'Sneezed', 'Played', 'Hid']
  const lines = fc.shuffledSubarray(everyLine)
  const noteOf = (some: string[]) => some.join('\n') || null
  fc.assert(
    fc.property(lines, lines, lines, (seen, theirs, mine) => {
      const isKept = (line: string) =>
        seen.includes(line)
          ? theirs.includes(line) && mine.includes(line)
          : theirs.includes(line) || mine.includes(line)
      const merged = mergeNotes(noteOf(theirs), noteOf(seen), noteOf(mine))
      expect(merged?.split('\n').sort() ?? []).toEqual(everyLine.filter(isKept).sort())
    }),
    seeded
  )
})

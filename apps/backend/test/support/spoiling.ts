import { randomUUID } from 'node:crypto'
import { idField } from '@whiskerhood/shared'
import fc from 'fast-check'
import { writeCursor } from '../../src/db/paging'

export const SEED = 2027

const instants = [
  '0000-01-01T00:00:00Z',
  '1000-01-01T00:00Z',
  '2027-02-30T00:00:00Z',
  `2027-01-01T00:00:00.${'1'.repeat(200)}Z`,
  '2999-12-31T23:59:59-23:59',
  '9999-12-31T23:59:59.9999999Z',
]

const cursorKeys = [
  [2 ** 31 - 1, '2027-01-01T00:00:00Z'],
  ...[...instants, 1e308, 5e-324, 'a\0b', '\ud800'].map(key => [key]),
]

const oddCursors = [
  ...cursorKeys.map(key => writeCursor([...key, randomUUID()])),
  ...[2 ** 31, 2 ** 31 - 1].map(seq => writeCursor([seq])),
  '%',
]

const oddValues: unknown[] = [
  ...[undefined, null, false, [], [[]], [{ id: 1 }], {}],
  ...[0, -1, 0.5, 5e-324, 90, -180, 2 ** 31 - 1, 2 ** 53 - 1, 1e30],
  ...['', 'a\0b', `'"\\%_{(:*&|!$1`, '🐈‍⬛'.repeat(30), 'ﷺ'.repeat(30), 'x'.repeat(2000)],
  ...fc.sample(fc.jsonValue({ maxDepth: 2 }), { seed: SEED, numRuns: 4 }),
  ...fc.sample(fc.string({ unit: 'grapheme', minLength: 2 }), { seed: SEED, numRuns: 2 }),
]

/** What to send in place of a valid value, going by what that looks like. A first cursor is blank. */
export function oddValuesFor(valid: unknown, wrongIds: unknown[]): unknown[] {
  if (valid === '') return oddCursors
  if (idField.safeParse(valid).success) return [...wrongIds, randomUUID(), ...oddValues]
  const isDate = typeof valid === 'string' && /^\d{4}-/.test(valid)
  return isDate ? ['1900-01-01', '2099-12-31', ...instants, ...oddValues] : oddValues
}

const isNested = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null

/** The path of every field, those inside lists and objects included. */
export const fieldPaths = (input: unknown): string[][] =>
  Object.entries(isNested(input) ? input : {}).flatMap(([key, value]) => [
    [key],
    ...fieldPaths(value).map(path => [key, ...path]),
  ])

export const valueAt = (input: unknown, path: string[]) =>
  path.reduce((inner, key) => (isNested(inner) ? inner[key] : undefined), input)

export function withValueAt(input: unknown, [key, ...rest]: string[], value: unknown): unknown {
  if (key === undefined || !isNested(input)) return value
  return Object.assign(structuredClone(input), { [key]: withValueAt(input[key], rest, value) })
}

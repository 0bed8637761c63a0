import { setImmediate as endOfTurn } from 'node:timers/promises'
import type { Queries } from './database'

/**
 * Makes the look-ups of one turn of the event loop share one query. Nothing is remembered: the
 * query starts after the last of them was asked for. Each row says which key it answers, from 1.
 */
export function lookUpTogether<Key, Row>(
  find: (db: Queries, keys: Key[]) => Promise<(Row & { ordinality: number })[]>
) {
  const gathering = new Map<Queries, { keys: Key[]; rows: Promise<Map<number, Row>> }>()

  function startBatch(db: Queries) {
    const keys: Key[] = []
    const rows = endOfTurn().then(async () => {
      gathering.delete(db)
      const found = await find(db, keys)
      return new Map(found.map(({ ordinality, ...row }) => [ordinality, row as Row]))
    })
    gathering.set(db, { keys, rows })
    return { keys, rows }
  }

  return async (db: Queries, key: Key): Promise<Row | undefined> => {
    const { keys, rows } = gathering.get(db) ?? startBatch(db)
    const ordinality = keys.push(key)
    return (await rows).get(ordinality)
  }
}

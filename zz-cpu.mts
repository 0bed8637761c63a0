import pg from 'pg'; import { readFileSync } from 'node:fs'
import { listings } from './tools/bench/areas/listings'
import { posts } from './tools/bench/areas/posts'
import { endpoints, parseInput } from '@whiskerhood/shared'
import * as search from './apps/backend/src/services/listings/search'
import { listFeed } from './apps/backend/src/services/posts/feeds'
import { openDatabase } from './apps/backend/src/db/database'
import { idOf } from './tools/bench/numbering'
const fns: any = { ...search, listFeed }
for (const [name, members] of [['bench_listings_small', 10000], ['bench_listings_big', 100000]] as const) {
const db = openDatabase({ databaseUrl: `postgres:///${name}?user=root`, publicUrl: 'http://localhost:4150' } as any, console as any)
const pid = (await db.pool.query('select pg_backend_pid() p')).rows[0].p
const pgCpu = () => Number(readFileSync(`/proc/${pid}/schedstat`, 'utf8').split(' ')[0]) / 1e6
const all: any[] = [...(members == 10000 ? [(await posts.scenarios({ members } as any))[0]] : []), ...await listings.scenarios({ members } as any)]
for (const s of all) { let size = 0
  const once = async () => { const n = s.next(); size = JSON.stringify(await fns[s.endpoint](db, idOf('member', n.member), parseInput((endpoints as any)[s.endpoint].input, n.input))).length }
  for (let k = 0; k < 200; k++) await once()
  const a = pgCpu(), u = process.cpuUsage(), N = 400
  for (let k = 0; k < N; k++) await once()
  const d = process.cpuUsage(u); console.log(name, s.title.padEnd(34), 'pg', ((pgCpu() - a) / N).toFixed(2), 'node', ((d.user + d.system) / 1000 / N).toFixed(2), size)
}
await db.close() }

import fc from 'fast-check'
import { describe, expect, it } from 'vitest'
import { addPost, idsOf, readAllPages } from './support/calls'
import { startTestServer } from './support/server'

const server = await startTestServer()
const reader = await server.member('Reader')
const writer = await server.member('Writer')

describe('searching members', async () => {
  const names = [
    'Lucía Fernández',
    'María José García',
    'Ana Anaya',
    'Anabel O’Neill-Ng',
    '🐈Søren',
  ]
  await Promise.all(names.map(server.member))
  const found = async (q: string) => {
    const { items } = await readAllPages(cursor =>
      reader.api.searchMembers({ q, cursor, limit: 1 })
    )
    return items.map(member => member.displayName)
  }

  it.each([
    ['LUCIA', [names[0]]],
    [' fernández '.normalize('NFD'), [names[0]]],
    ['garcia mar', [names[1]]],
    ['ana', [names[2], names[3]]],
    ["o'neill", [names[3]]],
    ['ng', [names[3]]],
    ['@soren', [names[4]]],
    ['ucia', []],
    ['lucia garcia', []],
    ['%', []],
    ['l_cia', []],
    ["\\' OR 1=1 --", []],
  ])('for %j', async (q, expected) => {
    expect(await found(q)).toEqual(expected)
  })

  it('follows a change of name', async () => {
    await (await server.member('Quentin')).api.updateMe({ displayName: 'Zoë' })
    expect([await found('quentin'), await found('zoe')]).toEqual([[], ['Zoë']])
  })
})

describe('searching posts', async () => {
  const text =
    '¿Vacunas en Málaga?Will, Pepper’s black/white kittens, came from São Paulo <b>100%</b>'
  const post = await addPost(writer, { text })
  const found = async (q: string, limit?: number) =>
    idsOf(await readAllPages(cursor => reader.api.searchPosts({ q, cursor, limit })))

  it.each([
    'MALAGA',
    'paulo sao',
    'vacuna',
    'kitten',
    'pepper',
    'will',
    'white',
    '100%',
    'black\n&',
  ])('finds it by %j', async q => {
    expect(await found(q)).toEqual([post.id])
  })

  it.each(['malaga madrid', '%', '_', '!madrid', "'); DROP TABLE posts; --", '🐈'])(
    'finds nothing by %j',
    async q => {
      expect(await found(q)).toEqual([])
    }
  )

  it('follows edits, hiding and deletion', async () => {
    const [edited, hidden, deleted] = await Promise.all(
      [1, 2, 3].map(() => addPost(writer, { text: 'Sardines' }))
    )
    await writer.api.editPost({ id: edited.id, text: 'Mackerel' })
    await server.query('UPDATE posts SET hidden = true WHERE id = $1', hidden.id)
    await writer.api.deletePost({ id: deleted.id })
    expect([await found('sardines'), await found('mackerel')]).toEqual([[], [edited.id]])
  })

  it('gives every match once, newest first, however the posts are spread over time', async () => {
    const minutesAgo = fc.oneof(...[3, 500, 20_000, 900_000].map(max => fc.nat(max)))
    const posts = fc.array(fc.tuple(fc.constantFrom('tuna', 'tuna', 'cod'), minutesAgo), {
      minLength: 60,
      maxLength: 200,
    })
    const author = await server.member()
    await fc.assert(
      fc.asyncProperty(posts, fc.integer({ min: 10, max: 25 }), async (rows, limit) => {
        await server.query('DELETE FROM posts WHERE author_id = $1', author.id)
        await server.query(
          `INSERT INTO posts (id, author_id, text, created_at)
          SELECT gen_random_uuid(), $1, row ->> 0, now() - (row ->> 1)::int * interval '1 minute'
          FROM json_array_elements($2) row`,
          author.id,
          JSON.stringify(rows)
        )
        const items = await server.query(
          `SELECT id FROM posts WHERE text = 'tuna' ORDER BY created_at DESC, id DESC`
        )
        expect(await found('tuna', limit)).toEqual(items.map(row => row.id))
      }),
      { seed: 2027, numRuns: 12 }
    )
  })
})

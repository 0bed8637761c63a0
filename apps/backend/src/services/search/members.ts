import { idField, type Input, type MemberSummary, type Page } from '@whiskerhood/shared'
import sql from 'sql-template-tag'
import { z } from 'zod'
import type { Queries } from '../../db/database'
import { paging, type Order } from '../../db/paging'
import { memberSummaryOf } from '../members/summary'
import { memberVisibleTo } from '../visibility'

interface Match {
  word: string
  member: MemberSummary
}

/** Puts "Ana" before "Anabel". */
const byMatchedWord: Order<Match> = {
  columns: ['n.word', 'n.member_id'],
  direction: 'ASC',
  keySchema: z.tuple([z.string().regex(/^\P{Cc}+$/u), idField]),
  keyOf: ({ word, member }) => [word, member.id],
}

/** Walks the names with a word that begins like the longest one typed, and checks the others. */
export async function searchMembers(
  db: Queries,
  viewerId: string,
  input: Input<'searchMembers'>
): Promise<Page<MemberSummary>> {
  const page = paging<Match>(byMatchedWord, input)
  const matches = await db.all<Match>(sql`
    WITH typed AS (SELECT start FROM string_to_table(search_text(${input.q}), ' ') start),
      longest AS (SELECT start FROM typed ORDER BY length(start) DESC, start LIMIT 1)
    SELECT n.word, ${memberSummaryOf('n.member_id')} AS member FROM name_words n
    WHERE n.word >= (TABLE longest) AND n.word < (TABLE longest) || U&'\\+10FFFF' AND ${page.after}
      AND ' ' || n.whole_name LIKE ALL (ARRAY(SELECT '% ' || start || '%' FROM typed))
      -- "Ana Anaya" is listed once, under the first of her words that match.
      AND n.word <= (
        SELECT min(word) FROM string_to_table(n.whole_name, ' ') word WHERE word ^@ (TABLE longest))
      AND ${memberVisibleTo(viewerId, 'n.member_id')}
    ORDER BY ${page.orderBy} LIMIT ${page.size}`)
  const { items, nextCursor } = page.toPage(matches)
  return { items: items.map(match => match.member), nextCursor }
}

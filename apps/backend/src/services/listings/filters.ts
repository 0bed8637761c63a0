import { foldText, monthsOfAgeGroup, type AgeGroup, type Input } from '@whiskerhood/shared'
import sql, { join, type Sql } from 'sql-template-tag'

const DAYS_LISTED_AFTER_ENDING = 30

/**
 * Each word of a breed, so that "Siamese" finds "Siamese cross". A remark in brackets is left out,
 * and the prefix keeps a "white" in a breed apart from the coat.
 */
export const breedTermsOf = (breed?: string | null): string[] =>
  (foldText(breed ?? '').match(/\(.*\)|[\p{L}\p{N}]{1,60}/gu) ?? [])
    .filter(word => !word.startsWith('('))
    .map(word => `breed:${word}`)

export const bornMonthsAgo = (months: number | null): Sql =>
  sql`(current_date - make_interval(months => ${months}))::date`

/** A query for a trait from each group. Traits hold no quotes, so none is escaped. */
export function oneOfEach(groups: readonly (readonly string[])[]): Sql {
  const query = groups.map(group => `(${group.map(trait => `'${trait}'`).join('|')})`).join('&')
  return sql`${query}::tsquery`
}

function isAged(group: AgeGroup): Sql {
  const { from, below } = monthsOfAgeGroup[group]
  return sql`l.born_on <= (SELECT ${bornMonthsAgo(from)})
    AND l.born_on > (SELECT ${bornMonthsAgo(below)})`
}

function hasWords(words: string): Sql {
  const patterns = foldText(words)
    .split(/[\s,]+/)
    .map(word => `%${word.replace(/[\\%_]/g, '\\$&')}%`)
  return sql`l.words LIKE ALL (${patterns})`
}

/** Whether `listings l` passes a search's filters, its area aside. */
export function passesFilters(search: Input<'listListingPins'>): Sql {
  const { kind, status, breed, sex, age, coat, goodWith = [], words } = search
  const required = [sex, coat, ...goodWith, ...breedTermsOf(breed)].flatMap(trait => trait ?? [])
  const traits = [kind, ...(status ? [status] : []), ...required.map(trait => [trait])]
  return join(
    [
      sql`l.traits @@ ${oneOfEach(traits)}`,
      sql`(l.ended_at > now() - make_interval(days => ${DAYS_LISTED_AFTER_ENDING})) IS NOT FALSE`,
      ...(age ? [isAged(age)] : []),
      ...(words ? [hasWords(words)] : []),
    ],
    ' AND '
  )
}

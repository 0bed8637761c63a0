import type { Page } from '@whiskerhood/shared'
import sql, { type Sql } from 'sql-template-tag'

export interface JsonRow {
  json: string
}

/** A whole select list as the one column of a `JsonRow`. Its instants need `jsonInstant`. */
export const asJson = (columns: Sql): Sql =>
  sql`(SELECT row_to_json(item)::text FROM (SELECT ${columns}) item) AS json`

/**
 * A page whose items are sent as PostgreSQL wrote them. For wide rows, reading each column and
 * writing it out again would be half of the server's work.
 */
export class JsonPage<Item> implements Page<Item> {
  readonly nextCursor: string | null
  readonly #items: string

  constructor({ items, nextCursor }: Page<JsonRow>) {
    this.nextCursor = nextCursor
    this.#items = `[${items.map(({ json }) => json).join()}]`
  }

  get items(): Item[] {
    return JSON.parse(this.#items) as Item[]
  }

  get text(): string {
    return `{"items":${this.#items},"nextCursor":${JSON.stringify(this.nextCursor)}}`
  }
}

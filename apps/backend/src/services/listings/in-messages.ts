import sql, { raw, type Sql } from 'sql-template-tag'
import { visibleTo } from '../visibility'

/** The id, if both members may see that listing. Otherwise null: the message goes without its card. */
export const attachableListing = (id: string, senderId: string, recipientId: string): Sql => sql`(
  SELECT l.id FROM listings l
  WHERE l.id = ${id} AND ${visibleTo(senderId, 'l')} AND ${visibleTo(recipientId, 'l')})`

/**
 * Whether a message is about a cat that is still missing or unclaimed. Only the first message
 * carries the card, so the conversation's earlier cards count too.
 */
export const isAboutLostCat = (
  conversationColumn: string,
  listingColumn: string
): Sql => sql`EXISTS (
  SELECT FROM listings l
  WHERE l.kind <> 'adoption' AND l.status = 'open' AND l.deleted_at IS NULL
    AND l.id = ANY (${raw(listingColumn)} || ARRAY(
      SELECT listing_id FROM messages
      WHERE conversation_id = ${raw(conversationColumn)} AND listing_id IS NOT NULL)))`

export const conversationsAbout = (listingId: string): Sql =>
  sql`SELECT conversation_id FROM messages WHERE listing_id = ${listingId} AND deleted_at IS NULL`

import type { AlertDetails, AlertKind, Language } from '@whiskerhood/shared'
import type { Sql } from 'sql-template-tag'
import type { ViewerId } from '../../visibility'

export interface MailContext {
  language: Language
  publicUrl: string
}

interface AlertSource<Details> {
  /**
   * Selects the kind's details, from `alert.subject_id`, `alert.occasion` and the `members` row
   * `actor`. While it finds no row, as for a deleted or hidden subject, the alert shows nowhere.
   */
  details: (recipient: ViewerId) => Sql
  /** For a kind that also goes by mail: the paragraphs under its title. It needs a toggle. */
  mail?: (details: Details, context: MailContext) => string[]
}

export type AlertSources<Kinds extends AlertKind> = {
  [Kind in Kinds]: AlertSource<AlertDetails[Kind]>
}

import type { z } from 'zod'
import type { Translated } from '../../rules/languages'
import type { AlertToggle } from '../alert-toggles'

interface AlertWording {
  /** One line: the row under Activity, the notification's title and the subject of a mail. */
  title: string
  body?: string
}

export interface AlertKindRules<Details> {
  /** Without one, the alert only appears under Activity. */
  toggle?: AlertToggle
  details: z.ZodType<Details>
  /** The deep link of what it is about, as in `/posts/1`. */
  link: (details: Details) => string
  wording: Translated<(details: Details) => AlertWording>
}

export const defineAlertKind = <Details>(rules: AlertKindRules<Details>) => rules

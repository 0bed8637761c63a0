import { z } from 'zod'
import { badgeNames } from '../../rules/badges'
import { badgeCodeField } from '../badges'
import { defineAlertKind } from './kind'

export const badgeAlertKinds = {
  badge: defineAlertKind({
    details: z.object({ code: badgeCodeField }),
    link: () => '/badges',
    wording: {
      en: ({ code }) => ({ title: `You earned the ${badgeNames[code].en} badge` }),
      es: ({ code }) => ({ title: `Has conseguido la insignia «${badgeNames[code].es}»` }),
    },
  }),
}

import { z } from 'zod'
import { idField } from '../fields'
import { defineAlertKind } from './kind'

const competitionDetails = z.object({ id: idField, title: z.string() })

const link = ({ id }: { id: string }) => `/competitions/${id}`

export const competitionAlertKinds = {
  votingOpened: defineAlertKind({
    toggle: 'competitions',
    details: competitionDetails,
    link,
    wording: {
      en: ({ title }) => ({ title: `Voting has opened in “${title}”` }),
      es: ({ title }) => ({ title: `Ya se puede votar en «${title}»` }),
    },
  }),
  competitionEnded: defineAlertKind({
    toggle: 'competitions',
    details: competitionDetails.extend({ catName: z.string(), rank: z.int(), entryCount: z.int() }),
    link,
    wording: {
      en: ({ title, catName, rank, entryCount }) => ({
        title: rank === 1 ? `${catName} won “${title}”` : `“${title}” has ended`,
        body: `${catName} finished in place ${rank} of ${entryCount}.`,
      }),
      es: ({ title, catName, rank, entryCount }) => ({
        title: rank === 1 ? `${catName} ha ganado «${title}»` : `«${title}» ha terminado`,
        body: `${catName} ha quedado en el puesto ${rank} de ${entryCount}.`,
      }),
    },
  }),
  entryRemoved: defineAlertKind({
    details: competitionDetails.extend({ catName: z.string(), reason: z.string() }),
    link,
    wording: {
      en: ({ title, catName, reason }) => ({
        title: `A moderator removed ${catName} from “${title}”`,
        body: reason,
      }),
      es: ({ title, catName, reason }) => ({
        title: `Moderación ha retirado a ${catName} de «${title}»`,
        body: reason,
      }),
    },
  }),
}

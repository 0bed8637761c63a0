import { z } from 'zod'
import { idField } from '../fields'
import { defineAlertKind } from './kind'

const eventDetails = z.object({ id: idField, title: z.string() })

const link = ({ id }: { id: string }) => `/events/${id}`

export const eventAlertKinds = {
  eventChanged: defineAlertKind({
    toggle: 'events',
    details: eventDetails,
    link,
    wording: {
      en: ({ title }) => ({
        title: `“${title}” has changed`,
        body: 'Check that the time and the place still suit you.',
      }),
      es: ({ title }) => ({
        title: `Hay cambios en «${title}»`,
        body: 'Comprueba que la hora y el lugar te siguen viniendo bien.',
      }),
    },
  }),
  eventCancelled: defineAlertKind({
    toggle: 'events',
    details: eventDetails.extend({ reason: z.string() }),
    link,
    wording: {
      en: ({ title, reason }) => ({ title: `“${title}” is cancelled`, body: reason }),
      es: ({ title, reason }) => ({ title: `Se ha cancelado «${title}»`, body: reason }),
    },
  }),
}

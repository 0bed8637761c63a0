import { z } from 'zod'
import { defineAlertKind } from './kind'

export const clinicAlertKinds = {
  clinicRequestDecided: defineAlertKind({
    details: z.object({ name: z.string(), isApproved: z.boolean(), note: z.string() }),
    link: () => '/clinic-requests',
    wording: {
      en: ({ name, isApproved, note }) => ({
        title: `Your request for ${name} was ${isApproved ? 'approved' : 'rejected'}`,
        body: note,
      }),
      es: ({ name, isApproved, note }) => ({
        title: `Se ha ${isApproved ? 'aprobado' : 'rechazado'} tu solicitud para ${name}`,
        body: note,
      }),
    },
  }),
}

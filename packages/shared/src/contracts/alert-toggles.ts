import { z } from 'zod'
import type { Translated } from '../rules/languages'
import type { EndpointGroup } from './endpoint'
import { instantField } from './fields'

export const alertToggles = [
  'myListings',
  'listingsNearby',
  'messages',
  'comments',
  'follows',
  'vaccineReminders',
  'competitions',
  'events',
] as const

export type AlertToggle = (typeof alertToggles)[number]

export const alertToggleField = z.enum(alertToggles)

export const alertToggleNames: Record<AlertToggle, Translated> = {
  myListings: { en: 'Sightings and matches', es: 'Avistamientos y coincidencias' },
  listingsNearby: { en: 'Listings nearby', es: 'Anuncios cercanos' },
  messages: { en: 'Messages', es: 'Mensajes' },
  comments: { en: 'Comments and replies', es: 'Comentarios y respuestas' },
  follows: { en: 'New followers', es: 'Nuevos seguidores' },
  vaccineReminders: { en: 'Vaccine reminders', es: 'Recordatorios de vacunas' },
  competitions: { en: 'Competitions', es: 'Concursos' },
  events: { en: 'Volunteer events', es: 'Voluntariado' },
}

const toggleStatesSchema = z
  .record(
    alertToggleField,
    z.object({
      isOn: z.boolean(),
      unsubscribedAt: instantField
        .nullable()
        .meta({ description: 'When it was last turned off from the link in a mail.' }),
    })
  )
  .meta({ id: 'AlertToggles' })

export type ToggleStates = z.infer<typeof toggleStatesSchema>

export const alertToggleEndpoints = {
  getAlertToggles: {
    summary: 'Read which kinds of alert you want',
    method: 'GET',
    path: '/me/alert-toggles',
    access: 'member',
    output: toggleStatesSchema,
  },
  setAlertToggle: {
    summary: 'Turn one kind of alert on or off',
    method: 'PUT',
    path: '/me/alert-toggles/:toggle',
    access: 'member',
    input: z.object({
      toggle: alertToggleField,
      isOn: z.boolean(),
      unsubscribedAt: instantField.nullish().meta({
        description: 'As last read. After a later unsubscribe, the toggle stays off.',
      }),
    }),
    output: toggleStatesSchema,
  },
} satisfies EndpointGroup

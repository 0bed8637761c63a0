import { z } from 'zod'
import { radiiKm } from '../rules/geo'
import type { EndpointGroup } from './endpoint'
import { areaInput, pointSchema } from './places'

const alertAreaSchema = z
  .object({ area: pointSchema.extend({ radiusKm: z.literal(radiiKm) }).nullable() })
  .meta({ id: 'AlertArea' })

export const alertAreaEndpoints = {
  getAlertArea: {
    summary: 'Read the area in which you hear of new listings',
    method: 'GET',
    path: '/me/alert-area',
    access: 'member',
    output: alertAreaSchema,
  },
  setAlertArea: {
    summary: 'Set that area. Its centre is snapped to a 500 m grid',
    method: 'PUT',
    path: '/me/alert-area',
    access: 'member',
    input: areaInput,
    output: alertAreaSchema,
  },
  removeAlertArea: {
    summary: 'Stop hearing of new listings',
    method: 'DELETE',
    path: '/me/alert-area',
    access: 'member',
  },
} satisfies EndpointGroup

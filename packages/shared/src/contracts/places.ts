import { z } from 'zod'
import { radiiKm } from '../rules/geo'
import { explain } from './validation'

const offTheMap = explain({
  en: 'Choose a place on the map.',
  es: 'Elige un lugar en el mapa.',
})

/** A query sends numbers as text. Unlike `z.coerce`, this does not read a blank or `null` as 0. */
const fromText = (value: number | string) =>
  typeof value === 'string' && value.trim() ? Number(value) : value

const degreesField = (limit: number) =>
  z.preprocess<unknown, z.ZodNumber, number>(
    fromText,
    z
      .number()
      .refine(degrees => Math.abs(degrees) <= limit, offTheMap)
      .meta({ minimum: -limit, maximum: limit })
  )

export const radiusField = z.preprocess<unknown, z.ZodLiteral<(typeof radiiKm)[number]>, number>(
  fromText,
  z.literal(radiiKm)
)

export const pointInput = z.object({ lat: degreesField(90), lng: degreesField(180) })

/** Where to search. */
export const areaInput = pointInput.extend({ radiusKm: radiusField })

export const pointSchema = z.object({ lat: z.number(), lng: z.number() })

/** A point as a form holds it: `null` until it is chosen, which the form then refuses. */
export const pinField = pointSchema
  .nullable()
  .refine(pin => pointInput.safeParse(pin).success, offTheMap)
  .pipe(pointSchema)

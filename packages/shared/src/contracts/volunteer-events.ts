import { z } from 'zod'
import { knownTimeZone } from '../rules/time-zones'
import type { EndpointGroup } from './endpoint'
import { idField, instantField, lineField, textField } from './fields'
import { memberSummarySchema } from './members'
import { reasonField } from './moderation'
import { pageInput, pageOf } from './paging'
import { areaInput, pointInput, pointSchema } from './places'
import { comesAfter, scheduledField } from './schedule'
import { explain } from './validation'

export const MAX_EVENT_TITLE_LENGTH = 80
export const MAX_EVENT_DESCRIPTION_LENGTH = 2000
export const MAX_EVENT_PLACE_LENGTH = 200
const MAX_CAPACITY = 999

export const eventInput = z.object({
  title: lineField({ min: 1, max: MAX_EVENT_TITLE_LENGTH }),
  description: textField({ min: 1, max: MAX_EVENT_DESCRIPTION_LENGTH }),
  place: lineField({ min: 1, max: MAX_EVENT_PLACE_LENGTH }),
  ...pointInput.shape,
  startsAt: scheduledField,
  endsAt: scheduledField,
  timeZone: z
    .string()
    .overwrite(text => knownTimeZone(text) ?? '')
    .refine(
      zone => zone !== '',
      explain({
        en: 'Enter a time zone such as Europe/London.',
        es: 'Escribe una zona horaria como Europe/Madrid.',
      })
    ),
  capacity: z
    .number()
    .refine(
      spots => Number.isInteger(spots) && spots >= 1 && spots <= MAX_CAPACITY,
      explain({
        en: `Enter a whole number from 1 to ${MAX_CAPACITY}.`,
        es: `Escribe un número entero de 1 a ${MAX_CAPACITY}.`,
      })
    )
    .meta({ type: 'integer', minimum: 1, maximum: MAX_CAPACITY }),
})

export const endsAfterStart = comesAfter('endsAt', 'startsAt', {
  en: 'Choose a time after the start.',
  es: 'Elige un momento posterior al inicio.',
})

const eventSchema = pointSchema
  .extend({
    id: idField,
    title: z.string(),
    description: z.string(),
    place: z.string(),
    startsAt: instantField,
    endsAt: instantField,
    timeZone: z.string(),
    status: z.enum(['upcoming', 'started', 'past', 'cancelled']),
    cancellationReason: z.string().nullable(),
    capacity: z.int(),
    joinedCount: z.int(),
    joined: z.boolean(),
    attended: z.boolean(),
  })
  .meta({ id: 'VolunteerEvent' })

export type VolunteerEvent = z.infer<typeof eventSchema>

type WithStatus = Pick<VolunteerEvent, 'status'>

/** An event that is over is read-only, except for its attendance. */
export const isEventOver = ({ status }: WithStatus) => status === 'past' || status === 'cancelled'

export const takesAttendance = ({ status }: WithStatus) => status === 'started' || status === 'past'

const volunteerSchema = memberSummarySchema.extend({
  joinedAt: instantField,
  attended: z.boolean(),
})

export type Volunteer = z.infer<typeof volunteerSchema>

export const eventEndpoints = {
  listEvents: {
    summary: 'List the volunteer events in an area that are not over, soonest first',
    method: 'GET',
    path: '/events',
    access: 'member',
    input: pageInput.extend(areaInput.shape),
    output: pageOf(eventSchema),
  },
  listMyEvents: {
    summary: 'List the events that you joined: those to come, soonest first, or past ones',
    method: 'GET',
    path: '/me/events',
    access: 'member',
    input: pageInput.extend({ scope: z.enum(['upcoming', 'past']).default('upcoming') }),
    output: pageOf(eventSchema),
  },
  getEvent: {
    summary: 'Read a volunteer event',
    method: 'GET',
    path: '/events/:id',
    access: 'member',
    input: z.object({ id: idField }),
    output: eventSchema,
  },
  joinEvent: {
    summary: 'Take a spot at an event',
    method: 'PUT',
    path: '/events/:id/join',
    access: 'member',
    input: z.object({ id: idField }),
    output: eventSchema,
  },
  leaveEvent: {
    summary: 'Give up your spot at an event',
    method: 'DELETE',
    path: '/events/:id/join',
    access: 'member',
    input: z.object({ id: idField }),
    output: eventSchema,
  },
  listAllEvents: {
    summary: 'List every event, latest first',
    method: 'GET',
    path: '/moderation/events',
    access: 'moderator',
    input: pageInput,
    output: pageOf(eventSchema),
  },
  createEvent: {
    summary: 'Publish a volunteer event',
    method: 'POST',
    path: '/moderation/events',
    access: 'moderator',
    input: eventInput.extend({ id: idField }).check(endsAfterStart),
    output: eventSchema,
  },
  editEvent: {
    summary: 'Replace the details of an event, and tell those who joined',
    method: 'PUT',
    path: '/moderation/events/:id',
    access: 'moderator',
    input: eventInput.extend({ id: idField, reason: reasonField }).check(endsAfterStart),
    output: eventSchema,
  },
  cancelEvent: {
    summary: 'Cancel an event, and tell those who joined',
    method: 'PUT',
    path: '/moderation/events/:id/cancellation',
    access: 'moderator',
    input: z.object({ id: idField, reason: reasonField }),
    output: eventSchema,
  },
  listRoster: {
    summary: 'List who joined an event, in the order in which they did',
    method: 'GET',
    path: '/moderation/events/:id/roster',
    access: 'moderator',
    input: pageInput.extend({ id: idField }),
    output: pageOf(volunteerSchema),
  },
  markAttendance: {
    summary: 'Say whether a member came, once the event has started',
    method: 'PUT',
    path: '/moderation/events/:id/roster/:memberId',
    access: 'moderator',
    input: z.object({ id: idField, memberId: idField, attended: z.boolean() }),
  },
} satisfies EndpointGroup

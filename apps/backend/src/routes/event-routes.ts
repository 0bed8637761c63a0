import type { eventEndpoints } from '@whiskerhood/shared'
import type { Parts } from '../parts'
import { cancelEvent, createEvent, editEvent } from '../services/events/editing'
import { getEvent, listAllEvents, listMyEvents, listNearbyEvents } from '../services/events/events'
import { joinEvent, leaveEvent } from '../services/events/joining'
import { listRoster, markAttendance } from '../services/events/roster'
import type { Handlers } from './handlers'

export const createEventRoutes = ({ db }: Parts): Handlers<typeof eventEndpoints> => ({
  listEvents: ({ viewer, input }) => listNearbyEvents(db, viewer.id, input),
  listMyEvents: ({ viewer, input }) => listMyEvents(db, viewer.id, input),
  getEvent: ({ viewer, input }) => getEvent(db, viewer.id, input.id),
  joinEvent: ({ viewer, input }) => joinEvent(db, viewer.id, input.id),
  leaveEvent: ({ viewer, input }) => leaveEvent(db, viewer.id, input.id),
  listAllEvents: ({ viewer, input }) => listAllEvents(db, viewer.id, input),
  createEvent: ({ viewer, input }) => createEvent(db, viewer.id, input),
  editEvent: ({ viewer, input }) => editEvent(db, viewer.id, input),
  cancelEvent: ({ viewer, input }) => cancelEvent(db, viewer.id, input),
  listRoster: ({ input }) => listRoster(db, input),
  markAttendance: ({ viewer, input }) => markAttendance(db, viewer.id, input),
})

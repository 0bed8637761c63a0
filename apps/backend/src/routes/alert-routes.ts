import type { alertEndpoints, alertToggleEndpoints } from '@whiskerhood/shared'
import type { Parts } from '../parts'
import { countUnreadAlerts, listAlerts, markAlertsRead } from '../services/alerts/activity'
import { getToggles, setToggle } from '../services/alerts/toggles'
import type { Handlers } from './handlers'

type Group = typeof alertEndpoints & typeof alertToggleEndpoints

export const createAlertRoutes = ({ db, sockets }: Parts): Handlers<Group> => ({
  listAlerts: ({ viewer, input }) => listAlerts(db, viewer.id, input),
  countUnreadAlerts: ({ viewer }) => countUnreadAlerts(db, viewer.id),
  async markAlertsRead({ viewer, input }) {
    await markAlertsRead(db, viewer.id, input.id)
    sockets.emit([viewer.id], 'alert:read', input)
  },
  getAlertToggles: ({ viewer }) => getToggles(db, viewer.id),
  setAlertToggle: ({ viewer, input }) => setToggle(db, viewer.id, input),
})

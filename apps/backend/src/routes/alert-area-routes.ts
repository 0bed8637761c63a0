import type { alertAreaEndpoints } from '@whiskerhood/shared'
import type { Parts } from '../parts'
import { getAlertArea, removeAlertArea, setAlertArea } from '../services/listings/alert-areas'
import type { Handlers } from './handlers'

export const createAlertAreaRoutes = ({ db }: Parts): Handlers<typeof alertAreaEndpoints> => ({
  getAlertArea: ({ viewer }) => getAlertArea(db, viewer.id),
  setAlertArea: ({ viewer, input }) => setAlertArea(db, viewer.id, input),
  removeAlertArea: ({ viewer }) => removeAlertArea(db, viewer.id),
})

import type { catHealthEndpoints } from '@whiskerhood/shared'
import type { Parts } from '../parts'
import { createDailyLog, deleteDailyLog, editDailyLog } from '../services/cats/daily-logs'
import { vaccinationServices, weightServices } from '../services/cats/entries'
import type { Handlers } from './handlers'

export const createCatHealthRoutes = ({ db }: Parts): Handlers<typeof catHealthEndpoints> => ({
  createVaccination: ({ viewer, input }) => vaccinationServices.create(db, viewer.id, input),
  editVaccination: ({ viewer, input }) => vaccinationServices.edit(db, viewer.id, input),
  deleteVaccination: ({ viewer, input }) => vaccinationServices.delete(db, viewer.id, input),
  createWeight: ({ viewer, input }) => weightServices.create(db, viewer.id, input),
  editWeight: ({ viewer, input }) => weightServices.edit(db, viewer.id, input),
  deleteWeight: ({ viewer, input }) => weightServices.delete(db, viewer.id, input),
  createDailyLog: ({ viewer, input }) => createDailyLog(db, viewer.id, input),
  editDailyLog: ({ viewer, input }) => editDailyLog(db, viewer.id, input),
  deleteDailyLog: ({ viewer, input }) => deleteDailyLog(db, viewer.id, input),
})

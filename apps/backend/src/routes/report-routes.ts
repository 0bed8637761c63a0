import type { reportEndpoints } from '@whiskerhood/shared'
import type { Parts } from '../parts'
import { createReport } from '../services/reports/reports'
import type { Handlers } from './handlers'

export const createReportRoutes = (parts: Parts): Handlers<typeof reportEndpoints> => ({
  createReport: ({ viewer, input }) => createReport(parts, viewer.id, input),
})

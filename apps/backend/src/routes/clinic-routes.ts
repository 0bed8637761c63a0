import type { clinicEndpoints, clinicRequestEndpoints, reviewEndpoints } from '@whiskerhood/shared'
import type { Parts } from '../parts'
import { correctClinic, getClinic, listClinics, removeClinic } from '../services/clinics/directory'
import {
  decideRequest,
  listMyRequests,
  listPendingRequests,
  requestClinic,
  withdrawRequest,
} from '../services/clinics/requests'
import { deleteReview, listReviews, writeReview } from '../services/clinics/reviews'
import { findSimilarClinics } from '../services/clinics/similar'
import type { Handlers } from './handlers'

type Group = typeof clinicEndpoints & typeof reviewEndpoints & typeof clinicRequestEndpoints

export const createClinicRoutes = ({ db }: Parts): Handlers<Group> => ({
  listClinics: ({ viewer, input }) => listClinics(db, viewer?.id, input),
  getClinic: ({ viewer, input }) => getClinic(db, viewer?.id, input.id),
  correctClinic: ({ viewer, input }) => correctClinic(db, viewer.id, input),
  removeClinic: ({ viewer, input }) => removeClinic(db, viewer.id, input),

  listReviews: ({ viewer, input }) => listReviews(db, viewer?.id, input),
  writeReview: ({ viewer, input }) => writeReview(db, viewer.id, input),
  deleteReview: ({ viewer, input }) => deleteReview(db, viewer.id, input.clinicId),

  findSimilarClinics: ({ input }) => findSimilarClinics(db, input),
  requestClinic: ({ viewer, input }) => requestClinic(db, viewer.id, input),
  listMyClinicRequests: ({ viewer, input }) => listMyRequests(db, viewer.id, input),
  withdrawClinicRequest: ({ viewer, input }) => withdrawRequest(db, viewer.id, input.id),
  listPendingClinicRequests: ({ input }) => listPendingRequests(db, input),
  decideClinicRequest: ({ viewer, input }) => decideRequest(db, viewer.id, input),
})

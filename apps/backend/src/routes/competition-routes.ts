import type { competitionEndpoints, entryEndpoints } from '@whiskerhood/shared'
import type { Parts } from '../parts'
import { getCompetition, listCompetitions } from '../services/competitions/competitions'
import {
  advanceCompetition,
  createCompetition,
  deleteCompetition,
  editCompetition,
} from '../services/competitions/editing'
import { enterCompetition, removeEntry, withdrawEntry } from '../services/competitions/entries'
import { listEntries, listLeaderboard } from '../services/competitions/gallery'
import { castVote, retractVote } from '../services/competitions/votes'
import type { Handlers } from './handlers'

type Group = typeof competitionEndpoints & typeof entryEndpoints

export const createCompetitionRoutes = ({ db }: Parts): Handlers<Group> => ({
  listCompetitions: ({ viewer, input }) => listCompetitions(db, viewer.id, input),
  getCompetition: ({ viewer, input }) => getCompetition(db, viewer, input.id),
  listAllCompetitions: ({ viewer, input }) =>
    listCompetitions(db, viewer.id, { ...input, scope: 'all' }),
  createCompetition: ({ viewer, input }) => createCompetition(db, viewer, input),
  editCompetition: ({ viewer, input }) => editCompetition(db, viewer, input),
  advanceCompetition: ({ viewer, input }) => advanceCompetition(db, viewer, input),
  deleteCompetition: ({ viewer, input }) => deleteCompetition(db, viewer.id, input),

  listEntries: ({ viewer, input }) => listEntries(db, viewer.id, input),
  listLeaderboard: ({ viewer, input }) => listLeaderboard(db, viewer.id, input),
  enterCompetition: ({ viewer, input }) => enterCompetition(db, viewer.id, input),
  withdrawEntry: ({ viewer, input }) => withdrawEntry(db, viewer.id, input.id),
  removeEntry: ({ viewer, input }) => removeEntry(db, viewer.id, input),
  castVote: ({ viewer, input }) => castVote(db, viewer.id, input),
  retractVote: ({ viewer, input }) => retractVote(db, viewer.id, input.competitionId),
})

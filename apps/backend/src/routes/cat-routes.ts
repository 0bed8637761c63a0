import type { catEndpoints } from '@whiskerhood/shared'
import type { Parts } from '../parts'
import { createCat, deleteCat, editCat, listMemberCats } from '../services/cats/cats'
import { listCatChanges } from '../services/cats/changes'
import type { Handlers } from './handlers'

export const createCatRoutes = ({ db }: Parts): Handlers<typeof catEndpoints> => ({
  listCatChanges: ({ viewer, input }) => listCatChanges(db, viewer.id, input.after),
  listMemberCats: ({ viewer, input }) => listMemberCats(db, viewer.id, input),
  createCat: ({ viewer, input }) => createCat(db, viewer.id, input),
  editCat: ({ viewer, input }) => editCat(db, viewer.id, input),
  deleteCat: ({ viewer, input }) => deleteCat(db, viewer.id, input.id),
})

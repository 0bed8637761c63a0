import type { searchEndpoints } from '@whiskerhood/shared'
import type { Parts } from '../parts'
import { searchMembers } from '../services/search/members'
import { searchPosts } from '../services/search/posts'
import type { Handlers } from './handlers'

export const createSearchRoutes = ({ db }: Parts): Handlers<typeof searchEndpoints> => ({
  searchMembers: ({ viewer, input }) => searchMembers(db, viewer.id, input),
  searchPosts: ({ viewer, input }) => searchPosts(db, viewer.id, input),
})

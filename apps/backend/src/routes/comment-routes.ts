import type { commentEndpoints } from '@whiskerhood/shared'
import type { Parts } from '../parts'
import {
  createComment,
  deleteComment,
  deleteCommentsBy,
  editComment,
  listComments,
} from '../services/posts/comments'
import type { Handlers } from './handlers'

export const createCommentRoutes = ({ db }: Parts): Handlers<typeof commentEndpoints> => ({
  listComments: ({ viewer, input }) => listComments(db, viewer?.id, input),
  createComment: ({ viewer, input }) => createComment(db, viewer.id, input),
  editComment: ({ viewer, input }) => editComment(db, viewer.id, input),
  deleteComment: ({ viewer, input }) => deleteComment(db, viewer.id, input.id),
  deleteCommentsBy: ({ viewer, input }) => deleteCommentsBy(db, viewer.id, input.id),
})

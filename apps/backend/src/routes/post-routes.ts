import type { postEndpoints } from '@whiskerhood/shared'
import type { Parts } from '../parts'
import { listFeed, listMemberPosts } from '../services/posts/feeds'
import { likePost, listLikes, unlikePost } from '../services/posts/likes'
import { createPost, deletePost, editPost, getPost } from '../services/posts/posts'
import type { Handlers } from './handlers'

export const createPostRoutes = ({ db }: Parts): Handlers<typeof postEndpoints> => ({
  listFeed: ({ viewer, input }) => listFeed(db, viewer?.id, input),
  listMemberPosts: ({ viewer, input }) => listMemberPosts(db, viewer.id, input),
  getPost: ({ viewer, input }) => getPost(db, viewer?.id, input.id),
  createPost: ({ viewer, input }) => createPost(db, viewer.id, input),
  editPost: ({ viewer, input }) => editPost(db, viewer.id, input),
  deletePost: ({ viewer, input }) => deletePost(db, viewer.id, input.id),
  likePost: ({ viewer, input }) => likePost(db, viewer.id, input.id),
  unlikePost: ({ viewer, input }) => unlikePost(db, viewer.id, input.id),
  listLikes: ({ viewer, input }) => listLikes(db, viewer.id, input),
})

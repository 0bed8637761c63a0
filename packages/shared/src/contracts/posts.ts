import { z } from 'zod'
import type { EndpointGroup } from './endpoint'
import { idField, instantField, textField } from './fields'
import { listingCardSchema } from './listings'
import { memberSummarySchema } from './members'
import { pageInput, pageOf } from './paging'
import { photoSchema, photosField } from './photos'

export const MAX_POST_LENGTH = 2000
export const MAX_POST_PHOTOS = 4

export const postTextField = textField({ min: 1, max: MAX_POST_LENGTH })

export const postSchema = z
  .object({
    id: idField,
    author: memberSummarySchema,
    followingAuthor: z.boolean(),
    text: z.string(),
    photos: z.array(photoSchema),
    listing: listingCardSchema.nullable(),
    likeCount: z.int(),
    liked: z.boolean(),
    commentCount: z.int(),
    hidden: z.boolean().meta({ description: 'Only its author sees a hidden post.' }),
    createdAt: instantField,
    editedAt: instantField.nullable(),
  })
  .meta({ id: 'Post' })

export type Post = z.infer<typeof postSchema>

const feedScope = z.enum(['all', 'following'])

export type FeedScope = z.infer<typeof feedScope>

export const postEndpoints = {
  listFeed: {
    summary: 'List the newest posts of everyone, or of the members you follow',
    method: 'GET',
    path: '/posts',
    access: 'guest',
    input: pageInput.extend({ scope: feedScope.default('all') }),
    output: pageOf(postSchema),
  },
  listMemberPosts: {
    summary: 'List the posts of one member, newest first',
    method: 'GET',
    path: '/members/:id/posts',
    access: 'member',
    input: pageInput.extend({ id: idField }),
    output: pageOf(postSchema),
  },
  getPost: {
    summary: 'Read a post',
    method: 'GET',
    path: '/posts/:id',
    access: 'guest',
    input: z.object({ id: idField }),
    output: postSchema,
  },
  createPost: {
    summary: 'Publish a post',
    method: 'POST',
    path: '/posts',
    access: 'member',
    input: z.object({
      id: idField,
      text: postTextField,
      photos: photosField({ max: MAX_POST_PHOTOS }).default([]),
      listingId: idField.nullish(),
    }),
    output: postSchema,
  },
  editPost: {
    summary: 'Change the text of your post',
    method: 'PATCH',
    path: '/posts/:id',
    access: 'member',
    input: z.object({ id: idField, text: postTextField }),
    output: postSchema,
  },
  deletePost: {
    summary: 'Delete your post, with its photos and comments',
    method: 'DELETE',
    path: '/posts/:id',
    access: 'member',
    input: z.object({ id: idField }),
  },
  likePost: {
    summary: 'Like a post',
    method: 'PUT',
    path: '/posts/:id/like',
    access: 'member',
    input: z.object({ id: idField }),
  },
  unlikePost: {
    summary: 'Take back your like',
    method: 'DELETE',
    path: '/posts/:id/like',
    access: 'member',
    input: z.object({ id: idField }),
  },
  listLikes: {
    summary: 'List who liked a post, latest first',
    method: 'GET',
    path: '/posts/:id/likes',
    access: 'member',
    input: pageInput.extend({ id: idField }),
    output: pageOf(memberSummarySchema.extend({ likedAt: instantField })),
  },
} satisfies EndpointGroup

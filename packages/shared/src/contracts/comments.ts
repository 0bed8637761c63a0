import { z } from 'zod'
import type { EndpointGroup } from './endpoint'
import { idField, instantField, textField } from './fields'
import { memberSummarySchema } from './members'
import { pageInput, pageOf } from './paging'

export const MAX_COMMENT_LENGTH = 500

export const commentTextField = textField({ min: 1, max: MAX_COMMENT_LENGTH })

const commentSchema = z
  .object({
    id: idField,
    postId: idField,
    author: memberSummarySchema,
    text: z.string(),
    replyTo: z
      .object({ id: idField, authorName: z.string() })
      .nullable()
      .meta({ description: 'The comment that this one answers, while the viewer can see it.' }),
    hidden: z.boolean().meta({ description: 'Only its author sees a hidden comment.' }),
    createdAt: instantField,
    editedAt: instantField.nullable(),
  })
  .meta({ id: 'Comment' })

export type Comment = z.infer<typeof commentSchema>

export const commentEndpoints = {
  listComments: {
    summary: 'List the comments on a post, oldest first',
    method: 'GET',
    path: '/posts/:postId/comments',
    access: 'guest',
    input: pageInput.extend({ postId: idField }),
    output: pageOf(commentSchema),
  },
  createComment: {
    summary: 'Comment on a post, or answer one of its comments',
    method: 'POST',
    path: '/posts/:postId/comments',
    access: 'member',
    input: z.object({
      postId: idField,
      id: idField,
      text: commentTextField,
      replyToId: idField.nullish(),
    }),
    output: commentSchema,
  },
  editComment: {
    summary: 'Change the text of your comment',
    method: 'PATCH',
    path: '/comments/:id',
    access: 'member',
    input: z.object({ id: idField, text: commentTextField }),
    output: commentSchema,
  },
  deleteComment: {
    summary: 'Delete your comment, or any comment on your post',
    method: 'DELETE',
    path: '/comments/:id',
    access: 'member',
    input: z.object({ id: idField }),
  },
  deleteCommentsBy: {
    summary: "Delete all of a member's comments on your posts, even across a block",
    method: 'DELETE',
    path: '/members/:id/comments',
    access: 'member',
    input: z.object({ id: idField }),
  },
} satisfies EndpointGroup

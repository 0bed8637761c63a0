import { z } from 'zod'
import { idField } from '../fields'
import { defineAlertKind } from './kind'

const commentDetails = z.object({
  postId: idField,
  commentId: idField,
  authorName: z.string(),
  text: z.string(),
})

const commentLink = ({ postId, commentId }: z.infer<typeof commentDetails>) =>
  `/posts/${postId}?commentId=${commentId}`

export const socialAlertKinds = {
  comment: defineAlertKind({
    toggle: 'comments',
    details: commentDetails,
    link: commentLink,
    wording: {
      en: ({ authorName, text }) => ({ title: `${authorName} commented on your post`, body: text }),
      es: ({ authorName, text }) => ({
        title: `${authorName} ha comentado tu publicación`,
        body: text,
      }),
    },
  }),
  reply: defineAlertKind({
    toggle: 'comments',
    details: commentDetails,
    link: commentLink,
    wording: {
      en: ({ authorName, text }) => ({ title: `${authorName} replied to you`, body: text }),
      es: ({ authorName, text }) => ({ title: `${authorName} te ha respondido`, body: text }),
    },
  }),
  follow: defineAlertKind({
    toggle: 'follows',
    details: z.object({ followerId: idField, followerName: z.string() }),
    link: ({ followerId }) => `/members/${followerId}`,
    wording: {
      en: ({ followerName }) => ({ title: `${followerName} started following you` }),
      es: ({ followerName }) => ({ title: `${followerName} ha empezado a seguirte` }),
    },
  }),
}

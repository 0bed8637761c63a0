import type { Comment } from '@whiskerhood/shared'
import type { ShownCard } from '../listings/card'
import { defineWrite } from '../outbox/write'
import type { AnyPhoto } from '../photos/local-photos'
import { addComment, addPost, changePost, withLike } from '../queries/post-cache'
import type { WriteContext } from './context'

export const createPostWrites = ({ api, photos }: WriteContext) => ({
  post: defineWrite<{ id: string; text: string; photos: AnyPhoto[]; listing: ShownCard | null }>({
    label: 'posts.title',
    text: post => post.text,
    lane: post => `post/${post.id}`,
    async send({ listing, ...post }) {
      addPost(
        await photos.withUploads(post.photos, ids =>
          api.createPost({ ...post, photos: ids, listingId: listing?.id })
        )
      )
    },
    release: post => photos.release(post.photos),
  }),

  comment: defineWrite<Pick<Comment, 'id' | 'postId' | 'text' | 'replyTo'>>({
    label: 'comments.one',
    text: comment => comment.text,
    lane: comment => `post/${comment.postId}`,
    async send({ replyTo, ...comment }) {
      addComment(api, await api.createComment({ ...comment, replyToId: replyTo?.id }))
    },
  }),

  like: defineWrite<{ id: string; isOn: boolean }>({
    label: 'posts.like',
    isWish: true,
    lane: ({ id }) => `post/${id}`,
    async send({ id, isOn }) {
      await (isOn ? api.likePost({ id }) : api.unlikePost({ id }))
      changePost(id, post => withLike(post, isOn))
    },
  }),
})

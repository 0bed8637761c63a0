import type { Language } from '@whiskerhood/shared'
import { defineWrite } from '../outbox/write'
import { keys } from '../queries/keys'
import { changePosts } from '../queries/post-cache'
import { invalidate } from '../queries/query-client'
import type { WriteContext } from './context'

export const createMemberWrites = ({ api }: WriteContext) => ({
  follow: defineWrite<{ id: string; isOn: boolean }>({
    label: 'feed.scopes.following',
    isWish: true,
    lane: ({ id }) => `member/${id}`,
    async send({ id, isOn }) {
      await (isOn ? api.followMember({ id }) : api.unfollowMember({ id }))
      changePosts(post => (post.author.id === id ? { ...post, followingAuthor: isOn } : post))
      void invalidate(keys.posts.feed('following'))
    },
  }),

  language: defineWrite<{ language: Language }>({
    label: 'settings.language',
    isWish: true,
    lane: () => 'language',
    async send({ language }) {
      await api.updateMe({ language })
    },
  }),
})

import type { Language, MemberProfile } from '@whiskerhood/shared'
import { defineWrite } from '../outbox/write'
import { changeCached } from '../queries/cache'
import { keys } from '../queries/keys'
import { withFollow } from '../queries/member-cache'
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
      changeCached<MemberProfile>(keys.members.profile(id), member => withFollow(member, isOn))
      void invalidate(keys.members.all)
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

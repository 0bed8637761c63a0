import type { Query } from '@tanstack/react-query'
import type { Comment, MemberProfile, Post } from '@whiskerhood/shared'
import { changeLists } from './cache'
import { keys } from './keys'
import { changePosts } from './post-cache'
import { queryClient } from './query-client'

export const withFollow = (profile: MemberProfile, followed: boolean): MemberProfile =>
  profile.followed === followed
    ? profile
    : { ...profile, followed, followerCount: profile.followerCount + (followed ? 1 : -1) }

/** After a block: removes all that is cached of a member, and fetches again whatever counted them. */
export async function forgetMember(id: string): Promise<void> {
  const cache = queryClient.getQueryCache()
  // These change in place, so that the reader keeps their position.
  for (const queryKey of [keys.posts.lists, keys.comments.all]) {
    changeLists<Post | Comment>(queryKey, items => items.filter(item => item.author.id !== id))
  }
  changePosts(post => (post.listing?.authorId === id ? { ...post, listing: null } : post))

  // A feed never reloads under its reader. Its head brings the new counts.
  const feeds = [keys.posts.feed('all'), keys.posts.feed('following')].map(queryKey =>
    cache.find({ queryKey })
  )
  const rest = { predicate: (query: Query) => !feeds.includes(query) }
  await queryClient.cancelQueries(rest)
  // Looking for the id covers every shape of data, those of future screens too.
  for (const query of cache.findAll(rest)) {
    if (!JSON.stringify([query.queryKey, query.state.data]).includes(id)) continue
    query.setState({ data: undefined, dataUpdatedAt: 0, status: 'pending' })
  }
  void queryClient.invalidateQueries(rest)
}

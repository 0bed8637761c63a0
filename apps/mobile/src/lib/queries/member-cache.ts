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

/** Takes members' posts and comments out of their lists, where the reader keeps their position. */
export function removeWritingBy(ids: string[]): void {
  for (const queryKey of [keys.posts.lists, keys.comments.all]) {
    changeLists<Post | Comment>(queryKey, items =>
      items.filter(item => !ids.includes(item.author.id))
    )
  }
  changePosts(post =>
    post.listing && ids.includes(post.listing.authorId) ? { ...post, listing: null } : post
  )
}

/** After a block: removes all that is cached of a member, and fetches again whatever counted them. */
export async function forgetMember(id: string): Promise<void> {
  removeWritingBy([id])

  const cache = queryClient.getQueryCache()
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

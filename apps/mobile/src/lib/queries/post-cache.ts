import { ApiError, type Client, type Comment, type Post } from '@whiskerhood/shared'
import { addToLists, changeCached, changeLists, removeFromLists } from './cache'
import { keys } from './keys'
import { listedUnder } from './listed'
import { queryClient } from './query-client'

/** Changes posts wherever they are cached, so that every screen agrees without a fetch. */
export function changePosts(change: (post: Post) => Post): void {
  changeLists<Post>(keys.posts.lists, posts => posts.map(change))
  changeCached(keys.posts.details, change)
}

export const changePost = (id: string, change: (post: Post) => Post) =>
  changePosts(post => (post.id === id ? change(post) : post))

export const withLike = <Liked extends Pick<Post, 'liked' | 'likeCount'>>(
  post: Liked,
  liked: boolean
): Liked =>
  post.liked === liked ? post : { ...post, liked, likeCount: post.likeCount + (liked ? 1 : -1) }

export function addPost(post: Post): void {
  addToLists(keys.posts.feed('all'), post, 'first')
  addToLists(keys.posts.by(post.author.id), post, 'first')
}

/** Its own copy goes too, or a link would still open it offline. */
export function forgetPost(id: string): void {
  removeFromLists(keys.posts.lists, id)
  queryClient
    .getQueryCache()
    .find({ queryKey: keys.posts.detail(id) })
    ?.setState({ data: undefined, status: 'error', error: new ApiError('not_found') })
}

export const findListedPost = (id: string) =>
  listedUnder<Post>(keys.posts.lists).find(post => post.id === id)

/** Only the server can say whether a repeated write was already counted. */
function recountComments(api: Client, id: string): void {
  api.getPost({ id }).then(
    ({ commentCount }) => changePost(id, post => ({ ...post, commentCount })),
    () => undefined
  )
}

export function addComment(api: Client, comment: Comment): void {
  addToLists(keys.comments.of(comment.postId), comment, 'last')
  recountComments(api, comment.postId)
}

export function removeComment(api: Client, { id, postId }: Comment): void {
  removeFromLists(keys.comments.of(postId), id)
  recountComments(api, postId)
}

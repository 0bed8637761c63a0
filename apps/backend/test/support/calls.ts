import { randomUUID } from 'node:crypto'
import { bearer, uploadPhoto, type Actor } from '@whiskerhood/dev-server/actors'
import { ApiError, type Page, type PhotoVisibility, type Sent } from '@whiskerhood/shared'
import sharp from 'sharp'

/** How a call ended: `'ok'`, or its status and code, as in `'404 not_found'`. */
export const outcomeOf = (call: Promise<unknown>) =>
  call.then(
    () => 'ok',
    error => {
      if (!(error instanceof ApiError)) throw error
      return `${error.status} ${error.code}`
    }
  )

export const idsOf = ({ items }: { items: { id: string }[] }) => items.map(item => item.id)

export async function readAllPages<Item>(list: (cursor?: string) => Promise<Page<Item>>) {
  let page = await list()
  const items = [...page.items]
  while (page.nextCursor) {
    page = await list(page.nextCursor)
    items.push(...page.items)
  }
  return { items }
}

export const statusOf = async (url: string, actor?: Actor) =>
  (await fetch(url, { method: 'HEAD', headers: actor && bearer(actor.token) })).status

export const plainImage = (width = 60, height = 40) =>
  sharp({ create: { width, height, channels: 3, background: 'orange' } })

export const addPhoto = async (owner: Actor, visibility?: PhotoVisibility) =>
  uploadPhoto(owner, await plainImage().jpeg().toBuffer(), visibility)

export const addPost = ({ api }: Actor, post: Partial<Sent<'createPost'>> = {}) =>
  api.createPost({ id: randomUUID(), text: 'A post', ...post })

export const addComment = (
  { api }: Actor,
  postId: string,
  comment: Partial<Sent<'createComment'>> = {}
) => api.createComment({ id: randomUUID(), postId, text: 'A comment', ...comment })

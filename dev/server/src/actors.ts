import {
  createClient,
  type Client,
  type Me,
  type PhotoVisibility,
  type Sent,
} from '@whiskerhood/shared'
import type { Stack } from './stack'

/** A signed-in member, driven through the public API like any other client. */
export interface Actor extends Me {
  token: string
  api: Client
}

export const connect = (url: string, extraHeaders: Record<string, string> = {}): Client =>
  createClient(async ({ method, path, headers, body }) => {
    const reply = await fetch(url + path, {
      method,
      body,
      headers: { ...headers, ...extraHeaders },
    })
    return {
      status: reply.status,
      text: await reply.text(),
      retryAfter: reply.headers.get('retry-after'),
    }
  })

export const bearer = (token: string) => ({ authorization: `Bearer ${token}` })

/** Signs in, or up, as a person would: by reading the code out of the mail. */
export async function signIn(
  { url, inbox }: Pick<Stack, 'url' | 'inbox'>,
  { email, ...profile }: { email: string } & NonNullable<Sent<'verifyCode'>['profile']>,
  guest = connect(url)
): Promise<Actor> {
  await guest.requestCode({ email })
  const { token, member } = await guest.verifyCode({
    email,
    code: inbox.newestCode(email),
    profile,
  })
  return { ...member, token, api: connect(url, bearer(token)) }
}

export function uploadPhoto(
  { api }: Pick<Actor, 'api'>,
  file: Buffer,
  visibility?: PhotoVisibility
) {
  const form = new FormData()
  form.append('photo', new Blob([new Uint8Array(file)]), 'photo')
  return api.uploadPhoto({ visibility }, { form })
}

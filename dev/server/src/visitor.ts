import { randomUUID } from 'node:crypto'
import { listingPath } from '@whiskerhood/shared'
import type { Stack } from './stack'

type Fields = Record<string, string>

/** Someone without an account, who posts a listing's web form as a browser would. */
export function visitListing(
  { url, inbox }: Pick<Stack, 'url' | 'inbox'>,
  listingId: string,
  typed: Fields = {}
) {
  const id = randomUUID()
  const fields = { id, place: 'Mill Lane', minutesAgo: '0', email: `${id}@example.com`, ...typed }

  async function post(step: string, body: FormData | URLSearchParams) {
    const reply = await fetch(`${url}${listingPath(listingId)}/sighting${step}`, {
      method: 'POST',
      body,
    })
    return { status: reply.status, html: await reply.text() }
  }

  function sendDetails(photo?: Buffer) {
    const form = new FormData()
    for (const [name, value] of Object.entries(fields)) form.append(name, value)
    if (photo) form.append('photo', new Blob([new Uint8Array(photo)]), 'photo')
    return post('', form)
  }

  const confirm = (changes: Fields = {}) =>
    post(
      '/confirm',
      new URLSearchParams({ ...fields, code: inbox.newestCode(fields.email), ...changes })
    )

  return { fields, sendDetails, confirm, report: () => sendDetails().then(() => confirm()) }
}

import { LinkifyIt } from 'linkify-it'

const linkify = new LinkifyIt({ fuzzyLink: true }).add('ftp:', null).add('//', null)

/** Cuts text into its plain stretches and its web and e-mail addresses. */
export function splitLinks(text: string): { text: string; url?: string }[] {
  const pieces = []
  let position = 0
  for (const { index, lastIndex, raw, schema, url } of linkify.match(text) ?? []) {
    pieces.push(
      { text: text.slice(position, index) },
      { text: raw, url: schema ? url : `https://${raw}` }
    )
    position = lastIndex
  }
  return [...pieces, { text: text.slice(position) }]
}

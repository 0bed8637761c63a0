import { randomUUID } from 'node:crypto'
import type { Drawing } from '../drawings/draw-cat'
import type { Resident } from './accounts'
import type { Town } from './town'

interface Line {
  by: Resident
  minutesAgo: number
  text?: string
  picture?: Drawing
  /** The cat whose listing, by the recipient, the message carries. */
  about?: string
  isUnread?: true
}

const HOUR = 60
const DAY = 24 * HOUR

const conversations: { between: [Resident, Resident]; lines: Line[] }[] = [
  {
    between: ['maya', 'priya'],
    lines: [
      {
        by: 'priya',
        minutesAgo: 14,
        about: 'Biscuit',
        text: 'I think he is under our decking. Ginger, with a white chin?',
      },
      { by: 'maya', minutesAgo: 12, text: 'That sounds like him! Could you send a photo?' },
      { by: 'priya', minutesAgo: 5, picture: { coat: 'ginger' }, isUnread: true },
      {
        by: 'priya',
        minutesAgo: 4,
        text: 'He came out for some tuna. I will stay with him.',
        isUnread: true,
      },
    ],
  },
  {
    between: ['maya', 'tom'],
    lines: [
      {
        by: 'tom',
        minutesAgo: DAY + 3 * HOUR,
        text: 'So sorry about Biscuit. Shall I put up some posters?',
      },
      {
        by: 'maya',
        minutesAgo: DAY + 2 * HOUR,
        text: 'Yes please! North Street and the park gates.',
      },
      {
        by: 'tom',
        minutesAgo: 3 * HOUR,
        text: 'Twenty are up, and the bakery has one in its window.',
      },
      { by: 'maya', minutesAgo: 2 * HOUR, text: 'You are a star. Thank you, Tom.' },
    ],
  },
  {
    between: ['maya', 'hana'],
    lines: [
      {
        by: 'hana',
        minutesAgo: 7 * HOUR,
        text: 'Hello! Our rescue lends out humane traps, for a £10 deposit. Would one help?',
      },
    ],
  },
  {
    between: ['tom', 'kwame'],
    lines: [
      {
        by: 'tom',
        minutesAgo: 2 * DAY,
        about: 'Professor',
        text: 'Is Professor used to living with another cat?',
      },
      {
        by: 'kwame',
        minutesAgo: DAY,
        text: 'He is, if he gets the best chair. Come and meet him on Saturday?',
        isUnread: true,
      },
    ],
  },
  {
    between: ['ruth', 'lucia'],
    lines: [
      {
        by: 'lucia',
        minutesAgo: 5 * HOUR,
        text: '¡Hola, Ruth! ¿Me prestas un transportín para llevar a Nube al veterinario?',
      },
      { by: 'ruth', minutesAgo: 4 * HOUR, text: 'Claro. Te lo llevo esta tarde.', isUnread: true },
    ],
  },
]

async function addLine(town: Town, to: Resident, line: Line): Promise<void> {
  const [sender, recipient] = [town.residents[line.by], town.residents[to]]
  const photo = line.picture && (await town.picture(sender, line.picture, 'private'))
  const listings = line.about ? (await recipient.api.listMyListings({})).items : []
  const { id, conversationId, seq } = await sender.api.sendMessage({
    id: randomUUID(),
    recipientId: recipient.id,
    text: line.text,
    photoId: photo?.id,
    listingId: listings.find(listing => listing.name === line.about)?.id,
  })
  await town.backdate('messages', id, line.minutesAgo)
  if (!line.isUnread) await recipient.api.markConversationRead({ conversationId, seq })
}

export async function addMessages(town: Town): Promise<void> {
  for (const { between, lines } of conversations) {
    const [one, other] = between
    for (const line of lines) await addLine(town, line.by === one ? other : one, line)
  }
}

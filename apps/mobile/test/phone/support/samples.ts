const idOf = (number: number) => `5b1f0c1e-0000-4000-8000-${String(number).padStart(12, '0')}`
const createdAt = '2020-03-01T12:00:00.000Z'

export const pageOf = (...items: object[]) => ({ items, nextCursor: null })

export const tom = { id: idOf(1), displayName: 'Tom', city: null, avatarUrl: null }

export const maya = {
  id: idOf(2),
  email: 'maya@example.com',
  displayName: 'Maya',
  city: 'Bristol',
  avatarUrl: null,
  role: 'member',
  status: 'active',
  language: 'en',
  createdAt,
}

const photo = {
  id: idOf(3),
  url: 'https://whiskerhood.test/display.jpg',
  thumbUrl: 'https://whiskerhood.test/thumb.jpg',
  width: 4,
  height: 3,
  blurhash: '00TI:j',
  alt: 'A grey cat',
}

export const post = {
  id: idOf(4),
  author: maya,
  text: 'Meet Pepper',
  photos: [photo],
  likeCount: 1,
  commentCount: 2,
  createdAt,
}

export const listing = {
  id: idOf(5),
  kind: 'missing',
  status: 'open',
  author: tom,
  name: 'Biscuit',
  description: 'Slipped out of the kitchen window',
  photos: [photo],
  areaLabel: 'Bristol',
  lat: 51.45,
  lng: -2.59,
  lastSeenOn: '2020-03-01',
  phone: null,
  breed: null,
  coat: null,
  sex: 'unknown',
  ageMonths: null,
  neutered: null,
  vaccinated: null,
  chipped: null,
  goodWith: [],
  createdAt,
}

export const message = {
  id: idOf(6),
  conversationId: idOf(7),
  seq: 1,
  senderId: tom.id,
  recipientId: maya.id,
  text: 'Is this him?',
  photo: { ...photo, restricted: true },
  listing: null,
  sentAt: createdAt,
  deletedAt: null,
}

export const conversation = {
  id: message.conversationId,
  member: tom,
  blockedBy: null,
  lastMessage: message,
  unreadCount: 0,
  readSeq: 1,
  theirReadSeq: 1,
  clearedSeq: 0,
  revision: 0,
}

export const cat = {
  kind: 'cat',
  id: idOf(8),
  name: 'Pepper',
  photo: null,
  breed: null,
  sex: 'f',
  birthDate: '2019-05-01',
  ageEstimate: null,
  isPublic: true,
  createdAt,
}

export const weight = {
  kind: 'weight',
  id: idOf(9),
  catId: cat.id,
  measuredOn: '2020-03-01',
  grams: 4250,
  createdAt,
}

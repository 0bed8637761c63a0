import { randomUUID } from 'node:crypto'
import type { Drawing } from '../drawings/draw-cat'
import type { Resident } from './accounts'
import type { Town } from './town'

interface DemoPost {
  by: Resident
  minutesAgo: number
  text: string
  coat?: Drawing['coat']
  poses?: Drawing['pose'][]
  likes: number
  /** A comment by the post's own author answers the one before it. */
  comments?: [Resident, string][]
}

const HOUR = 60
const DAY = 24 * HOUR

const posts: DemoPost[] = [
  {
    by: 'maya',
    minutesAgo: 12,
    text: 'Three weeks since Pepper came home, and she has finally claimed the sunny spot.',
    coat: 'grey',
    poses: ['sitting', 'asleep', 'portrait'],
    likes: 6,
    comments: [
      ['priya', 'She looks so settled already!'],
      ['tom', 'How long did she stay under the bed?'],
      ['maya', 'Nine days. Roast chicken did it in the end.'],
    ],
  },
  {
    by: 'tom',
    minutesAgo: HOUR + 5,
    text: 'Any tips for brushing a Maine Coon who objects?',
    coat: 'ginger',
    poses: ['portrait'],
    likes: 3,
    comments: [
      ['hana', 'Two minutes a day, always just before dinner. A wide comb pulls less.'],
      ['tom', 'Bribery it is. Thank you!'],
    ],
  },
  {
    by: 'lucia',
    minutesAgo: 3 * HOUR,
    text: 'Le compré a Canela una cama nueva. Ha elegido la caja.',
    coat: 'calico',
    poses: ['boxed', 'asleep'],
    likes: 5,
    comments: [['maya', 'Every single time 😹']],
  },
  {
    by: 'ruth',
    minutesAgo: 5 * HOUR,
    text: [
      'A cold week is coming, so here is the list we give every new fosterer.',
      'Knock on the bonnet before you start the car: a warm engine is a favourite bed.',
      'Look inside sheds and garages before you lock them. Most missing cats that we find are shut in within five doors of home.',
      'Wipe up antifreeze at once. It tastes sweet, and very little of it is dangerous.',
      'Check that your details on the chip are still right. There is more advice at icatcare.org.',
    ].join('\n\n'),
    likes: 6,
  },
  {
    by: 'hana',
    minutesAgo: 9 * HOUR,
    text: 'A day in the life of Miso, in four acts.',
    coat: 'colourpoint',
    poses: ['asleep', 'loaf', 'boxed', 'sitting'],
    likes: 4,
    comments: [['kwame', 'A demanding schedule.']],
  },
  {
    by: 'kwame',
    minutesAgo: DAY,
    text: 'Domino is fourteen today. He has celebrated by sitting on my keyboard.',
    coat: 'tuxedo',
    poses: ['loaf'],
    likes: 6,
    comments: [
      ['ruth', 'Happy birthday, old friend.'],
      ['lucia', '¡Felicidades, Domino!'],
    ],
  },
  {
    by: 'priya',
    minutesAgo: DAY + 7 * HOUR,
    text: 'I have a spare carrier and a tall scratching post, both clean. Free to anyone who can collect from Southville.',
    likes: 2,
    comments: [['hana', 'I would love the carrier if it is still going.']],
  },
  {
    by: 'priya',
    minutesAgo: 3 * DAY,
    text: 'Our shyest foster came out to watch the birds this morning. Small steps.',
    coat: 'black',
    poses: ['sitting'],
    likes: 5,
  },
  {
    by: 'maya',
    minutesAgo: 21 * DAY,
    text: 'Hello, neighbours. This is Pepper, who moved in an hour ago and has opinions.',
    coat: 'grey',
    poses: ['boxed'],
    likes: 6,
    comments: [['ruth', 'Welcome, both of you!']],
  },
]

const follows: Partial<Record<Resident, Resident[]>> = {
  maya: ['priya', 'tom', 'ruth'],
  tom: ['maya', 'hana'],
  priya: ['maya', 'ruth', 'lucia'],
  lucia: ['maya'],
  hana: ['kwame', 'priya'],
  ruth: ['priya'],
}

async function addPost({ residents, picture, backdate }: Town, post: DemoPost): Promise<void> {
  const { by, text, minutesAgo, coat, poses = [], likes, comments = [] } = post
  const author = residents[by]
  const photos = await Promise.all(poses.map(pose => picture(author, { coat, pose })))
  const { id: postId } = await author.api.createPost({ id: randomUUID(), text, photos })
  await backdate('posts', postId, minutesAgo)

  const others = Object.values(residents).filter(resident => resident !== author)
  for (const { api } of others.slice(0, likes)) await api.likePost({ id: postId })

  let previousId: string | undefined
  for (const [index, [name, comment]] of comments.entries()) {
    const id = randomUUID()
    const replyToId = name === by ? previousId : undefined
    await residents[name].api.createComment({ id, postId, text: comment, replyToId })
    await backdate('comments', id, minutesAgo * (0.8 - index * 0.2))
    previousId = id
  }
}

export async function addPosts(town: Town): Promise<void> {
  for (const [follower, followees] of Object.entries(follows)) {
    const { api } = town.residents[follower as Resident]
    for (const followee of followees) await api.followMember({ id: town.residents[followee].id })
  }
  for (const post of posts) await addPost(town, post)
}

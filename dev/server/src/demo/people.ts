import { randomUUID } from 'node:crypto'
import type { Sent } from '@whiskerhood/shared'
import { signIn, type Actor } from '../actors'
import type { Resident } from './accounts'
import type { Town } from './town'

const DAY = 24 * 60

const bios: Record<Resident, string> = {
  maya: 'First-time cat parent to Pepper. Will trade sourdough for advice.',
  tom: 'One Maine Coon, three lint rollers.',
  priya: 'I foster kittens in Southville, and have a humane trap to lend if your cat is missing.',
  lucia: 'De Málaga a Bristol con dos gatas en la maleta.',
  kwame: 'Night-shift nurse. I see a lot of cats on the way home, so tell me if you have lost one.',
  hana: 'Older cats are the best cats.',
  ruth: 'Retired vet nurse, and one of your moderators.',
}

const report = ({ api }: Actor, complaint: Omit<Sent<'createReport'>, 'id'>) =>
  api.createReport({ id: randomUUID(), ...complaint })

async function addOutsiderPost({ stack, backdate }: Town, displayName: string, text: string) {
  const email = `${displayName.toLowerCase().replaceAll(' ', '.')}@whiskerhood.test`
  const { api } = await signIn(stack, { email, displayName })
  const post = await api.createPost({ id: randomUUID(), text })
  await backdate('posts', post.id, 6 * DAY)
  return { targetType: 'post', targetId: post.id } as const
}

/** A scam that has been dealt with, and an advert that waits in the queue. */
async function addModeration(town: Town): Promise<void> {
  const { priya, tom, ruth } = town.residents
  const scam = await addOutsiderPost(
    town,
    'Pet Finders UK',
    'We have found your cat. Send a £150 release fee today and we will deliver.'
  )
  await report(priya, { ...scam, reason: 'scam' })
  const { items } = await ruth.api.listOpenCases({})
  for (const { id, author } of items.filter(each => each.targetId === scam.targetId)) {
    const reason = 'Asking the owners of missing cats for money.'
    await ruth.api.decideCase({ id, decision: 'hide', reason })
    if (author) await ruth.api.setMemberStatus({ id: author.id, status: 'suspended', reason })
  }

  const advert = await addOutsiderPost(
    town,
    'Dean K',
    'Bengal kittens for sale, ready now, £400 each. Cash only, can meet in a car park.'
  )
  await report(tom, { ...advert, reason: 'spam' })
  await report(priya, { ...advert, reason: 'scam', note: 'He would not let me see the mother.' })
}

export async function addPeople(town: Town): Promise<void> {
  const { residents, picture } = town
  for (const [name, bio] of Object.entries(bios)) {
    await residents[name as Resident].api.updateMe({ bio })
  }
  for (const owner of [residents.priya, residents.hana]) {
    await owner.api.updateMe({ avatarId: (await picture(owner, { pose: 'portrait' })).id })
  }
  await addModeration(town)
}

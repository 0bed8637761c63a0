import { randomUUID } from 'node:crypto'
import { field } from '../../browser/support/screen'
import type { Hands } from '../hands'
import type { Leg } from '../stop'

async function askForCode({ press, type, see }: Hands) {
  const email = `sam.${randomUUID().slice(0, 4)}@example.com`
  await press('signIn.title')
  await type('signIn.email', email)
  await press('signIn.sendCode')
  await see('signIn.continue')
  return email
}

export const guest: Leg = {
  stops: [
    { name: 'Feed.guest', at: '/' },
    { name: 'Post.guest', at: ({ tomsPost }) => `/posts/${tomsPost}` },
    { name: 'Listings.no-place', at: '/listings' },
    { name: 'City', at: '/listings', go: ({ press }) => press('places.chooseCity') },
    { name: 'Listing.guest', at: ({ ownMissing }) => `/listings/${ownMissing}` },
    { name: 'Cats.guest', at: '/cats' },
    { name: 'Messages.guest', at: '/messages' },
    { name: 'Settings.guest', at: '/settings' },
    { name: 'Profile.guest', at: '/profile' },
    { name: 'SignIn', at: '/profile', go: ({ press }) => press('signIn.title') },
    { name: 'SignIn.code', at: '/profile', go: askForCode },
    {
      name: 'SignIn.name',
      at: '/profile',
      async go(hands) {
        const { page, server, t, type } = hands
        await type('signIn.code', server.inbox.newestCode(await askForCode(hands)))
        await field(page, t('signIn.displayName')).waitFor()
      },
    },
  ],
}

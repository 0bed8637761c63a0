import type { Leg } from '../stop'

/** Has nothing yet, and a name as long as a name can be. */
export const newcomer: Leg = {
  as: server => server.member('Maximiliana Featherstonehaughs'),
  stops: [
    { name: 'Feed.empty', at: '/', go: ({ choose }) => choose('feed.scopes.following') },
    { name: 'Cats.empty', at: '/cats' },
    { name: 'Profile.empty', at: '/profile' },
    { name: 'Messages.empty', at: '/messages' },
    { name: 'Activity.empty', at: '/activity' },
    { name: 'MyListings.empty', at: '/profile/listings' },
  ],
}

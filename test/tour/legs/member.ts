import { takePhoto } from '../../browser/support/camera'
import { button, text } from '../../browser/support/screen'
import type { Hands } from '../hands'
import { resident } from '../landmarks'
import type { Leg, Stop } from '../stop'

const posts: Stop[] = [
  { name: 'Feed', at: '/' },
  { name: 'Feed.following', at: '/', go: ({ choose }) => choose('feed.scopes.following') },
  { name: 'Compose', at: '/compose' },
  { name: 'Post', at: ({ ownPost }) => `/posts/${ownPost}` },
  { name: 'Likes', at: ({ ownPost }) => `/posts/${ownPost}/likes` },
  {
    name: 'Post.menu',
    at: ({ tomsPost }) => `/posts/${tomsPost}`,
    async go({ press, see }) {
      await press('posts.options', { name: 'Tom R.' })
      await see('reports.actions.post')
    },
  },
  {
    name: 'Post.report',
    at: ({ tomsPost }) => `/posts/${tomsPost}`,
    async go({ press, see }) {
      await press('posts.options', { name: 'Tom R.' })
      await press('reports.actions.post')
      await see('reports.send')
    },
  },
  {
    name: 'Post.delete',
    at: ({ ownPost }) => `/posts/${ownPost}`,
    async go({ press, see }) {
      await press('posts.options', { name: 'Maya O.' })
      await press('posts.delete')
      await see('common.cancel')
    },
  },
  {
    name: 'EditPost',
    at: ({ ownPost }) => `/posts/${ownPost}`,
    async go({ press }) {
      await press('posts.options', { name: 'Maya O.' })
      await press('posts.edit')
    },
  },
  {
    name: 'EditComment',
    at: ({ ownPost }) => `/posts/${ownPost}`,
    async go({ press }) {
      await press('comments.options', { name: 'Maya O.' })
      await press('comments.edit')
    },
  },
]

const people: Stop[] = [
  { name: 'Search', at: '/search' },
  {
    name: 'Search.people',
    at: '/search',
    async go({ page, type }) {
      await type('search.field', 'Pri')
      await text(page, 'Priya S.').waitFor()
    },
  },
  {
    name: 'Search.posts',
    at: '/search',
    async go({ page, type, choose }) {
      await choose('search.posts.label')
      await type('search.field', 'brushing')
      await text(page, 'Any tips for brushing').waitFor()
    },
  },
  { name: 'Activity', at: '/activity' },
  { name: 'Messages', at: '/messages' },
  { name: 'NewMessage', at: '/messages/new' },
  { name: 'Conversation', at: ({ priya }) => `/messages/${priya}` },
  { name: 'Member', at: ({ priya }) => `/members/${priya}` },
  { name: 'Followers', at: ({ maya }) => `/members/${maya}/followers` },
  { name: 'Following', at: ({ maya }) => `/members/${maya}/following` },
  { name: 'Profile', at: '/profile' },
  { name: 'EditProfile', at: '/profile/edit' },
]

/** A tab remembers whether it showed its map, so each stop starts from the list. */
async function showList({ page, t, locate, press }: Hands) {
  await locate()
  if (await button(page, t('places.showList')).isVisible()) await press('places.showList')
}

const nearby = (name: string, at: string, go?: Stop['go']): Stop => ({
  name,
  at,
  go: hands => showList(hands).then(() => go?.(hands)),
})

const listings: Stop[] = [
  nearby('Listings', '/listings', ({ choose }) => choose('listings.segments.adoption')),
  nearby('Listings.filters', '/listings', async ({ press, see }) => {
    await press('listingFilters.more', { count: 0 })
    await see('common.close')
  }),
  nearby('Listings.place', '/listings', async ({ press, see }) => {
    await press('places.change', { name: 'Bristol' })
    await see('places.dropPin')
  }),
  nearby('Pin', '/listings', async ({ press }) => {
    await press('places.change', { name: 'Bristol' })
    await press('places.dropPin')
  }),
  nearby('Listings.missing', '/listings', ({ choose }) => choose('listings.segments.missing')),
  nearby('Listings.map', '/listings', ({ press }) => press('places.showMap')),
  { name: 'Listing.adoption', at: ({ adoption }) => `/listings/${adoption}` },
  { name: 'Listing.adopted', at: ({ adopted }) => `/listings/${adopted}` },
  { name: 'Listing.missing', at: ({ missing }) => `/listings/${missing}` },
  { name: 'Listing.stray', at: ({ stray }) => `/listings/${stray}` },
  { name: 'Listing.own', at: ({ ownMissing }) => `/listings/${ownMissing}` },
  { name: 'ListingForm.adoption', at: '/publish/adoption' },
  { name: 'ListingForm.missing', at: '/publish/missing' },
  { name: 'EditListing', at: ({ ownMissing }) => `/listings/${ownMissing}/edit` },
  { name: 'NextSteps', at: ({ ownMissing }) => `/listings/${ownMissing}/next-steps` },
  { name: 'Sightings', at: ({ ownMissing }) => `/listings/${ownMissing}/sightings` },
  { name: 'ReportSighting', at: ({ missing }) => `/listings/${missing}/sighting` },
  { name: 'MyListings', at: '/profile/listings' },
  { name: 'SavedListings', at: '/profile/saved' },
  { name: 'AlertArea', at: '/settings/alert-area' },
]

const clinics: Stop[] = [
  nearby('Clinics', '/clinics'),
  nearby('Clinics.map', '/clinics', ({ press }) => press('places.showMap')),
  { name: 'Clinic', at: ({ clinic }) => `/clinics/${clinic}` },
  { name: 'Review', at: ({ clinic }) => `/clinics/${clinic}/review` },
  { name: 'RequestClinic', at: '/clinics/request' },
  { name: 'MyRequests', at: '/clinic-requests' },
]

const healthTabs = { Vaccination: 'vaccination', Weight: 'weight', DailyLog: 'dailyLog' }

const cats: Stop[] = [
  { name: 'Cats', at: '/cats' },
  { name: 'CatEditor', at: ({ cat }) => `/cats/edit/${cat}` },
  {
    name: 'CatEditor.errors',
    at: '/cats/edit',
    async go({ page, press }) {
      await press('common.save')
      await page.getByRole('alert').first().waitFor()
    },
  },
  ...Object.entries(healthTabs).flatMap(([editor, kind]): Stop[] => [
    {
      name: `CatHealth.${kind}`,
      at: ({ cat }) => `/cats/${cat}`,
      go: ({ choose }) => choose(`${kind}.tab`),
    },
    {
      name: editor,
      at: ({ cat }) => `/cats/${cat}`,
      go: ({ choose, press }) => choose(`${kind}.tab`).then(() => press(`${kind}.add`)),
    },
  ]),
  { name: 'BreedDetector', at: '/breed-detector', go: ({ see }) => see('detector.take') },
  {
    name: 'BreedDetector.answer',
    at: '/breed-detector',
    async go({ page, t, see }) {
      await takePhoto(page, t('detector.take'))
      await see('detector.newPhoto')
    },
  },
]

const community: Stop[] = [
  { name: 'Badges', at: '/badges' },
  { name: 'Competitions', at: '/competitions' },
  {
    name: 'Competitions.past',
    at: '/competitions',
    go: ({ choose }) => choose('competitions.scopes.past'),
  },
  { name: 'Competition', at: ({ openForVotes }) => `/competitions/${openForVotes}` },
  {
    name: 'Competition.leaderboard',
    at: ({ openForVotes }) => `/competitions/${openForVotes}`,
    go: ({ choose }) => choose('entries.views.leaderboard'),
  },
  {
    name: 'EnterCompetition',
    at: ({ openForEntries }) => `/competitions/${openForEntries}`,
    go: ({ page, press }) => press('entries.enter').then(() => button(page, /^Pepper/).click()),
  },
  { name: 'Events', at: '/events', go: ({ locate }) => locate() },
  { name: 'Events.joined', at: '/events', go: ({ choose }) => choose('events.scopes.upcoming') },
  { name: 'Events.past', at: '/events', go: ({ choose }) => choose('events.scopes.past') },
  { name: 'Event', at: ({ event }) => `/events/${event}` },
]

const settings: Stop[] = [
  { name: 'Settings', at: '/settings' },
  { name: 'Notifications', at: '/settings/notifications' },
  { name: 'Blocked', at: '/settings/blocked' },
  { name: 'Passkeys', at: '/settings/passkeys' },
  { name: 'ChangeEmail', at: '/settings/email' },
  { name: 'DeleteAccount', at: '/settings/delete-account' },
  { name: 'Unsent', at: '/unsent' },
  { name: 'WhatsNew', at: '/settings/whats-new' },
  { name: 'Consultations', at: '/settings/consultations' },
  { name: 'Credits', at: '/settings/credits' },
]

export const member: Leg = {
  as: resident('maya'),
  stops: [...posts, ...people, ...listings, ...clinics, ...cats, ...community, ...settings],
}

export const sightings = {
  title: 'Sightings',
  one: 'Sighting',
  report: 'I saw this cat',
  intro: 'Only the owner will see this. Tell them even if you are not sure.',
  where: 'Where did you see the cat?',
  day: 'Day',
  time: 'Time',
  note: 'Note (optional)',
  noteExample: 'Which way did it go? Did it look well?',
  photo: 'Photo (optional)',
  send: 'Send to the owner',
  sent: 'Sent. Thank you!',
  counts: {
    sightings_zero: 'Sightings',
    sightings_one: '{{count}} sighting',
    sightings_other: '{{count}} sightings',
    claims_zero: 'Claims',
    claims_one: '{{count}} claim',
    claims_other: '{{count}} claims',
    sent_one: 'What you reported',
    sent_other: 'Your {{count}} reports',
  },
  latest: 'Latest: {{time}}',
  roughly: 'Around {{time}}',
  marker: 'Sighting {{number}}',
  show: 'Show on the map',
  copyPin: 'Copy the coordinates',
  fromWeb: 'Sent from the web page',
  fromWebNoReply: 'Sent from the web page, with no way to reply',
  emptyTitle: 'No sightings yet',
  emptyBody: 'Each one shows here the moment it is sent. Posters reach neighbours without the app.',
  remove: {
    label: 'Remove',
    title: 'Remove this?',
    body: 'It will be gone for both of you. This cannot be undone.',
    done: 'Removed',
  },
  block: {
    label: 'Block the sender',
    title: 'Block this sender?',
    body: 'All that they have sent will go, and none of your listings will take any more from their e-mail address. This cannot be undone.',
    done: 'Sender blocked',
  },
  reviewTitle: 'This listing is being reviewed',
  reviewBody: 'Its details are not shown for now, but its owner still gets every sighting.',
}

export const claims = {
  title: 'Claims',
  emptyTitle: 'No claims yet',
  emptyBody: 'An owner without the app can claim this cat from its web page or its poster.',
}

export const nextSteps = {
  title: 'What to do next',
  published:
    'Your report is live, and neighbours with alerts on are being told. Each sighting will reach you here and by e-mail.',
  spread: 'Spread the word',
  poster: 'Print the poster',
  look: 'Where to look first',
  steps: {
    indoors: {
      title: 'Check indoors once more',
      body: 'Cupboards, under beds and behind the washing machine.',
    },
    close: {
      title: 'Search close to home',
      body: 'Frightened cats hide nearby and keep silent. Shine a torch under cars, decking and hedges.',
    },
    neighbours: {
      title: 'Knock on doors',
      body: 'Ask to look in sheds, garages and cellars yourself.',
    },
    dusk: {
      title: 'Go out again after dark',
      body: 'When the street is quiet, call softly, then stop and listen.',
    },
    door: {
      title: 'Leave a way in',
      body: 'Put their bed, or something you have worn, where they got out.',
    },
    chip: {
      title: 'Ring round',
      body: 'Tell the microchip register, nearby vets and shelters.',
    },
  },
  scams: 'Never pay, or share a code with, someone who says that they have your cat.',
}

export const activity = {
  title: 'Activity',
  unread_one: 'Activity, {{count}} unread',
  unread_other: 'Activity, {{count}} unread',
  new: 'New',
  choose: 'Choose your alerts',
  emptyTitle: 'All quiet',
  emptyBody: 'Comments, new followers and news of cats near you will gather here.',
}

export const notifications = {
  title: 'Notifications',
  settings: 'Notification settings',
  undetermined: 'Allow notifications to hear at once of sightings, messages and vaccines due.',
  allow: 'Allow notifications',
  denied: 'Notifications are off for Whiskerhood on this phone, so alerts show only in the app.',
  closedApp:
    'While the app is closed, only e-mail and vaccine reminders can reach you. What you turn off here still waits for you in the app.',
  hints: {
    myListings: 'When someone may have seen or found your cat',
    listingsNearby: 'New listings in your alert area. Missing and found cats are e-mailed too.',
    messages: 'E-mailed only if a message stays unread',
    comments: 'On your posts and your comments',
    follows: 'When someone follows you',
    vaccineReminders: 'A week before a dose is due, and the day before',
    competitions: 'When voting opens, and the results',
    events: 'Changes to events you have joined',
  },
}

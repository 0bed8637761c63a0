export const events = {
  title: 'Volunteer Events',
  one: 'Volunteer event',
  whyPlace: 'Choose a place to see where you can help nearby.',
  scopes: { nearby: 'Nearby', upcoming: 'Joined', past: 'Past' },
  statuses: { started: 'Under way', past: 'Ended', cancelled: 'Cancelled' },
  localTime: '{{time}} (local time)',
  spotsLeft_one: '{{count}} spot left',
  spotsLeft_other: '{{count}} spots left',
  noSpots: 'No spots left',
  spotsTaken: '{{joinedCount}} of {{capacity}} joined',
  youJoined: 'You are going',
  youCame: 'You attended',
  join: 'Join',
  leave: 'Leave',
  leaveTitle: 'Leave this event?',
  leaveBody: 'Someone else can then take your spot.',
  waitingToJoin: 'Waiting to join',
  waitingToLeave: 'Waiting to leave',
  browse: 'See nearby events',
  empty: {
    nearby: {
      title: 'Nothing planned here',
      body: 'Look further afield, or come back in a few days.',
    },
    upcoming: { title: 'No plans yet', body: 'Events that you join appear here.' },
    past: { title: 'No past events', body: 'Events that you joined move here once they end.' },
    all: { title: 'No events yet', body: 'Publish one, and members nearby can join it.' },
  },
}

export const eventEditor = {
  manage: 'Manage events',
  new: 'New event',
  edit: 'Edit event',
  description: 'Description',
  capacity: 'Number of spots',
  place: 'Meeting place',
  timeZone: 'Time zone',
  timeZoneHint: 'The start and the end are by the clocks in this zone.',
  saved: 'Event saved',
  cancel: 'Cancel event',
  cancelTitle: 'Cancel this event?',
  cancelHint: 'Everyone who joined is told, and reads this.',
}

export const roster = {
  title: 'Attendance',
  attended: 'Attended',
  hint: 'Mark who came. It counts towards their volunteer badges.',
  notYet: 'Attendance can be marked once an event has started.',
  emptyTitle: 'Nobody has joined',
  emptyBody: 'Members who take a spot are listed here.',
}

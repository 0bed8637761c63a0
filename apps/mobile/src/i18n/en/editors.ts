export const editors = {
  title: 'Title',
  pin: 'Place on the map',
  reason: 'Reason for the change',
  reasonHint: 'Only moderators see this.',
}

export const moments = {
  entryOpensAt: { day: 'Entries open on', time: 'Entries open at' },
  votingOpensAt: { day: 'Voting opens on', time: 'Voting opens at' },
  votingEndsAt: { day: 'Voting ends on', time: 'Voting ends at' },
  startsAt: { day: 'Starts on', time: 'Starts at' },
  endsAt: { day: 'Ends on', time: 'Ends at' },
}

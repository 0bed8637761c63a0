export const badges = {
  title: 'Badges',
  earned: 'Earned',
  locked: 'Locked',
  earnedOn: 'Earned {{date}}',
  progress: '{{progress}} of {{goal}}',
  criteria: {
    firstPost: 'Publish a post.',
    communityVoice: 'Write {{goal}} comments.',
    rescuer: 'Rehome a cat through a listing, confirmed by a moderator.',
    volunteer: 'Attend a volunteer event.',
    dedicatedVolunteer: 'Attend {{goal}} volunteer events.',
    contender: 'Enter a cat in a competition.',
  },
}

export const adoptions = {
  title: 'Adoptions to confirm',
  emptyTitle: 'Nothing to confirm',
  emptyBody: 'Listings that other members mark as adopted appear here.',
  yes: {
    label: 'Confirm',
    title: 'Confirm adoption',
    hint: "The listing's author earns the Rescuer badge.",
    suggestion: 'The adoption checks out.',
    done: 'Adoption confirmed',
  },
  no: {
    label: 'Decline',
    title: 'Decline to confirm',
    hint: 'The listing stays adopted, but earns no badge.',
    done: 'Adoption not confirmed',
  },
}

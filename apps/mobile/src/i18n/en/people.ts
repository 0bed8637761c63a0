export const profile = {
  title: 'Profile',
  open: 'Profile of {{name}}',
  memberSince: 'Member since {{date}}',
  posts: 'Posts',
  emptyTitle: 'Say hello',
  emptyBody: 'Your posts will gather here.',
  noPostsBody: 'What {{name}} posts will gather here.',
  follow: 'Follow',
  unfollow: 'Unfollow',
  followsYou: 'Follows you',
  nobody: 'Nobody yet',
  followers: {
    title: 'Followers',
    counted_one: 'Follower',
    counted_other: 'Followers',
    empty: 'People who follow this profile will be listed here.',
  },
  following: {
    title: 'Following',
    counted: 'Following',
    empty: 'People whom this profile follows will be listed here.',
  },
  suspended: 'This account is suspended.',
  hidden: 'Your profile was reported, so your bio and photo are hidden from others.',
  edit: 'Edit profile',
  photoOf: 'Photo of {{name}}',
  addPhoto: 'Add a photo',
  changePhoto: 'Change photo',
  removePhoto: 'Remove photo',
  bio: 'Bio (optional)',
  bioHint: 'A few words about you and your cats. Any member can read them.',
  saved: 'Profile saved',
}

export const search = {
  title: 'Search',
  field: 'Search people and posts',
  findPeople: 'Find people',
  noResults: 'No matches',
  members: {
    label: 'People',
    introTitle: 'Find your neighbours',
    intro: 'Type the start of a first name or surname.',
    advice: 'Check the spelling, or try just the first few letters.',
  },
  posts: {
    label: 'Posts',
    introTitle: 'Find a post',
    intro: 'Try a cat’s name, a street or a topic.',
    advice: 'Type whole words, or try fewer of them.',
  },
}

export const blocks = {
  title: 'Blocked members',
  block: 'Block',
  blockNamed: 'Block {{name}}',
  blockTitle: 'Block {{name}}?',
  blockBody:
    'Neither of you will see, follow or message the other. They get no alert.\n\nOthers still see their comments on your posts. You can delete those under Settings, Blocked members.',
  blocked: 'You blocked {{name}}',
  hint: 'Tap a name to report that member, or to delete their comments on your posts.',
  deleteComments: 'Delete their comments',
  deleteCommentsTitle: 'Delete the comments by {{name}}?',
  deleteCommentsBody:
    'All that they wrote on your posts goes, for everyone. This cannot be undone.',
  commentsDeleted: 'Your posts now have no comments by {{name}}',
  unblock: 'Unblock',
  unblockNamed: 'Unblock {{name}}',
  unblockTitle: 'Unblock {{name}}?',
  unblockBody: 'You will be able to see and message each other again. Follows do not come back.',
  unblocked: 'You unblocked {{name}}',
  emptyTitle: 'You have blocked nobody',
  emptyBody: 'You can block someone from their profile, a post, a comment or a conversation.',
}

export const reports = {
  actions: {
    comment: 'Report comment',
    listing: 'Report listing',
    message: 'Report message',
    post: 'Report post',
    profile: 'Report profile',
    review: 'Report review',
  },
  intro: 'Only moderators see who sent a report.',
  reason: 'What is wrong?',
  reasons: { spam: 'Spam', abuse: 'Abuse', scam: 'Scam', other: 'Other' },
  note: 'Note (optional)',
  send: 'Send report',
  sent: 'Thank you. A moderator will take a look.',
}

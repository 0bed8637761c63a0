export const common = {
  appName: 'Whiskerhood',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  copy: 'Copy text',
  copied: 'Copied',
  delete: 'Delete',
  discard: 'Discard',
  done: 'Done',
  edit: 'Edit',
  options: 'More options',
  retry: 'Retry',
  save: 'Save',
  send: 'Send',
  loading: 'Loading',
  openSettings: 'Open settings',
  showMore: 'Show more',
  edited: 'edited',
  hidden: 'Hidden from others',
  counter: '{{used}} / {{max}}',
  checkFields: 'Correct what is marked above.',
  keepEditing: 'Keep editing',
  discardChanges: 'Discard your changes?',
  discardChangesBody: 'What you have changed will not be saved.',
}

export const trouble = {
  loadTitle: 'This did not load',
  goneTitle: 'Nothing here',
  crashTitle: 'This screen hit a snag',
  crashBody: 'Your drafts and unsent items are safe.',
  offline: "You're offline. Changes will send later.",
  damaged: 'Something saved on this phone was damaged and could not be read.',
  unreadable: 'What is saved on this phone could not be read. Free some space and try again.',
}

export const time = {
  now: 'now',
  minutes: '{{value}}\u00A0min',
  hours: '{{value}}\u00A0h',
  days: '{{value}}\u00A0d',
}

export const pickers = { date: 'Choose a date', time: 'Choose a time', clear: 'Clear {{label}}' }

export const outbox = {
  title: 'Unsent items',
  waiting: 'Waiting',
  notSent: 'Not sent. {{reason}}',
  refused_one: '{{count}} item could not be sent.',
  refused_other: '{{count}} items could not be sent.',
  review: 'Review',
  discardTitle: 'Discard this?',
  discardBody: 'It has not been sent, and will be removed from this phone.',
  emptyTitle: 'Everything is sent',
  emptyBody: 'What you write without a connection waits here until it can go.',
}

export const memories = {
  tab: 'Memories',
  emptyTitle: 'No memories here yet',
  emptyBody: 'Keep a photo of {{name}}, or a few words about something small.',
  add: 'Add a memory',
  unsaved: 'A memory you started isn’t saved yet.',
  finishUnsaved: 'Finish it',
  edit: 'Edit memory',
  editLabel: 'Edit the memory of {{day}}',
  viewPhotoLabel: 'View the photo of {{day}}',
  photo: 'Photo',
  photos: 'Photos',
  offlineHint: 'You’re offline. Words can be saved now. Photos need a connection.',
  caption: 'Words',
  captionPlaceholder: 'Something about {{name}} that you want to keep',
  date: 'Date',
  optionalDate: 'Date (optional)',
  dateHint: 'Left blank, we use the day each photo was taken, or today.',
  delete: 'Delete memory',
  deleteTitle: 'Delete this memory?',
  deleteBody: {
    photo:
      'The photo and its words will be removed from Sunpatch for good. Your phone’s photo library won’t change.',
    text: 'These words will be removed for good.',
  },
  deleteCancel: 'Keep it',
};

export const dates = {
  tab: 'Dates',
  emptyTitle: 'Days that matter',
  emptyBody: 'The day {{name}} came home, a birthday, a first trip to the sea.',
  add: 'Add a date',
  edit: 'Edit date',
  birth: 'Born',
  passing: 'Passed away',
  title: 'Title',
  titlePlaceholder: 'The day {{name}} came home',
  date: 'Date',
  yearlyReminder: 'Remind me every year',
  reminderOn: 'Every year',
  reminderOff: 'Reminder off',
  remindersDisabled: {
    living: 'Reminders for yearly dates are switched off, so this one won’t arrive.',
    remembered:
      'Memorial anniversaries are off, so nothing will arrive. Turning them on includes the day they passed away.',
  },
  enableReminders: 'Turn on',
  anniversaries: 'Memorial anniversaries',
  anniversariesDetail:
    'A quiet reminder when these days come round, for every pet you remember. Only if you want it.',
  delete: 'Delete date',
  deleted: 'Date deleted.',
};

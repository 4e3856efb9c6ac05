export const common = {
  appName: 'Sunpatch',
  and: '{{first}} and {{last}}',
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  clear: 'Clear {{label}}',
  delete: 'Delete',
  discard: 'Discard',
  done: 'Done',
  edit: 'Edit',
  save: 'Save',
  seeAll: 'See all',
  settings: 'Settings',
  getHelp: 'Get help now',
  tryAgain: 'Try again',
  undo: 'Undo',
  loading: 'Loading',
  pending: 'Pending',
  notSent: 'Not sent',
  deletedMember: 'Deleted member',
  generalGuidance: 'general guidance, talk to your vet',
  chooseDay: 'Choose a date',
  chooseTime: 'Choose a time',
  characterCount: '{{used}} of {{most}}',
  checkFields: 'Please check what is marked above.',
  ambiguousNumber: 'That can be read two ways. Which do you mean?',
  draftKept: 'We kept what you had started.',
  discardDraftTitle: 'Discard what you started?',
  discardDraftBody: 'What you haven’t saved will be removed for good.',
  fault: 'Something went wrong. Please try again.',
  faultTitle: 'Something went wrong',
  faultBody: 'What you saved is still on this phone.',
  unreachable: 'We can’t reach Sunpatch just now. Please check your connection and try again.',
  deviceFull:
    'This phone couldn’t save that. It may be out of space. Please free some up and try again.',
};

export const tabs = {
  Today: 'Today',
  Pets: 'Pets',
  Community: 'Community',
  Messages: 'Messages',
  Plan: 'Plan',
  withUnread: '{{tab}}, {{count}} unread',
};

export const conditions = {
  cancer: 'Cancer',
  kidney_disease: 'Kidney disease',
  heart_disease: 'Heart disease',
  arthritis: 'Arthritis',
  dementia: 'Dementia',
  diabetes: 'Diabetes',
  other: 'Other',
};

export const stages = {
  senior_care: 'Senior care',
  end_of_life: 'End of life',
  grieving: 'Grieving',
  remembrance: 'Remembrance',
};

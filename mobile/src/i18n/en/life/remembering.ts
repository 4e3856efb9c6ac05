export const passing = {
  mark: 'Mark as passed away',
  sheetTitle: 'We’re so sorry',
  sheetBody:
    'We’ll stop {{name}}’s reminders and daily questions. Everything you’ve saved stays here, and you can undo this at any time.',
  dateLabel: 'The day they passed away',
  confirm: 'Remember {{name}}',
  recorded: '{{name}} is remembered here.',
  changeDate: 'Change the date',
  addTitle: 'Remember a pet',
  toggleTitle: 'They have passed away',
  toggleDetail: 'Keep their memories and tribute, with no daily questions.',
  undo: 'Undo “passed away”',
  undoTitle: 'Mark {{name}} as living?',
  undoBody:
    'Daily assessments come back, and so do reminders that are still to come. Anything you wrote in the tribute is kept, out of sight.',
  undoConfirm: 'Mark as living',
};

export const remembered = {
  condolenceTitle: 'We’re so sorry about {{name}}.',
  title: 'Remembering {{name}}',
  remindersStopped:
    '{{name}}’s reminders have stopped. Everything you saved is still here, whenever you want it.',
  body: 'This is a quiet place for {{name}}’s photos and story, whenever you want it.',
  openTribute: 'Open {{name}}’s tribute',
  supportTitle: 'If it would help',
  community: 'Others who are grieving',
  communityDetail: 'Memorial posts in Community',
  supportLines: 'Talk to someone',
  supportLinesDetail: 'Pet loss support lines',
  history: 'Care history',
  historyDetail: 'Calendar, trends and reports',
  circleDetail: 'Let others add their memories',
  circleTitle: 'Remember {{name}} together',
  circleBody:
    'Invite up to five people. They see {{name}}’s records, and can add their own photos and memories.',
  historyBody:
    'This is the record of how you looked after {{name}}. There’s no need to look now. It will stay as it is.',
};

export const tribute = {
  tab: 'Tribute',
  bodyLabel: '{{name}}’s tribute',
  bodyPlaceholder: 'Write about {{name}} here, as much or as little as you like. There’s no hurry.',
  autosaveHint: 'Saves as you write',
  saved: 'Saved. Tap to write more.',
  cover: 'Cover photo',
  chooseCover: 'Choose a cover photo',
  coverOptions: 'Cover photo options',
  viewCover: 'See the whole photo',
  removeCoverTitle: 'Remove the cover photo?',
  removeCoverBody: 'Your words will stay, and your phone’s photo library won’t change.',
  showPrompt: 'Would a prompt help?',
  nextPrompt: 'Another',
  hidePrompt: 'Hide prompts',
  prompts: {
    firstMeeting: 'How did you and {{name}} find each other?',
    ordinaryDay: 'What did an ordinary good day with {{name}} look like?',
    laughter: 'What did {{name}} do that always made you laugh?',
    favouritePlace: 'Where did {{name}} most like to be?',
    secret: 'What is something about {{name}} that only you knew?',
    support: 'What did {{name}} see you through?',
    gratitude: 'What would you like to thank {{name}} for?',
  },
  privacyNote: 'Private until you share it',
  keepsake: 'Keepsake PDF',
  share: 'Share as a post',
  postTitle: 'Remembering {{name}}',
};

export const plan = {
  parts: 'Parts of your plan',
  sections: { checklist: 'Checklist', tasks: 'Tasks', resources: 'Resources' },
  notFetched: 'This isn’t on your phone yet',
  notFetchedBody: 'Once you’ve been online, the checklist and articles stay here to read any time.',
  gone: 'This is no longer here',
  goneBody: 'Everything else is in the Plan tab.',
  whatMattersDetail: 'Favourite things, and the signs you’ll watch for',
  ourPlan: 'Our plan as a PDF',
  ourPlanDetail: 'Your notes and wishes, for family or the clinic',
};

export const resources = {
  shelves: { care: 'Caring for an older pet', memorial: 'Goodbyes and remembering' },
  readingTime: '{{count}} minute read',
  more: 'If it would help',
  talk: 'Talk to someone',
  helpDetail: { pet: 'Urgent signs, and who to call', grief: 'Pet loss and crisis lines' },
};

export const pins = {
  title: 'Pinned',
  empty: 'Pin a checklist item, task, article or post, and it will wait for you here.',
  pin: 'Pin to Today',
  unpin: 'Unpin',
  pinNamed: 'Pin {{name}}',
  unpinNamed: 'Unpin {{name}}',
  pinned: 'Pinned to Today',
  unpinned: 'No longer pinned',
  showAll: 'Show all {{count}}',
  showFewer: 'Show fewer',
  kinds: { task: 'Task', checklist_item: 'Checklist', resource: 'Article', post: 'Community post' },
};

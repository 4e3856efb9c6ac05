export const whatMatters = {
  title: 'What matters to {{name}}',
  intro:
    'Slow changes are hard to see from close by. This page keeps what you notice. Only you can see it.',
  kept: 'What you wrote about {{name}} is kept as it was.',
  favourites: 'Favourite things',
  favouritesEmpty:
    'Name a few things that make a day good for {{name}}. Now and then, mark how each is going.',
  favouritesHint: 'Mark how each is going, whenever you like.',
  enjoyment: { still_enjoys: 'Still enjoys', sometimes: 'Sometimes', no_longer: 'No longer' },
  markedToday: 'Marked today',
  markedOn: 'Last marked {{day}}',
  notMarked: 'Not marked yet',
  spell: '{{enjoyment}}, from {{day}}',
  earlier_one: 'Show one earlier change',
  earlier_other: 'Show {{count}} earlier changes',
  clearMarkOf: 'Undo today’s mark for {{text}}',
  signs: 'Signs that it’s time to talk to the vet',
  signsHint:
    'These are easiest to write on a calm day. They are reasons for a conversation, and decide nothing.',
};

export const signs = {
  title: 'A sign to watch for',
  add: 'Add a sign',
  words: 'In your own words',
  example: 'When the hard days start to outnumber the good ones',
  watches: 'Count days for this sign (optional)',
  watchesHint: 'If the count is reached, Today tells you once, in your words.',
  unwatched: 'Don’t count',
  watched: {
    difficult: 'Difficult days',
    not_good: 'Monitor or difficult days',
    pain: 'Low comfort from pain',
    appetite: 'Low appetite',
    mobility: 'Low mobility',
  },
  days: 'How many days',
  within: 'In a stretch of',
  counted: {
    difficult_one: '{{count}} difficult day',
    difficult_other: '{{count}} difficult days',
    not_good_one: '{{count}} monitor or difficult day',
    not_good_other: '{{count}} monitor or difficult days',
    item_one: '{{count}} day with {{item}} at {{score}} or less',
    item_other: '{{count}} days with {{item}} at {{score}} or less',
  },
  threshold: '{{days}}, out of any {{within}}',
  lately: 'You logged {{days}} in the last {{within}} days.',
  soFar: 'In the last {{within}} days: {{count}}',
  deleteTitle: 'Delete this sign?',
  deleteBody: 'Your words will be removed, and Today won’t mention it.',
  delete: 'Delete this sign',
  reached: 'Something you wanted to notice',
  youWrote: 'You wrote that it would be time to talk to the vet:',
  openReport: 'Make a vet report',
  putAway: 'Put this away',
};

export const jotting = {
  edit: 'Edit “{{text}}”',
  favourite: {
    add: 'Add a favourite thing',
    title: 'A favourite thing',
    label: 'What do they love?',
    example: 'The walk to the gate',
    deleteTitle: 'Delete this favourite thing?',
    deleteBody: 'Its marks will be removed with it.',
  },
  vetQuestion: {
    add: 'Add a question',
    title: 'A question for the vet',
    label: 'Your question',
    example: 'Is there anything that would help at night?',
    deleteTitle: 'Delete this question?',
    deleteBody: 'To keep it but leave it off the report, tick it as asked.',
  },
};

export const vetQuestions = {
  title: 'Questions for the vet',
  empty: 'Jot them down as they come to you. They go on the first page of the PDF.',
  hint: 'These go in the PDF. Tick one off once you’ve asked it.',
  asked: 'Asked: {{text}}',
  showAsked: 'Show {{count}} already asked',
};

export const statuses = { good: 'Good', monitor: 'Monitor', difficult: 'Difficult' };

export const scoreItems = {
  pain: {
    name: 'Comfort from pain',
    prompt: 'Resting easily and breathing without effort?',
    low: 'In pain',
    high: 'At ease',
  },
  appetite: {
    name: 'Appetite',
    prompt: 'Eating enough, and willingly?',
    low: 'Not eating',
    high: 'Eating well',
  },
  hydration: {
    name: 'Hydration',
    prompt: 'Drinking as usual, with moist gums?',
    low: 'Not drinking',
    high: 'Drinking well',
  },
  hygiene: {
    name: 'Hygiene',
    prompt: 'Staying clean and dry?',
    low: 'Often soiled',
    high: 'Clean and dry',
  },
  happiness: {
    name: 'Happiness',
    prompt: 'Interested in you, and in things they like?',
    low: 'Withdrawn',
    high: 'Content',
  },
  mobility: {
    name: 'Mobility',
    prompt: 'Getting up and about, with or without help?',
    low: 'Can’t get up',
    high: 'Moving freely',
  },
  more_good_days: {
    name: 'More good days than bad',
    prompt: 'Looking back over the past week, how has it been?',
    low: 'Mostly bad',
    high: 'Mostly good',
  },
};

export const assessment = {
  title: '{{name}}’s day',
  higherIsBetter: 'Higher is always better',
  startFromLast: 'Start from last entry',
  lower: 'Lower {{item}}',
  raise: 'Raise {{item}}',
  scoreValue: '{{score}} out of 10',
  notScored: 'Not scored yet',
  end: '{{score}} · {{word}}',
  note: 'Note (optional)',
  noteExample: 'Anything you’d like to remember, or tell the vet',
  scoredCount: '{{scored}} of {{items}} scored',
  total: '{{total}} of {{top}}',
  saved: 'Saved',
  band: {
    good: 'A total of 50 or more counts as a good day.',
    monitor: 'A total from 35 to 49 counts as a day to monitor.',
    difficult: 'A total under 35 counts as a difficult day.',
  },
  steppedDown:
    'The total alone would be “{{band}}”. A score of 2 or less lowers the day one step: {{items}}.',
  callVet: '{{items}} scored low. It may help to call your vet and talk it through.',
  credit: 'The seven items follow Dr. Alice Villalobos’s HHHHHMM quality-of-life scale.',
  delete: 'Delete this entry',
  deleteTitle: 'Delete this entry?',
  deleteBody: 'The scores and the note for {{day}} will be removed.',
  closed: '{{name}}’s care history is kept as it was.',
};

export const calendar = {
  title: 'Calendar',
  previous: 'Previous month',
  next: 'Next month',
  dayLogged: '{{day}}: {{status}}, {{total}} of {{top}}',
  dayBlank: '{{day}}: not logged',
  nothingLogged: 'Nothing was logged on this day.',
  logDay: 'Log this day',
  editDay: 'Edit this day',
};

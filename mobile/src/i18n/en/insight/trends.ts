export const trends = {
  title: 'Trends',
  range: 'Range',
  span: '{{count}} days',
  tooFew: 'Log a few days to see trends',
  tooFewBody: 'A line appears once two days in this range are logged.',
  endsOn: 'The days up to {{day}}',
  average: '{{name}}’s average',
  outOf: 'of {{top}}',
  daysLogged: '{{logged}} of {{days}} days logged',
  dailyTotal: 'Daily total',
  changeLine: 'Change line',
  chooseLine: 'Which line?',
  chartText: '{{line}}, out of {{top}}. {{points}}',
  chartPoint: '{{day}}: {{value}}',
  mark: { began: '{{name}} began {{day}}', ended: '{{name}} ended {{day}}' },
};

export const weeks = {
  title: 'This week beside last',
  titleOfPast: 'The last two weeks',
  range: '{{from}} – {{to}}',
  days_one: '{{count}} day',
  days_other: '{{count}} days',
  basis:
    'Averages out of 10, from {{earlierDays}} logged in {{earlier}} and {{laterDays}} in {{later}}.',
  tooFew:
    'A fair comparison needs {{least}} logged days in each week. {{earlier}} has {{earlierDays}}, and {{later}} has {{laterDays}}.',
  spoken: '{{item}}: {{earlier}}, then {{later}}',
};

export const noteSearch = {
  title: '{{name}}’s notes',
  open: 'Search notes',
  example: 'Breakfast, stairs, night…',
  found_one: 'One note',
  found_other: '{{count}} notes',
  noMatch: 'No notes match',
  noMatchBody: 'Try one word, or just the start of it.',
  none: 'No notes yet',
  noneBody: 'Notes added to a day’s scores are gathered here.',
};

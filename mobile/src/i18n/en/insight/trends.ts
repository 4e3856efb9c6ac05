export const trends = {
  title: 'Trends',
  range: 'Range',
  span: '{{count}} days',
  tooFew: 'Log a few days to see trends',
  tooFewBody: 'A line appears once two days in this range are logged.',
  average: '{{name}}’s average',
  outOf: 'of {{top}}',
  daysLogged: '{{logged}} of {{days}} days logged',
  dailyTotal: 'Daily total',
  chartText: 'Daily totals. {{points}}',
  chartPoint: '{{day}}: {{value}}',
};

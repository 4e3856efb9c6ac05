export const report = {
  title: 'Vet report',
  intro:
    'Choose the days to include. The report is made on this phone, and goes only where you send it.',
  lastDays: 'Last {{count}} days',
  from: 'From',
  to: 'To',
  problem: {
    reversed: 'The first day must come before the last.',
    future: 'The last day can’t be in the future.',
    tooLong: 'A report can cover up to {{most}} days.',
  },
  holds_one: 'One logged day, with its scores and note.',
  holds_other: '{{count}} logged days, with their scores and notes.',
  nothing: 'No days were logged in this range.',
  shareCsv: 'Share as a spreadsheet (CSV)',
  fileName: '{{name}} {{from}} to {{to}}',
  itemColumn: '{{item}} (0-10, higher is better)',
  columns: { day: 'Date', pet: 'Pet', total: 'Total (0-70)', status: 'Status', note: 'Note' },
};

export const today = {
  ask: 'How is {{name}} today?',
  logged: '{{name}}’s day is logged',
  notLoggedYet: '{{day}} · not logged yet',
  log: 'Log today',
  edit: 'Edit today’s entry',
  calendar: 'Calendar',
  trends: 'Trends',
  vetReport: 'Vet report',
};

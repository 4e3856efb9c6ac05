export const circle = {
  unnamed: 'A member',
  addedBy: 'Added by {{name}}',
  hearLater_one:
    '{{name}}’s phone learns of this when it next syncs, and may give dose reminders for up to two days until then. You may want to tell them yourself first.',
  hearLater_other:
    'Your carers’ phones learn of this when they next sync, and may give dose reminders for up to two days until then. You may want to tell them yourself first.',
};

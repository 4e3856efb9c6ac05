export const DueReminders = (): null => null;
export const ReminderScheduler = (): null => null;
export const ReminderSettings = (): null => null;

export type ReminderKind =
  | 'task'
  | 'dose'
  | 'milestone'
  | 'nudge'
  // The memorial anniversaries of a remembered pet.
  | 'passing'
  | 'birthday'
  | 'remembered_date';

/** Something to be told of at a moment, before it is put into words. */
export type Reminder = {
  /** The same each time the list is worked out. A task's is the task's own id. */
  id: string;
  at: string;
  kind: ReminderKind;
  petId: string | null;
  /** The task, medicine or date, in the member's own words. */
  subject?: string;
};

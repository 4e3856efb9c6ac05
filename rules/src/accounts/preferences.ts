import { object } from 'yup';

import { choice, flag, optionalText } from '../input/fields';
import { defineKind } from '../sync/defineKind';

/** Each switch, and where it stands until the member moves it. */
export const PREFERENCE_DEFAULTS = {
  task_reminders: true,
  dose_reminders: true,
  milestone_reminders: true,
  memorial_anniversaries: false,
  daily_nudge: false,
  message_notices: true,
  message_emails: false,
  mute_memorial_posts: false,
  guidelines_read: false,
} as const;

export type PreferenceName = keyof typeof PREFERENCE_DEFAULTS;

/** One record for each switch, so that two devices can move different ones. */
export const preferenceKind = defineKind({
  stream: 'member',
  path: '/preferences/:name',
  key: object({ name: choice(Object.keys(PREFERENCE_DEFAULTS) as PreferenceName[]) }),
  content: object({ enabled: flag(), value: optionalText(60) }),
});

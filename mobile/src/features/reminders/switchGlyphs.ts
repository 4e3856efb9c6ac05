import type { ReminderSwitch } from '@sunpatch/rules/plan/reminders';

import type { GlyphName } from '@/components/common/Glyph';

export const SWITCH_GLYPHS: Record<ReminderSwitch, GlyphName> = {
  task_reminders: 'alarm-outline',
  dose_reminders: 'medkit-outline',
  milestone_reminders: 'calendar-outline',
  memorial_anniversaries: 'leaf-outline',
  daily_nudge: 'sunny-outline',
};

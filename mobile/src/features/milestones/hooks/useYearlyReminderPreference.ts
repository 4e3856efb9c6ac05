import type { HeldPet } from '@/features/pets';
import { usePreference } from '@/sync';

/** Returns the preference that enables yearly reminders for a pet with this `status`. */
export function useYearlyReminderPreference({ status }: HeldPet): ReturnType<typeof usePreference> {
  return usePreference(status === 'remembered' ? 'memorial_anniversaries' : 'milestone_reminders');
}

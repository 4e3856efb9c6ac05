import { createSelector } from '@reduxjs/toolkit';
import { PREFERENCE_DEFAULTS } from '@sunpatch/rules/accounts/preferences';
import { localDay } from '@sunpatch/rules/days';
import type { Reminder } from '@sunpatch/rules/plan/reminder';
import { MOST_REMINDERS, nudgeTimeOf, REMINDER_SWITCHES } from '@sunpatch/rules/plan/reminders';
import type { ReminderSources } from '@sunpatch/rules/plan/reminders';
import { useMemo } from 'react';
import { shallowEqual } from 'react-redux';

import { selectDoseReminders } from '@/features/doses';
import { selectPets } from '@/features/pets';
import { useMinute } from '@/hooks/useClock';
import { useMemberSelector } from '@/services/store';
import type { MemberState } from '@/services/store';
import { selectRecords } from '@/sync';

const selectSwitches = createSelector(
  [(state: MemberState) => selectRecords(state, 'preference')],
  (preferences) => {
    const saved = new Map(preferences.map((preference) => [preference.name, preference]));
    return {
      switchedOn: REMINDER_SWITCHES.filter(
        (name) => saved.get(name)?.enabled ?? PREFERENCE_DEFAULTS[name],
      ),
      nudgeTime: nudgeTimeOf(saved.get('daily_nudge')?.value),
    };
  },
);

function selectSources(state: MemberState, now: number): ReminderSources {
  const today = localDay(new Date(now));
  return {
    ...selectSwitches(state),
    pets: selectPets(state),
    passings: selectRecords(state, 'passing'),
    tasks: selectRecords(state, 'task'),
    milestones: selectRecords(state, 'milestone'),
    doses: selectDoseReminders(state, now, MOST_REMINDERS),
    isTodayLogged: selectRecords(state, 'assessment', { from: today, to: today }).length > 0,
  };
}

/** Works a list out again when the records change, the minute turns or the app comes back. */
export function useReminders(
  list: (sources: ReminderSources, now: number) => Reminder[],
): Reminder[] {
  const now = useMinute();
  const sources = useMemberSelector((state) => selectSources(state, now), shallowEqual);
  return useMemo(() => list(sources, now), [list, sources, now]);
}

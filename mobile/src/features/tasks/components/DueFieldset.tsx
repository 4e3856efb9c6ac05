import { dueAtOf, suggestDay, suggestTime } from '@sunpatch/rules/plan/taskForm';
import type { TaskFormValues } from '@sunpatch/rules/plan/taskForm';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';
import { ToggleRow } from '@/components/common/ToggleRow';
import { MomentBox } from '@/components/form/MomentField';
import { DeliveryNotice } from '@/features/reminders';
import { useMinute } from '@/hooks/useClock';
import { usePreference } from '@/sync';

/** When a task is due, and whether to be reminded. Choosing a day or a time suggests the other. */
export function DueFieldset({ control }: { control: Control<TaskFormValues> }): ReactNode {
  const { t } = useTranslation();
  const now = useMinute();
  const taskReminders = usePreference('task_reminders');
  const { field: day, fieldState: dayState } = useController({ control, name: 'day' });
  const { field: time, fieldState: timeState } = useController({ control, name: 'time' });
  const { field: remind } = useController({ control, name: 'remind', rules: { deps: 'day' } });
  const dueAt = dueAtOf({ day: day.value, time: time.value }, null);
  const hasPassed = dueAt !== null && Date.parse(dueAt) <= now;

  function chooseDay(chosen: string | null): void {
    time.onChange(chosen && (time.value ?? suggestTime(chosen, new Date())));
    day.onChange(chosen);
  }

  function chooseTime(chosen: string | null): void {
    time.onChange(chosen);
    if (chosen && !day.value) day.onChange(suggestDay(chosen, new Date()));
  }

  return (
    <>
      <MomentBox
        mode="day"
        clearable
        label={t('tasks.day')}
        value={day.value}
        error={dayState.error?.message}
        onChange={chooseDay}
      />
      <MomentBox
        mode="time"
        label={t('tasks.time')}
        value={time.value}
        error={timeState.error?.message}
        onChange={chooseTime}
      />
      <ToggleRow
        glyph="alarm-outline"
        title={t('tasks.remind')}
        detail={t(hasPassed ? 'tasks.remindPassed' : 'tasks.remindDetail')}
        value={remind.value}
        onChange={remind.onChange}
      />
      {remind.value && taskReminders.enabled && <DeliveryNotice willAsk />}
      {remind.value && !taskReminders.enabled && (
        <Callout
          glyph="notifications-off-outline"
          message={t('tasks.remindersOff')}
          action={{ label: t('tasks.turnOn'), onPress: () => taskReminders.set(true) }}
        />
      )}
    </>
  );
}

import { nextDueDays, REPEATS, scheduleSchema } from '@sunpatch/rules/care/schedule';
import type { Day } from '@sunpatch/rules/days';
import { checkInput } from '@sunpatch/rules/input/check';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';
import { ChipField } from '@/components/form/ChipField';
import { MomentField } from '@/components/form/MomentField';
import { NumberField } from '@/components/form/NumberField';
import { useFormats } from '@/hooks/useFormats';

import type { MedicineValues } from '../hooks/useMedicineWrites';
import { useWeekdays } from '../hooks/useScheduleWords';
import { TimesField } from './TimesField';

type Props = { control: Control<MedicineValues>; today: Day };

const DAYS_PREVIEWED = 3;

/** Lets the owner check a schedule that skips days against what the vet said. */
function NextDays({ control, today }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const checked = checkInput(scheduleSchema, useWatch({ control, name: 'schedule' }));
  const days = (checked.ok ? nextDueDays(checked.value, today, DAYS_PREVIEWED) : [])
    .map((day) => `${formats.day(day, 'weekdayShort')} ${formats.day(day, 'short')}`)
    .join(', ');
  return (
    days !== '' && <Callout glyph="calendar-outline" message={t('medicines.nextDays', { days })} />
  );
}

export function ScheduleFields({ control, today }: Props): ReactNode {
  const { t } = useTranslation();
  const week = useWeekdays();
  const repeat = useWatch({ control, name: 'schedule.repeat' });

  return (
    <>
      <ChipField
        control={control}
        name="schedule.repeat"
        label={t('medicines.repeat')}
        options={REPEATS.map((value) => ({ value, label: t(`medicines.repeats.${value}`) }))}
      />
      {repeat === 'weekdays' && (
        <ChipField
          control={control}
          name="schedule.weekdays"
          label={t('medicines.weekdays')}
          options={week}
        />
      )}
      {repeat === 'interval' && (
        <NumberField
          control={control}
          name="schedule.everyDays"
          label={t('medicines.daysApart')}
          hint={t('medicines.daysApartHint')}
        />
      )}
      {repeat !== 'as_needed' && <TimesField control={control} />}
      <MomentField
        control={control}
        name="schedule.startsOn"
        mode="day"
        label={t('medicines.startsOn')}
        hint={t('medicines.startsOnHint')}
      />
      <MomentField
        control={control}
        name="schedule.endsOn"
        mode="day"
        clearable
        label={t('medicines.endsOn')}
      />
      {repeat !== 'daily' && <NextDays control={control} today={today} />}
    </>
  );
}

import { MOST_TIMES_A_DAY } from '@sunpatch/rules/care/schedule';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MomentBox } from '@/components/form/MomentField';

import type { MedicineValues } from '../hooks/useMedicineWrites';

/** The times chosen so far, and a blank for one more: a time that the app filled in could pass for advice. */
export function TimesField({ control }: { control: Control<MedicineValues> }): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'schedule.times' });
  const rows = [...field.value, null].slice(0, MOST_TIMES_A_DAY);
  const lastChosen = Math.max(0, field.value.length - 1);

  return rows.map((time, index) => (
    <MomentBox
      key={index}
      mode="time"
      clearable
      label={
        index > lastChosen ? t('medicines.anotherTime') : t('medicines.time', { number: index + 1 })
      }
      error={index === lastChosen ? fieldState.error?.message : undefined}
      value={time}
      onChange={(picked) =>
        field.onChange(rows.flatMap((each, at) => (at === index ? picked : each) ?? []))
      }
    />
  ));
}

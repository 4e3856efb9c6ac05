import { LONGEST_SIGN_WINDOW, WATCHED_DAYS } from '@sunpatch/rules/decisions/kinds';
import { thresholdOf } from '@sunpatch/rules/decisions/signs';
import type { ContentOf } from '@sunpatch/rules/sync/kinds';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';
import { ChipField } from '@/components/form/ChipField';

import { describeThreshold } from '../wording';

const STRETCHES = [7, 14, LONGEST_SIGN_WINDOW];
const DAY_COUNTS = [1, 2, 3, 4, 5, 7, 10, 15, 20];

export function ThresholdFields({ control }: { control: Control<ContentOf<'sign'>> }): ReactNode {
  const { t } = useTranslation();
  const [watches, days, within] = useWatch({ control, name: ['watches', 'days', 'within'] });
  const threshold = thresholdOf({ watches, days, within });

  return (
    <>
      <ChipField
        control={control}
        name="watches"
        label={t('signs.watches')}
        hint={t('signs.watchesHint')}
        options={[
          { value: null, label: t('signs.unwatched') },
          ...WATCHED_DAYS.map((value) => ({ value, label: t(`signs.watched.${value}`) })),
        ]}
      />
      {threshold && (
        <>
          <ChipField
            control={control}
            name="days"
            label={t('signs.days')}
            options={DAY_COUNTS.filter((value) => value <= threshold.within || value === days).map(
              (value) => ({ value, label: String(value) }),
            )}
          />
          <ChipField
            control={control}
            name="within"
            label={t('signs.within')}
            options={STRETCHES.map((value) => ({
              value,
              label: t('trends.span', { count: value }),
            }))}
          />
          <Callout tone="blue" glyph="calendar-outline" message={describeThreshold(t, threshold)} />
        </>
      )}
    </>
  );
}

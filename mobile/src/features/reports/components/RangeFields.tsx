import { countDays, lastDays } from '@sunpatch/rules/days';
import type { Day, DayRange } from '@sunpatch/rules/days';
import { findRangeProblem, MOST_REPORT_DAYS } from '@sunpatch/rules/reports/range';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChoiceChip } from '@/components/common/ChoiceChip';
import { MomentBox } from '@/components/form/MomentField';
import { Inline } from '@/components/layout/Stack';
import { space } from '@/constants/measures';
import { useToday } from '@/hooks/useClock';

type Props = { range: DayRange; lastDay: Day; onChange: (range: DayRange) => void };

const PRESET_DAY_COUNTS = [7, 30, 90, MOST_REPORT_DAYS];

export function RangeFields({ range, lastDay, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [lastEditedField, setLastEditedField] = useState<keyof DayRange>('to');
  const errorCode = findRangeProblem(range, today);
  const error = errorCode
    ? t(`report.problem.${errorCode}`, { most: MOST_REPORT_DAYS })
    : undefined;

  function updateField(field: keyof DayRange, day: Day | null): void {
    if (!day) return;
    setLastEditedField(field);
    onChange({ ...range, [field]: day });
  }

  return (
    <>
      <Inline wrap role="radiogroup" aria-label={t('trends.range')}>
        {PRESET_DAY_COUNTS.map((count) => (
          <ChoiceChip
            key={count}
            label={t('trends.span', { count })}
            aria-label={t('report.lastDays', { count })}
            chosen={range.to === lastDay && countDays(range) === count}
            onPress={() => onChange(lastDays(count, lastDay))}
            style={styles.preset}
          />
        ))}
      </Inline>
      <MomentBox
        mode="day"
        label={t('report.from')}
        latest={today}
        value={range.from}
        onChange={(day) => updateField('from', day)}
        error={lastEditedField === 'from' ? error : undefined}
      />
      <MomentBox
        mode="day"
        label={t('report.to')}
        latest={today}
        value={range.to}
        onChange={(day) => updateField('to', day)}
        error={lastEditedField === 'to' ? error : undefined}
      />
    </>
  );
}

const styles = StyleSheet.create({ preset: { flexGrow: 1, paddingHorizontal: space.tight } });

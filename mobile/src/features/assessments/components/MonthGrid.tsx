import { monthRange, shiftMonth, weeksOf } from '@sunpatch/rules/assessments/calendar';
import { DAY_STATUSES } from '@sunpatch/rules/assessments/scoring';
import { monthOf } from '@sunpatch/rules/days';
import type { Day } from '@sunpatch/rules/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { GlyphButton } from '@/components/common/GlyphButton';
import { Inline, Stack } from '@/components/layout/Stack';
import { glyphSize, space, TIGHT_TEXT_GROWTH } from '@/constants/measures';
import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';
import { useRecords } from '@/sync';

import { DayCell } from './DayCell';
import { StatusTag } from './StatusTag';
import { WeekRow } from './WeekRow';

type Props = {
  petId: string;
  month: string;
  chosenDay: Day;
  onMonth: (month: string) => void;
  onDay: (day: Day, isLogged: boolean) => void;
};

export function MonthGrid({ petId, month, chosenDay, onMonth, onDay }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const range = monthRange(month);
  const { records, ready } = useRecords('assessment', { petId, ...range });
  const entries = new Map(records.map((entry) => [entry.day, entry]));
  const weeks = weeksOf(month, formats.weekStart);

  return (
    <Card tone="outline" style={styles.card}>
      <Inline gap="hair">
        <Copy variant="heading" role="heading" aria-live="polite" fill style={styles.month}>
          {formats.day(range.from, 'month')}
        </Copy>
        <GlyphButton
          glyph="chevron-back"
          size={glyphSize.medium}
          label={t('calendar.previous')}
          onPress={() => onMonth(shiftMonth(month, -1))}
        />
        <GlyphButton
          glyph="chevron-forward"
          size={glyphSize.medium}
          label={t('calendar.next')}
          disabled={month >= monthOf(today)}
          onPress={() => onMonth(shiftMonth(month, 1))}
        />
      </Inline>
      <Stack gap="tight" aria-busy={!ready}>
        <WeekRow days={weeks[0]!}>
          {(day) => (
            <Copy aria-hidden variant="small" centered maxFontSizeMultiplier={TIGHT_TEXT_GROWTH}>
              {formats.day(day, 'weekdayLetter')}
            </Copy>
          )}
        </WeekRow>
        {weeks.map((week) => (
          <WeekRow key={week[0]} days={week}>
            {(day) =>
              monthOf(day) === month && (
                <DayCell
                  day={day}
                  caption={String(Number(day.slice(-2)))}
                  entry={entries.get(day)}
                  ringed={day === chosenDay}
                  disabled={day > today && !entries.has(day)}
                  onPress={onDay}
                />
              )
            }
          </WeekRow>
        ))}
      </Stack>
      <Inline wrap style={styles.legend}>
        {DAY_STATUSES.map((status) => (
          <StatusTag key={status} status={status} />
        ))}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.medium },
  month: { marginLeft: space.tight },
  legend: { justifyContent: 'center', marginTop: space.tight },
});

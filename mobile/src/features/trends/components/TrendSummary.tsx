import {
  DAY_STATUSES,
  GOOD_FROM,
  MONITOR_FROM,
  TOP_TOTAL,
} from '@sunpatch/rules/assessments/scoring';
import type { Trend } from '@sunpatch/rules/assessments/trend';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { DayChart } from '@/components/common/DayChart';
import { Glyph } from '@/components/common/Glyph';
import { Inline, Stack } from '@/components/layout/Stack';
import { glyphSize, space } from '@/constants/measures';
import { tones } from '@/constants/palette';
import { STATUS_GLYPHS } from '@/features/assessments';
import { useFormats } from '@/hooks/useFormats';

const TICKS = [0, MONITOR_FROM, GOOD_FROM, TOP_TOTAL];
const BANDS = [
  { from: 0, to: MONITOR_FROM, tone: 'difficult' },
  { from: MONITOR_FROM, to: GOOD_FROM, tone: 'monitor' },
  { from: GOOD_FROM, to: TOP_TOTAL, tone: 'good' },
] as const;

export function TrendSummary({ name, trend }: { name: string; trend: Trend }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const points = trend.entries.map(({ day, total }) => ({ day, value: total }));
  const spoken = points.map(({ day, value }) =>
    t('trends.chartPoint', { day: formats.day(day, 'short'), value }),
  );

  return (
    <>
      <Card tone="blue">
        <Inline spread wrap>
          <Stack gap="hair">
            <Copy variant="quiet">{t('trends.average', { name })}</Copy>
            <Copy variant="figure">
              {trend.average} <Copy variant="quiet">{t('trends.outOf', { top: TOP_TOTAL })}</Copy>
            </Copy>
          </Stack>
          <Copy variant="quiet">
            {t('trends.daysLogged', { logged: points.length, days: trend.daysInRange })}
          </Copy>
        </Inline>
      </Card>
      <Card tone="outline" title={t('trends.dailyTotal')}>
        <DayChart
          description={t('trends.chartText', { points: spoken.join('. ') })}
          range={trend.range}
          points={points}
          ticks={TICKS}
          bands={BANDS}
        />
      </Card>
      <Inline wrap>
        {DAY_STATUSES.map((status) => (
          <Card key={status} tone={status} testID={`count-${status}`} style={styles.count}>
            <Copy variant="title" color={tones[status].ink}>
              {trend.counts[status]}
            </Copy>
            <Inline gap="tight">
              <Glyph
                name={STATUS_GLYPHS[status]}
                size={glyphSize.small}
                color={tones[status].ink}
              />
              <Copy variant="label" color={tones[status].ink}>
                {t(`statuses.${status}`)}
              </Copy>
            </Inline>
          </Card>
        ))}
      </Inline>
    </>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, minWidth: '30%', alignItems: 'center', gap: 0, padding: space.small },
});

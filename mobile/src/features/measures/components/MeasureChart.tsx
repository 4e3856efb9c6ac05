import { downsamplePoints, ticksAround } from '@sunpatch/rules/care/measures';
import type { MeasurePoint } from '@sunpatch/rules/care/measures';
import { lastDays } from '@sunpatch/rules/days';
import type { DayRange } from '@sunpatch/rules/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { DayChart } from '@/components/common/DayChart';
import { useFormats } from '@/hooks/useFormats';

type Props = { title: string; range: DayRange; points: MeasurePoint[]; limit?: number };

const MIN_RANGE_DAYS = 7;

// Each point is a native SVG view, and a phone's width separates about twice this many.
const BUCKET_COUNT = 30;

export function MeasureChart({ title, range, points, limit }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  if (points.length < 2) return null;

  const values = points.map(({ value }) => value);
  const ticks = ticksAround(limit ? [...values, limit] : values);
  const minimumRange = lastDays(MIN_RANGE_DAYS, range.to);
  const [from, to] = [range.from, range.to].map((day) => formats.day(day, 'medium'));
  const rangeLabel = t('measures.between', { from, to });

  return (
    <Card tone="outline" title={title}>
      <DayChart
        joinGaps
        description={t('measures.chartText', {
          title,
          range: rangeLabel,
          first: values[0],
          last: values.at(-1),
          low: Math.min(...values),
          high: Math.max(...values),
        })}
        range={range.from < minimumRange.from ? range : minimumRange}
        points={downsamplePoints(points, BUCKET_COUNT)}
        ticks={ticks}
        bands={limit ? [{ from: limit, to: ticks.at(-1)!, tone: 'monitor' }] : []}
      />
      <Copy variant="small">
        {limit ? `${rangeLabel}. ${t('measures.breathing.band', { limit })}` : rangeLabel}
      </Copy>
    </Card>
  );
}

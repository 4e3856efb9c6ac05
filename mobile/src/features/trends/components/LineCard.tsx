import { TOP_SCORE } from '@sunpatch/rules/assessments/scoring';
import type { Trend } from '@sunpatch/rules/assessments/trend';
import { medicineMarks } from '@sunpatch/rules/care/medicines';
import {
  letterMarks,
  pointsOf,
  TOTAL_BANDS,
  TOTAL_TICKS,
  TREND_LINES,
} from '@sunpatch/rules/trends/lines';
import type { TrendLine } from '@sunpatch/rules/trends/lines';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { DayChart } from '@/components/common/DayChart';
import { Tag } from '@/components/common/Tag';
import { Inline } from '@/components/layout/Stack';
import { ChoiceSheet } from '@/components/modal/ChoiceSheet';
import { useFormats } from '@/hooks/useFormats';
import { useRecords } from '@/sync';

import { describeMark } from '../wording';

type Props = { petId: string; trend: Trend; line: TrendLine; onLine: (line: TrendLine) => void };

const TOTAL_SCALE = { ticks: TOTAL_TICKS, bands: TOTAL_BANDS };
const ITEM_SCALE = { ticks: [0, TOP_SCORE / 2, TOP_SCORE] };

/** The total's line or one item's, with the days on which a medicine began or ended. */
export function LineCard({ petId, trend: { range, entries }, line, onLine }: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const [choosing, setChoosing] = useState(false);
  const { records: medicines } = useRecords('medicine', { petId });
  const marks = letterMarks(medicineMarks(medicines, range), range);
  const points = pointsOf(entries, line);
  const scale = line === 'total' ? TOTAL_SCALE : ITEM_SCALE;

  const nameOf = (each: TrendLine): string =>
    each === 'total' ? t('trends.dailyTotal') : t(`scoreItems.${each}.name`);
  const description = t('trends.chartText', {
    line: nameOf(line),
    top: scale.ticks.at(-1),
    points: points
      .map(({ day, value }) => t('trends.chartPoint', { day: formats.day(day, 'short'), value }))
      .join('. '),
  });

  return (
    <Card
      tone="outline"
      title={nameOf(line)}
      action={{ label: t('trends.changeLine'), onPress: () => setChoosing(true) }}
    >
      <DayChart description={description} range={range} points={points} marks={marks} {...scale} />
      {marks.map((mark, index) => (
        <Inline key={index} accessible>
          <Tag tone="blue" label={mark.letter} />
          <Copy variant="quiet" fill>
            {describeMark({ t, formats }, mark)}
          </Copy>
        </Inline>
      ))}
      {choosing && (
        <ChoiceSheet
          title={t('trends.chooseLine')}
          choices={TREND_LINES.map((each) => ({
            title: nameOf(each),
            chosen: each === line,
            onPress: () => onLine(each),
          }))}
          onClose={() => setChoosing(false)}
        />
      )}
    </Card>
  );
}

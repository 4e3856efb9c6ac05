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

import { buildMarkLegend } from '../wording';

type Props = {
  petId: string;
  trend: Trend;
  line: TrendLine;
  onSelectLine: (line: TrendLine) => void;
};

const TOTAL_SCALE = { ticks: TOTAL_TICKS, bands: TOTAL_BANDS };
const ITEM_SCALE = { ticks: [0, TOP_SCORE / 2, TOP_SCORE] };

/** The total's line or one item's, with the days on which a medicine began or ended. */
export function LineCard({
  petId,
  trend: { range, entries },
  line,
  onSelectLine,
}: Props): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { records: medicines } = useRecords('medicine', { petId });
  const marks = letterMarks(medicineMarks(medicines, range), range);
  const points = pointsOf(entries, line);
  const scale = line === 'total' ? TOTAL_SCALE : ITEM_SCALE;

  const getLineName = (option: TrendLine): string =>
    option === 'total' ? t('trends.dailyTotal') : t(`scoreItems.${option}.name`);
  const description = t('trends.chartText', {
    line: getLineName(line),
    top: scale.ticks.at(-1),
    points: points
      .map(({ day, value }) => t('trends.chartPoint', { day: formats.day(day, 'short'), value }))
      .join('. '),
  });

  return (
    <Card
      tone="outline"
      title={getLineName(line)}
      action={{ label: t('trends.changeLine'), onPress: () => setIsSheetOpen(true) }}
    >
      <DayChart description={description} range={range} points={points} marks={marks} {...scale} />
      {buildMarkLegend({ t, formats }, marks).map(({ letter, text }, index) => (
        <Inline key={index} accessible>
          <Tag tone="blue" label={letter} />
          <Copy variant="quiet" fill>
            {text}
          </Copy>
        </Inline>
      ))}
      {isSheetOpen && (
        <ChoiceSheet
          title={t('trends.chooseLine')}
          choices={TREND_LINES.map((option) => ({
            title: getLineName(option),
            chosen: option === line,
            onPress: () => onSelectLine(option),
          }))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </Card>
  );
}

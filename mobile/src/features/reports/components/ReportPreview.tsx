import type { VetReport } from '@sunpatch/rules/reports/vetReport';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { ListRow } from '@/components/common/ListRow';
import { describeBasis, getWeeksTitle, StatusCounts } from '@/features/trends';
import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';

import { describeDoses, describeObservations } from '../descriptions';

const OBSERVATION_GLYPHS = {
  weight: 'scale-outline',
  breathing: 'pulse-outline',
  symptoms: 'eye-outline',
} as const;

export function ReportPreview({ report }: { report: VetReport }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  const context = { t, formats };
  const { trend, weeks, lowDays, medicines } = report;
  const loggedDayCount = trend.entries.length;
  const observations = describeObservations(context, report).filter(
    ({ lines }) => lines.length > 0,
  );

  return (
    <Card tone="outline" testID="report-preview" title={t('report.preview')}>
      <Copy variant="quiet">
        {loggedDayCount > 0 ? t('report.holds', { count: loggedDayCount }) : t('report.nothing')}
      </Copy>
      {loggedDayCount > 0 && (
        <>
          <StatusCounts counts={trend.counts} />
          <ListRow
            glyph="analytics-outline"
            title={getWeeksTitle(t, weeks, today)}
            detail={describeBasis(context, weeks)}
          />
          <ListRow
            glyph="rainy-outline"
            title={t('report.lowDays')}
            detail={t('report.lowDayCount', { count: lowDays.length, logged: loggedDayCount })}
          />
        </>
      )}
      {medicines.length > 0 && (
        <ListRow
          glyph="medkit-outline"
          title={t('report.medicines')}
          detail={medicines.map((medicine) => describeDoses(context, medicine)).join('\n')}
        />
      )}
      {observations.map(({ kind, lines }) => (
        <ListRow
          key={kind}
          glyph={OBSERVATION_GLYPHS[kind]}
          title={t(`report.${kind}`)}
          detail={lines[0]}
        />
      ))}
    </Card>
  );
}

import { TOP_TOTAL } from '@sunpatch/rules/assessments/scoring';
import type { Trend } from '@sunpatch/rules/assessments/trend';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Inline, Stack } from '@/components/layout/Stack';

export function AverageCard({ name, trend }: { name: string; trend: Trend }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card tone="blue">
      <Inline spread wrap>
        <Stack gap="hair">
          <Copy variant="quiet">{t('trends.average', { name })}</Copy>
          <Copy variant="figure">
            {trend.average} <Copy variant="quiet">{t('trends.outOf', { top: TOP_TOTAL })}</Copy>
          </Copy>
        </Stack>
        <Copy variant="quiet">
          {t('trends.daysLogged', { logged: trend.entries.length, days: trend.daysInRange })}
        </Copy>
      </Inline>
    </Card>
  );
}

import { DAY_STATUSES } from '@sunpatch/rules/assessments/scoring';
import type { Trend } from '@sunpatch/rules/assessments/trend';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Glyph } from '@/components/common/Glyph';
import { Inline } from '@/components/layout/Stack';
import { glyphSize, space } from '@/constants/measures';
import { tones } from '@/constants/palette';
import { STATUS_GLYPHS } from '@/features/assessments';

export function StatusCounts({ counts }: Pick<Trend, 'counts'>): ReactNode {
  const { t } = useTranslation();
  return (
    <Inline wrap>
      {DAY_STATUSES.map((status) => (
        <Card key={status} tone={status} testID={`count-${status}`} style={styles.count}>
          <Copy variant="title" color={tones[status].ink}>
            {counts[status]}
          </Copy>
          <Inline gap="tight">
            <Glyph name={STATUS_GLYPHS[status]} size={glyphSize.small} color={tones[status].ink} />
            <Copy variant="label" color={tones[status].ink}>
              {t(`statuses.${status}`)}
            </Copy>
          </Inline>
        </Card>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  count: { flexGrow: 1, minWidth: '30%', alignItems: 'center', gap: 0, padding: space.small },
});

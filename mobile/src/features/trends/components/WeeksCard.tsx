import type { WeekComparison } from '@sunpatch/rules/trends/weeks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Glyph } from '@/components/common/Glyph';
import { Inline } from '@/components/layout/Stack';
import { glyphSize } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { useToday } from '@/hooks/useClock';
import { useFormats } from '@/hooks/useFormats';

import { describeBasis, getWeeksTitle } from '../wording';

export function WeeksCard({ weeks }: { weeks: WeekComparison }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();

  return (
    <Card testID="weeks" title={getWeeksTitle(t, weeks, today)}>
      {weeks.items.map((row) => {
        const item = t(`scoreItems.${row.item}.name`);
        const earlier = row.earlier.toFixed(1);
        const later = row.later.toFixed(1);
        return (
          <Inline
            key={item}
            wrap
            gap="hair"
            accessible
            role="group"
            aria-label={t('weeks.spoken', { item, earlier, later })}
          >
            <Copy>{item}</Copy>
            <Inline style={styles.averages}>
              <Copy variant="quiet" whole>
                {earlier}
              </Copy>
              <Glyph name="arrow-forward" size={glyphSize.tag} color={palette.quiet} />
              <Copy variant="strong" whole>
                {later}
              </Copy>
            </Inline>
          </Inline>
        );
      })}
      <Copy variant="small">{describeBasis({ t, formats }, weeks)}</Copy>
    </Card>
  );
}

const styles = StyleSheet.create({ averages: { flexGrow: 1, justifyContent: 'flex-end' } });

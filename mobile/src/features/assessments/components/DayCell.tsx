import { TOP_TOTAL } from '@sunpatch/rules/assessments/scoring';
import type { Day } from '@sunpatch/rules/days';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { toneStyle } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Glyph } from '@/components/common/Glyph';
import { Touch } from '@/components/common/Touch';
import { corner, glyphSize, leastHeight, TIGHT_TEXT_GROWTH } from '@/constants/measures';
import { palette, tones } from '@/constants/palette';
import { useFormats } from '@/hooks/useFormats';
import type { Saved } from '@/sync';

import { STATUS_GLYPHS } from './StatusTag';

type Props = {
  day: Day;
  caption: string;
  entry: Saved<'assessment'> | undefined;
  ringed: boolean;
  disabled?: boolean;
  onPress: (day: Day, isLogged: boolean) => void;
};

function Cell({ day, caption, entry, ringed, disabled, onPress }: Props): ReactNode {
  const { t } = useTranslation();
  const dayLabel = useFormats().day(day, 'weekdayAndDay');
  const status = entry?.dayStatus;
  const blankTextColor = ringed ? palette.link : palette.quiet;
  const textColor = status ? tones[status].ink : blankTextColor;
  const label = status
    ? t('calendar.dayLogged', {
        day: dayLabel,
        status: t(`statuses.${status}`),
        total: entry.total,
        top: TOP_TOTAL,
      })
    : t('calendar.dayBlank', { day: dayLabel });

  return (
    <Touch
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress(day, entry !== undefined)}
      style={[styles.cell, status && toneStyle(status), ringed && styles.ringed]}
    >
      <Copy
        variant="quiet"
        bold={status !== undefined || ringed}
        color={textColor}
        numberOfLines={1}
        maxFontSizeMultiplier={TIGHT_TEXT_GROWTH}
      >
        {caption}
      </Copy>
      {status && <Glyph name={STATUS_GLYPHS[status]} size={glyphSize.tag} color={textColor} />}
    </Touch>
  );
}

export const DayCell = memo(Cell);

const styles = StyleSheet.create({
  cell: {
    minHeight: leastHeight.header,
    alignItems: 'center',
    backgroundColor: palette.page,
    borderWidth: 2,
    borderColor: palette.page,
    borderRadius: corner.input,
  },
  ringed: { borderColor: palette.link },
});

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { Card } from '@/components/common/Card';
import { Copy } from '@/components/common/Copy';
import { Glyph } from '@/components/common/Glyph';
import { Touch } from '@/components/common/Touch';
import { Inline } from '@/components/layout/Stack';
import { corner, leastHeight, space } from '@/constants/measures';
import { palette } from '@/constants/palette';

import { COUNT_SECONDS, useBreathCount } from '../hooks/useBreathCount';

type Props = { petName: string; onRate: (rate: number) => void };

const PAD_HEIGHT = 170;

/** A pad large enough to tap without looking away from the pet. */
export function BreathCounter({ petName, onRate }: Props): ReactNode {
  const { t } = useTranslation();
  const { stage, breaths, secondsLeft, tap, reset } = useBreathCount(onRate);
  const isReady = stage === 'ready';
  const label = {
    ready: t('measures.breathing.start'),
    counting: t('measures.breathing.tap'),
    done: t('measures.breathing.counted', { count: breaths, seconds: COUNT_SECONDS }),
  }[stage];
  const progress = {
    ready: t('measures.breathing.startHint', { seconds: COUNT_SECONDS }),
    counting: t('measures.breathing.secondsLeft', { count: secondsLeft }),
    done: t('common.done'),
  }[stage];

  return (
    <Card tone="blue">
      <Copy>{t('measures.breathing.howTo', { name: petName })}</Copy>
      <Touch aria-label={label} onPress={tap} style={[styles.pad, stage === 'done' && styles.done]}>
        {isReady ? (
          <Glyph name="play" size={leastHeight.touch} color={palette.navy} />
        ) : (
          <Copy variant="figure" color={palette.navy}>
            {breaths}
          </Copy>
        )}
        <Copy variant="button" color={palette.navy} centered aria-live="polite">
          {label}
        </Copy>
      </Touch>
      <Inline spread wrap style={styles.foot}>
        <Copy variant={isReady ? 'quiet' : 'strong'}>{progress}</Copy>
        {!isReady && (
          <ActionButton variant="link" label={t('measures.breathing.again')} onPress={reset} />
        )}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  pad: {
    minHeight: PAD_HEIGHT,
    alignItems: 'center',
    gap: space.tight,
    marginTop: space.tight,
    padding: space.card,
    backgroundColor: palette.periwinkle,
    borderRadius: corner.sheet,
  },
  done: { backgroundColor: palette.page },
  foot: { minHeight: leastHeight.touch, marginBottom: -space.small },
});

import Slider from '@react-native-community/slider';
import { TOP_SCORE } from '@sunpatch/rules/assessments/scoring';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { KeyEvent } from 'react-native';

import { GlyphButton } from '@/components/common/GlyphButton';
import { Inline } from '@/components/layout/Stack';
import { corner, glyphSize, leastHeight } from '@/constants/measures';
import { palette } from '@/constants/palette';

type Props = { label: string; score: number | undefined; onChange: (score: number) => void };

const MIDDLE = TOP_SCORE / 2;
const THUMB = 26;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const KEY_STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
};
const KEY_SCORES: Record<string, number> = { Home: 0, End: TOP_SCORE };

/** A score from 0 to 10. While `score` is undefined, a step in either direction sets `MIDDLE`. */
export function ScoreSlider({ label, score, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const adjustScore = (delta: number): void =>
    onChange(score === undefined ? MIDDLE : Math.min(TOP_SCORE, Math.max(0, score + delta)));

  function handleKeyDown(event: KeyEvent): void {
    const { key } = event.nativeEvent;
    if (key in KEY_STEPS) adjustScore(KEY_STEPS[key]!);
    else if (key in KEY_SCORES) onChange(KEY_SCORES[key]!);
    else return;
    event.preventDefault();
  }

  return (
    <Inline>
      <GlyphButton
        variant="outline"
        glyph="remove"
        size={glyphSize.medium}
        label={t('assessment.lower', { item: label })}
        onPress={() => adjustScore(-1)}
      />
      {/* This view is the accessibility element: `Slider` reports a percentage and has no unset state. */}
      <View
        accessible
        // `role="slider"` sets no iOS trait, which leaves VoiceOver's swipe actions disabled.
        accessibilityRole="adjustable"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={TOP_SCORE}
        aria-valuenow={score ?? 0}
        aria-valuetext={
          score === undefined ? t('assessment.notScored') : t('assessment.scoreValue', { score })
        }
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          adjustScore(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        onKeyDown={handleKeyDown}
        style={styles.track}
      >
        <View aria-hidden>
          <Slider
            tapToSeek
            minimumValue={0}
            maximumValue={TOP_SCORE}
            step={1}
            value={score ?? 0}
            onValueChange={(value) => value !== (score ?? 0) && onChange(value)}
            onSlidingComplete={onChange}
            minimumTrackTintColor={palette.periwinkle}
            maximumTrackTintColor={palette.controlBorder}
            thumbTintColor={score === undefined ? palette.inputOutline : palette.link}
            thumbSize={THUMB}
            style={styles.slider}
          />
        </View>
      </View>
      <GlyphButton
        variant="outline"
        glyph="add"
        size={glyphSize.medium}
        label={t('assessment.raise', { item: label })}
        onPress={() => adjustScore(1)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  track: { flex: 1, borderRadius: corner.input },
  slider: { height: leastHeight.touch },
});

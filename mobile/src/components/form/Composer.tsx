import { countCharacters } from '@sunpatch/rules/input/characters';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { GlyphButton } from '@/components/common/GlyphButton';
import { Inline, Stack } from '@/components/layout/Stack';
import { leastHeight, space } from '@/constants/measures';
import { palette } from '@/constants/palette';
import { typeScale } from '@/constants/typeScale';

import { Problem } from './FieldFrame';
import { CharacterCount } from './TextField';

type Props = {
  value: string;
  onChangeText: (text: string) => void;
  onSend: () => unknown;
  label: string;
  placeholder: string;
  sendLabel?: string;
  /** Longer text is never cut: it shows its count, and can't be sent. */
  maxLength: number;
  /** Holds back sending. The member can go on writing. */
  disabled?: boolean;
};

const COUNT_SHOWN_FROM = 0.9;
const MOST_HEIGHT = 132;
const INSET = space.tight + space.hair;

/** The rounded bar for writing a message or a comment. It belongs in a page's footer. */
export function Composer({
  label,
  sendLabel,
  onSend,
  maxLength,
  disabled,
  ...input
}: Props): ReactNode {
  const { t } = useTranslation();
  const [focused, setFocused] = useState(false);
  const used = countCharacters(input.value);
  const isTooLong = used > maxLength;

  return (
    <Stack gap="tight">
      {used >= maxLength * COUNT_SHOWN_FROM && (
        <Inline wrap style={styles.count}>
          <Problem message={isTooLong ? t('composer.tooLong') : null} />
          <CharacterCount text={input.value} most={maxLength} />
        </Inline>
      )}
      <View style={[styles.bar, focused && styles.focused, isTooLong && styles.refused]}>
        <TextInput
          {...input}
          multiline
          aria-label={label}
          aria-invalid={isTooLong}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.quiet}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={styles.input}
        />
        <GlyphButton
          variant="filled"
          glyph="arrow-up"
          label={sendLabel ?? t('composer.send')}
          disabled={disabled || used === 0 || isTooLong}
          onPress={onSend}
        />
      </View>
    </Stack>
  );
}

const styles = StyleSheet.create({
  count: { justifyContent: 'flex-end', paddingHorizontal: space.medium },
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: space.small,
    padding: INSET,
    paddingLeft: space.side,
    borderWidth: 1,
    borderColor: palette.inputOutline,
    borderRadius: leastHeight.touch / 2 + INSET + 1,
  },
  focused: { borderColor: palette.link, boxShadow: `0 0 0 1px ${palette.link}` },
  refused: { borderColor: palette.danger, boxShadow: `0 0 0 1px ${palette.danger}` },
  input: {
    ...typeScale.body,
    flex: 1,
    minWidth: 0,
    minHeight: leastHeight.touch,
    maxHeight: MOST_HEIGHT,
    paddingHorizontal: 0,
    paddingTop: space.medium - 1,
    paddingBottom: space.medium - 1,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { corner, glyphSize, leastHeight, space } from '@/constants/measures';
import { palette } from '@/constants/palette';

import { Copy } from './Copy';
import { Glyph } from './Glyph';
import { Touch } from './Touch';
import type { TouchProps } from './Touch';

type Props = Omit<TouchProps, 'children' | 'role'> & {
  label: string;
  chosen: boolean;
  /** A radio is one of several; any number of checkboxes can be chosen. */
  role?: 'radio' | 'checkbox';
};

export function ChoiceChip({ label, chosen, role = 'radio', style, ...touch }: Props): ReactNode {
  return (
    <Touch
      {...touch}
      role={role}
      aria-checked={chosen}
      style={[styles.chip, chosen && styles.chosen, style]}
    >
      {chosen && role === 'checkbox' && (
        <Glyph name="checkmark" size={glyphSize.small} color={palette.link} />
      )}
      <Copy variant="quiet" bold={chosen} color={chosen ? palette.link : palette.quiet}>
        {label}
      </Copy>
    </Touch>
  );
}

const styles = StyleSheet.create({
  chip: {
    minWidth: leastHeight.touch,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.tight,
    paddingHorizontal: space.medium + space.hair,
    backgroundColor: palette.card,
    borderWidth: 1,
    borderColor: palette.controlBorder,
    borderRadius: corner.input,
  },
  chosen: { backgroundColor: palette.softBlue, borderColor: palette.periwinkle },
});

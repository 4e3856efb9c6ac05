import type { PinTarget } from '@sunpatch/rules/plan/pins';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GlyphButton } from '@/components/common/GlyphButton';
import { glyphSize, space } from '@/constants/measures';
import { palette } from '@/constants/palette';

import { usePin } from '../hooks/usePin';

type Props = { targetType: PinTarget; targetId: string; name: string };

/** The pin at the end of a row. */
export function PinButton({ targetType, targetId, name }: Props): ReactNode {
  const { t } = useTranslation();
  const { pinned, toggle } = usePin(targetType, targetId);
  return (
    <GlyphButton
      glyph={pinned ? 'pin' : 'pin-outline'}
      size={glyphSize.medium}
      color={pinned ? palette.link : palette.quiet}
      label={t(pinned ? 'pins.unpinNamed' : 'pins.pinNamed', { name })}
      onPress={toggle}
      style={[styles.pin, pinned && styles.pinned]}
    />
  );
}

const styles = StyleSheet.create({
  pin: { marginRight: -space.small },
  pinned: { backgroundColor: palette.cream },
});

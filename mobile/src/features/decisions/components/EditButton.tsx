import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GlyphButton } from '@/components/common/GlyphButton';
import { glyphSize, space } from '@/constants/measures';
import { palette } from '@/constants/palette';

export function EditButton({ text, onPress }: { text: string; onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <GlyphButton
      glyph="create-outline"
      label={t('jotting.edit', { text })}
      size={glyphSize.medium}
      color={palette.link}
      onPress={onPress}
      style={styles.overhang}
    />
  );
}

const styles = StyleSheet.create({
  overhang: { marginVertical: -space.small, marginRight: -space.small },
});

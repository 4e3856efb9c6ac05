import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BrandMark } from '@/components/common/BrandMark';
import { Copy } from '@/components/common/Copy';
import { corner, space } from '@/constants/measures';
import { palette, tones } from '@/constants/palette';
import { typeface } from '@/constants/typeScale';

export function WelcomeHero(): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={[styles.hero, { paddingTop: useSafeAreaInsets().top + space.panel }]}>
      <View style={[styles.patch, styles.bluePatch]} />
      <View style={[styles.patch, styles.sunPatch]} />
      <View style={[styles.patch, styles.creamPatch]} />
      <View style={styles.tile}>
        <BrandMark size={140} />
      </View>
      <Copy variant="brand" role="heading" centered maxFontSizeMultiplier={1.5}>
        {t('common.appName')}
      </Copy>
      <Copy variant="heading" centered style={styles.tagline}>
        {t('signIn.tagline')}
      </Copy>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.small,
    padding: space.wide,
    overflow: 'hidden',
  },
  patch: { position: 'absolute', aspectRatio: 1, borderRadius: corner.round },
  bluePatch: { height: '46%', top: '5%', left: -80, backgroundColor: tones.blue.border },
  sunPatch: { height: '23%', top: '8%', right: -20, backgroundColor: palette.yellow },
  creamPatch: { height: '45%', top: '34%', right: -90, backgroundColor: palette.cream },
  tile: {
    marginBottom: space.medium,
    padding: space.small,
    backgroundColor: palette.paleCream,
    borderRadius: corner.panel,
    boxShadow: `0 8px 24px ${palette.shadow}`,
  },
  tagline: { maxWidth: 290, fontFamily: typeface.medium },
});

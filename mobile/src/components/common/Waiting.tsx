import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { space } from '@/constants/measures';
import { palette } from '@/constants/palette';

import { Copy } from './Copy';

export function Waiting({ label }: { label?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View style={styles.waiting}>
      <ActivityIndicator
        aria-label={label ?? t('common.loading')}
        size="large"
        color={palette.link}
      />
      {label !== undefined && <Copy variant="quiet">{label}</Copy>}
    </View>
  );
}

const styles = StyleSheet.create({
  waiting: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.medium,
    padding: space.wide,
  },
});

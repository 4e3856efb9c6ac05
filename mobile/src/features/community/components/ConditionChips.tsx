import { CONDITIONS } from '@sunpatch/rules/conditions';
import type { Condition } from '@sunpatch/rules/conditions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { ChoiceChip } from '@/components/common/ChoiceChip';
import { space } from '@/constants/measures';

type Props = { value: Condition | undefined; onChange: (condition?: Condition) => void };

export function ConditionChips({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('community.hub.conditions')}
      showsHorizontalScrollIndicator={false}
      // iOS ignores a status bar tap when two visible scroll views have `scrollsToTop`.
      scrollsToTop={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.chips}
    >
      {[undefined, ...CONDITIONS].map((condition) => (
        <ChoiceChip
          key={condition ?? 'all'}
          label={condition ? t(`conditions.${condition}`) : t('community.hub.all')}
          chosen={condition === value}
          onPress={() => onChange(condition)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginBottom: space.tight },
  chips: { gap: space.small, paddingHorizontal: space.side, paddingVertical: space.hair },
});

import { useMemo } from 'react';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Copy } from '@/components/common/Copy';
import { Stack } from '@/components/layout/Stack';
import { leastHeight, space } from '@/constants/measures';
import { PetStatusTag, useLifeSpan } from '@/features/pets';
import type { HeldPet } from '@/features/pets';
import { useMemberStore } from '@/services/store';
import { useSync } from '@/sync';

import { TributeWriter } from '../services/TributeWriter';
import { TributeActions } from './TributeActions';
import { TributeCover } from './TributeCover';
import { TributeEditor } from './TributeEditor';

// The distance from the keyboard to the caret. It clears the footer's dismiss button.
const CARET_OFFSET = leastHeight.tabBar + space.panel;

export function TributePage({ pet }: { pet: HeldPet }): ReactNode {
  const store = useMemberStore();
  const sync = useSync();
  const formatLifespan = useLifeSpan();
  const writer = useMemo(() => new TributeWriter(store, sync, pet.id), [store, sync, pet.id]);

  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      contentContainerStyle={styles.page}
    >
      <TributeCover petId={pet.id} writer={writer} />
      <Stack gap="hair" style={styles.header}>
        <PetStatusTag status={pet.status} />
        <Copy variant="display" centered>
          {pet.name}
        </Copy>
        <Copy variant="quiet" centered>
          {formatLifespan(pet)}
        </Copy>
      </Stack>
      <TributeEditor pet={pet} writer={writer} />
      <TributeActions pet={pet} />
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  page: {
    flexGrow: 1,
    gap: space.medium,
    paddingHorizontal: space.side,
    paddingTop: space.tight,
    paddingBottom: space.medium,
  },
  header: { alignItems: 'center' },
});

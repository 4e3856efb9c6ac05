import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { Copy } from '@/components/common/Copy';
import { Glyph } from '@/components/common/Glyph';
import { Inline, Stack } from '@/components/layout/Stack';
import { glyphSize, space } from '@/constants/measures';
import { palette } from '@/constants/palette';
import type { HeldPet } from '@/features/pets';
import { useMemberStore } from '@/services/store';
import { selectRecord } from '@/sync';

import { selectBodyDraft } from '../services/TributeWriter';

/** Ends the scrolling content. As a fixed footer it would cover the editor at large font scales. */
export function TributeActions({ pet }: { pet: HeldPet }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const store = useMemberStore();
  const { id: petId, name, conditions } = pet;

  function composeMemorialPost(): void {
    const state = store.getState();
    const tribute = selectRecord(state, 'tribute', { petId });
    navigation.navigate('Compose', {
      prefill: {
        petId,
        type: 'memorial',
        condition: conditions[0] ?? 'other',
        title: t('tribute.postTitle', { name }),
        body: selectBodyDraft(state, petId)?.text ?? tribute?.body ?? '',
        photoKeys: tribute?.coverKey ? [tribute.coverKey] : [],
      },
    });
  }

  return (
    <Stack style={styles.actions}>
      <Inline gap="tight" style={styles.privacyNote}>
        <Glyph name="lock-closed-outline" size={glyphSize.tag} color={palette.quiet} />
        <Copy variant="small">{t('tribute.privacyNote')}</Copy>
      </Inline>
      <Inline wrap>
        <ActionButton
          grow
          variant="outline"
          label={t('tribute.keepsake')}
          onPress={() => navigation.navigate('Keepsake', { petId })}
          style={styles.button}
        />
        <ActionButton
          grow
          label={t('tribute.share')}
          onPress={composeMemorialPost}
          style={styles.button}
        />
      </Inline>
    </Stack>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: 'auto' },
  privacyNote: { justifyContent: 'center' },
  button: { paddingHorizontal: space.small },
});

import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { Copy } from '@/components/common/Copy';
import { Glyph } from '@/components/common/Glyph';
import { Touch } from '@/components/common/Touch';
import { Inline } from '@/components/layout/Stack';
import { useConfirm } from '@/components/modal/Confirm';
import { corner, glyphSize, leastHeight, space } from '@/constants/measures';
import { palette, tones } from '@/constants/palette';
import type { HeldPet } from '@/features/pets';
import { useProfile } from '@/services/session/hooks';
import { useSync } from '@/sync';

import { useDoseLine } from '../hooks/useDoseLine';
import type { SavedDose } from '../hooks/useDosesOfDay';
import { DoseSheet } from './DoseSheet';

type Props = { pet: HeldPet; dose: SavedDose; /** The dose, for screen readers. */ named: string };

const LOOKS = {
  given: { glyph: 'checkmark-circle', ink: tones.good.ink },
  skipped: { glyph: 'remove-circle', ink: palette.quiet },
  refused: { glyph: 'close-circle', ink: tones.monitor.ink },
} as const;

/** One record of a dose. Its author can correct or undo it, and the owner can remove anyone's. */
export function RecordLine({ pet, dose, named }: Props): ReactNode {
  const { t } = useTranslation();
  const sync = useSync();
  const confirm = useConfirm();
  const line = useDoseLine(pet)(dose, dose.day);
  const [correcting, setCorrecting] = useState(false);
  const isMine = dose.authorId === useProfile().id;
  const isOpen = pet.status === 'living';
  const { glyph, ink } = LOOKS[dose.outcome];
  const action = t(isMine ? 'common.undo' : 'doses.remove');

  async function remove(): Promise<void> {
    const question = { title: t('doses.removeTitle'), body: t('doses.removeBody', { line }) };
    if (isMine || (await confirm({ ...question, confirmLabel: action, destructive: true }))) {
      await sync.remove('dose', dose);
    }
  }

  const words = (
    <>
      <Glyph name={glyph} color={ink} />
      <Copy variant="label" color={ink}>
        {line}
      </Copy>
    </>
  );

  return (
    <Inline wrap style={styles.line}>
      {isMine && isOpen ? (
        <Touch
          aria-label={`${line}. ${t('doses.action', { action: t('common.edit'), dose: named })}`}
          onPress={() => setCorrecting(true)}
          style={styles.words}
        >
          {words}
          <Glyph name="chevron-down" size={glyphSize.tag} color={ink} />
        </Touch>
      ) : (
        <View style={styles.words}>{words}</View>
      )}
      {isOpen && (isMine || pet.isOwn) && (
        <ActionButton
          variant="link"
          label={action}
          aria-label={t('doses.action', { action, dose: named })}
          onPress={remove}
        />
      )}
      {correcting && <DoseSheet pet={pet} dose={dose} onClose={() => setCorrecting(false)} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'flex-end', rowGap: 0 },
  words: {
    flexGrow: 1,
    flexBasis: '65%',
    minHeight: leastHeight.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: space.tight + space.hair,
    borderRadius: corner.input,
  },
});

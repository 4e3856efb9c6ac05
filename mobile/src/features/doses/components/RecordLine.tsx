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
import { useToast } from '@/hooks/useToast';
import { useProfile } from '@/services/session/hooks';
import { useSync } from '@/sync';

import { useDoseLine } from '../hooks/useDoseLine';
import type { SavedDose } from '../hooks/useDosesOfDay';
import { DoseSheet } from './DoseSheet';

type Props = { pet: HeldPet; dose: SavedDose; doseLabel: string };

const OUTCOME_STYLES = {
  given: { glyph: 'checkmark-circle', color: tones.good.ink },
  skipped: { glyph: 'remove-circle', color: palette.quiet },
  refused: { glyph: 'close-circle', color: tones.monitor.ink },
} as const;

/** One record of a dose. Its author can correct or undo it, and the owner can remove anyone's. */
export function RecordLine({ pet, dose, doseLabel }: Props): ReactNode {
  const { t } = useTranslation();
  const sync = useSync();
  const confirm = useConfirm();
  const toast = useToast();
  const line = useDoseLine(pet)(dose, dose.day);
  const [isEditing, setIsEditing] = useState(false);
  const isAuthor = dose.authorId === useProfile().id;
  const isEditable = pet.status === 'living';
  const { glyph, color } = OUTCOME_STYLES[dose.outcome];
  const removeLabel = t(isAuthor ? 'common.undo' : 'doses.remove');

  async function undoRecord(): Promise<void> {
    await sync.remove('dose', dose);
    toast(t('doses.removed'), {
      label: t('doses.restore'),
      onPress: () => sync.save('dose', dose),
    });
  }

  async function confirmRemoval(): Promise<void> {
    const prompt = { title: t('doses.removeTitle'), body: t('doses.removeBody', { line }) };
    if (await confirm({ ...prompt, confirmLabel: removeLabel, destructive: true })) {
      await sync.remove('dose', dose);
    }
  }

  const summary = (
    <>
      <Glyph name={glyph} color={color} />
      <Copy variant="label" color={color}>
        {line}
      </Copy>
    </>
  );

  return (
    <Inline wrap style={styles.line}>
      {isAuthor && isEditable ? (
        <Touch
          aria-label={`${line}. ${t('doses.action', { action: t('common.edit'), dose: doseLabel })}`}
          onPress={() => setIsEditing(true)}
          style={styles.summary}
        >
          {summary}
          <Glyph name="chevron-down" size={glyphSize.tag} color={color} />
        </Touch>
      ) : (
        <View style={styles.summary}>{summary}</View>
      )}
      {isEditable && (isAuthor || pet.isOwn) && (
        <ActionButton
          variant="link"
          label={removeLabel}
          aria-label={t('doses.action', { action: removeLabel, dose: doseLabel })}
          onPress={isAuthor ? undoRecord : confirmRemoval}
        />
      )}
      {isEditing && <DoseSheet pet={pet} dose={dose} onClose={() => setIsEditing(false)} />}
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: { justifyContent: 'flex-end', rowGap: 0 },
  summary: {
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

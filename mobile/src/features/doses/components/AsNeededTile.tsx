import { instantAtHome } from '@sunpatch/rules/care/homeClock';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionButton } from '@/components/common/ActionButton';
import { Copy } from '@/components/common/Copy';
import { Stack } from '@/components/layout/Stack';
import { space } from '@/constants/measures';
import type { HeldPet } from '@/features/pets';
import { useDevice } from '@/services/device/DeviceServices';
import { useSync } from '@/sync';

import { useDoseLine } from '../hooks/useDoseLine';
import type { AsNeeded } from '../hooks/useDosesOfDay';
import { DoseSheet } from './DoseSheet';
import type { DoseDraft } from './DoseSheet';
import { DoseTile } from './DoseTile';

type Props = { pet: HeldPet; medicine: AsNeeded; isPast: boolean };

export function AsNeededTile({ pet, medicine, isPast }: Props): ReactNode {
  const { t } = useTranslation();
  const { newId } = useDevice();
  const sync = useSync();
  const lineOf = useDoseLine(pet);
  const [draft, setDraft] = useState<DoseDraft>();
  const { name, day, records, previous, isInUse } = medicine;
  const action = t('doses.recordOne');

  async function record(): Promise<void> {
    const at = isPast ? new Date(instantAtHome(pet.timeZone, { day, time: '12:00' })) : new Date();
    const entry = { petId: pet.id, id: newId(), outcome: 'given', at: at.toISOString() } as const;
    // Only the member knows at what time a past dose was given.
    if (isPast) setDraft({ ...medicine, ...entry });
    else await sync.save('dose', { ...medicine, ...entry });
  }

  return (
    <DoseTile pet={pet} of={medicine} named={name}>
      {isInUse && pet.status === 'living' && (
        <Stack style={styles.next}>
          {previous && records.length === 0 && (
            <Copy variant="small">{t('doses.lastGiven', { line: lineOf(previous) })}</Copy>
          )}
          <ActionButton
            small
            variant="outline"
            glyph="add"
            label={action}
            aria-label={t('doses.action', { action, dose: name })}
            onPress={record}
          />
        </Stack>
      )}
      {draft && <DoseSheet pet={pet} dose={draft} onClose={() => setDraft(undefined)} />}
    </DoseTile>
  );
}

const styles = StyleSheet.create({
  next: { marginTop: space.tight, marginBottom: space.small + space.hair },
});

import { instantAtHome } from '@sunpatch/rules/care/homeClock';
import { DOSE_OUTCOMES } from '@sunpatch/rules/care/kinds';
import type { DoseOutcome } from '@sunpatch/rules/care/kinds';
import { memo } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';

import { ActionButton } from '@/components/common/ActionButton';
import { Copy } from '@/components/common/Copy';
import { Tag } from '@/components/common/Tag';
import { Inline } from '@/components/layout/Stack';
import { space } from '@/constants/measures';
import type { HeldPet } from '@/features/pets';
import { useDevice } from '@/services/device/DeviceServices';
import { useSync } from '@/sync';

import type { Slot } from '../hooks/useDosesOfDay';
import { DoseTile } from './DoseTile';

type Props = {
  pet: HeldPet;
  slot: Slot;
  /** The formatted due time of `slot`. */
  timeLabel: string;
  /** A dose on a `past` day is recorded at its due time, any other at the current time. */
  timing: 'past' | 'due' | 'later';
};

function SlotTileView({ pet, slot, timeLabel, timing }: Props): ReactNode {
  const { t } = useTranslation();
  const { newId } = useDevice();
  const sync = useSync();
  const doseLabel = t('doses.named', { name: slot.name, when: timeLabel });
  const givenVariant = timing === 'due' ? 'primary' : 'outline';

  function recordDose(outcome: DoseOutcome): Promise<void> {
    const at = timing === 'past' ? new Date(instantAtHome(pet.timeZone, slot)) : new Date();
    const entry = { petId: pet.id, id: newId(), dueTime: slot.time, at: at.toISOString() };
    return sync.save('dose', { ...slot, ...entry, outcome });
  }

  const buttons = DOSE_OUTCOMES.map((outcome) => {
    const isGiven = outcome === 'given';
    // A button labelled "Given" could be misread as a recorded outcome.
    const action = t(isGiven ? 'doses.markGiven' : `doses.outcomes.${outcome}`);
    return (
      <ActionButton
        key={outcome}
        small
        grow={isGiven}
        variant={isGiven ? givenVariant : 'link'}
        label={action}
        aria-label={t('doses.action', { action, dose: doseLabel })}
        onPress={() => recordDose(outcome)}
      />
    );
  });

  return (
    <DoseTile
      pet={pet}
      of={slot}
      named={doseLabel}
      tag={
        slot.records.length > 1 && (
          <Tag tone="difficult" glyph="alert-circle" label={t('doses.recordedTwice')} />
        )
      }
    >
      {slot.records.length === 0 && (
        <Inline wrap style={styles.choices}>
          {pet.status === 'living' ? (
            buttons
          ) : (
            <Copy variant="quiet">{t('doses.notRecorded')}</Copy>
          )}
        </Inline>
      )}
    </DoseTile>
  );
}

// Every slot is rebuilt when any dose changes, so `slot` is compared by value.
function arePropsEqual(previous: Props, next: Props): boolean {
  return (
    shallowEqual({ ...previous, slot: null }, { ...next, slot: null }) &&
    shallowEqual({ ...previous.slot, records: null }, { ...next.slot, records: null }) &&
    shallowEqual(previous.slot.records, next.slot.records)
  );
}

export const SlotTile = memo(SlotTileView, arePropsEqual);

const styles = StyleSheet.create({
  choices: { marginTop: space.small, marginBottom: space.small + space.hair },
});

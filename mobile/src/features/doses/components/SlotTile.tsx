import type { SlotTiming } from '@sunpatch/rules/care/doses';
import { instantAtHome } from '@sunpatch/rules/care/homeClock';
import { DOSE_OUTCOMES } from '@sunpatch/rules/care/kinds';
import type { DoseOutcome } from '@sunpatch/rules/care/kinds';
import { memo, useState } from 'react';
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
import { DoseSheet } from './DoseSheet';
import type { DoseDraft } from './DoseSheet';
import { DoseTile } from './DoseTile';

type Props = {
  pet: HeldPet;
  slot: Slot;
  /** The formatted due time of `slot`. */
  timeLabel: string;
  /** A `lapsed` slot, or one on a `past` day, is recorded at its due time instead of now. */
  timing: SlotTiming | 'past';
};

function SlotTileView({ pet, slot, timeLabel, timing }: Props): ReactNode {
  const { t } = useTranslation();
  const { newId } = useDevice();
  const sync = useSync();
  const doseLabel = t('doses.named', { name: slot.name, when: timeLabel });
  const givenVariant = timing === 'due' ? 'primary' : 'outline';
  const [unconfirmedDose, setUnconfirmedDose] = useState<DoseDraft>();

  async function recordDose(outcome: DoseOutcome): Promise<void> {
    const isBackdated = timing === 'past' || timing === 'lapsed';
    const recordedAt = isBackdated ? new Date(instantAtHome(pet.timeZone, slot)) : new Date();
    const at = recordedAt.toISOString();
    const dose = { ...slot, petId: pet.id, id: newId(), dueTime: slot.time, at, outcome };
    // A lapsed dose may have been given on time or only just now, so the member confirms the time.
    if (timing === 'lapsed' && outcome === 'given') setUnconfirmedDose(dose);
    else await sync.save('dose', dose);
  }

  function renderTag(): ReactNode {
    if (slot.records.length > 1) {
      return <Tag tone="difficult" glyph="alert-circle" label={t('doses.recordedTwice')} />;
    }
    const isUnrecorded = slot.records.length === 0 && pet.status === 'living';
    return isUnrecorded && timing === 'lapsed' && <Tag label={t('doses.notRecorded')} />;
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
    <DoseTile pet={pet} of={slot} named={doseLabel} tag={renderTag()}>
      {slot.records.length === 0 && (
        <Inline wrap style={styles.choices}>
          {pet.status === 'living' ? (
            buttons
          ) : (
            <Copy variant="quiet">{t('doses.notRecorded')}</Copy>
          )}
        </Inline>
      )}
      {unconfirmedDose && (
        <DoseSheet pet={pet} dose={unconfirmedDose} onClose={() => setUnconfirmedDose(undefined)} />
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

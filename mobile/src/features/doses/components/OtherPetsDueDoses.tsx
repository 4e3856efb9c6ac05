import { getSlotTiming } from '@sunpatch/rules/care/doses';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Callout } from '@/components/common/Callout';
import { useChosenPet, usePets } from '@/features/pets';
import type { HeldPet } from '@/features/pets';
import { useHomeClock } from '@/hooks/useHomeClock';
import { usePreference } from '@/sync';

import { useDosesOfDay } from '../hooks/useDosesOfDay';

function DueDosesCallout({ pet, onShow }: { pet: HeldPet; onShow: () => void }): ReactNode {
  const { t } = useTranslation();
  const { now, today } = useHomeClock(pet.timeZone);
  const { slots } = useDosesOfDay(pet, today);
  const dueSlots = slots.filter(
    (slot) => slot.records.length === 0 && getSlotTiming(pet, slot, slots, now) === 'due',
  );
  if (dueSlots.length === 0) return null;

  return (
    <Callout
      glyph="medkit-outline"
      message={t('doses.dueCount', { name: pet.name, count: dueSlots.length })}
      action={{ label: t('doses.showPet', { name: pet.name }), onPress: onShow }}
    />
  );
}

/** In-app dose reminders for every living pet except the one that Today displays. */
export function OtherPetsDueDoses(): ReactNode {
  const pets = usePets();
  const [selectedPet, selectPet] = useChosenPet();
  const { enabled } = usePreference('dose_reminders');
  if (!enabled) return null;

  return pets
    .filter((pet) => pet.id !== selectedPet?.id && pet.status === 'living')
    .map((pet) => <DueDosesCallout key={pet.id} pet={pet} onShow={() => selectPet(pet.id)} />);
}

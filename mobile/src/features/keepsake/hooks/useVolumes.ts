import { mergeDates, splitIntoVolumes } from '@sunpatch/rules/keepsakes/contents';
import type { Pet } from '@sunpatch/rules/pets/pet';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useLifeSpan } from '@/features/pets';
import { useRecord, useRecords } from '@/sync';

import type { Volume } from '../types';

/** The keepsake's volumes, or undefined while the memories load from device storage. */
export function useVolumes(pet: Pet): Volume[] | undefined {
  const { t } = useTranslation();
  const formatLifeSpan = useLifeSpan();
  const petId = pet.id;
  const { record: storedTribute } = useRecord('tribute', { petId });
  const { records: milestones } = useRecords('milestone', { petId });
  const { records: allMemories, ready } = useRecords('memory', { petId });
  const memoriesByVolume = useMemo(() => splitIntoVolumes(allMemories), [allMemories]);
  if (!ready) return undefined;

  // The tribute record remains, hidden, after a passing is undone.
  const tribute = pet.status === 'remembered' ? storedTribute : undefined;
  const dates = mergeDates(milestones, [
    { date: pet.birthDate, title: t('keepsake.born') },
    { date: pet.passedOn, title: t('keepsake.passedOn') },
  ]);
  return memoriesByVolume.map((memories, index) => ({
    petName: pet.name,
    lifeSpan: formatLifeSpan(pet),
    number: memoriesByVolume.length > 1 ? index + 1 : null,
    coverKey: tribute?.coverKey ?? pet.photoKey,
    tribute: index === 0 ? (tribute?.body ?? null) : null,
    dates: index === 0 ? dates : [],
    memories,
  }));
}

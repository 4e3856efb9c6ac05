import { useEffect, useRef } from 'react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '@/hooks/useToast';
import { useProfile } from '@/services/session/hooks';
import { useMemberStore } from '@/services/store';
import { selectSync, useRecords } from '@/sync';

import { exchangeCheckIns } from '../checkIns';
import { selectIsShared } from '../selectors';

/** Exchanges check-ins after each sync. A member who shares no pet sends none. */
function useCheckInAfterSync(): void {
  const store = useMemberStore();

  useEffect(() => {
    let previousSyncedAt = selectSync(store.getState()).lastSyncedAt;
    return store.subscribe(() => {
      const { lastSyncedAt } = selectSync(store.getState());
      if (lastSyncedAt === previousSyncedAt) return;
      previousSyncedAt = lastSyncedAt;
      if (selectIsShared(store.getState())) void store.dispatch(exchangeCheckIns());
    });
  }, [store]);
}

/** Shows a toast when a sync removes another member's pet from this device. */
function useUnsharedPetToast(): void {
  const { t } = useTranslation();
  const toast = useToast();
  const memberId = useProfile().id;
  const { records: pets } = useRecords('pet');
  const previousPets = useRef(pets);

  useEffect(() => {
    const unsharedPet = previousPets.current.find(
      ({ petId, ownerId }) => ownerId !== memberId && !pets.some((pet) => pet.petId === petId),
    );
    previousPets.current = pets;
    if (unsharedPet) toast(t('circle.unshared', { name: unsharedPet.name }));
  }, [pets, memberId, toast, t]);
}

/** Runs the care circle's background effects while a member is signed in. */
export function CircleWatch(): ReactNode {
  useCheckInAfterSync();
  useUnsharedPetToast();
  return null;
}

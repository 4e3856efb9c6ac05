import { useEffect, useRef } from 'react';

import { useDevice } from '@/services/device/DeviceServices';
import { useRecords } from '@/sync';

/** Clears the image caches when a pet leaves the store. expo-image can't evict a single key. */
export function useClearCachesOnPetRemoval(): void {
  const { photoShelf } = useDevice();
  const { records: pets } = useRecords('pet');
  const previousPetIds = useRef<string[]>([]);

  useEffect(() => {
    const petIds = pets.map(({ petId }) => petId);
    const wasPetRemoved = previousPetIds.current.some((petId) => !petIds.includes(petId));
    previousPetIds.current = petIds;
    if (wasPetRemoved) photoShelf.clearCaches().catch(console.error);
  }, [pets, photoShelf]);
}
